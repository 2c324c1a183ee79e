import { maxBy } from 'es-toolkit/array';
import { medianBy, range } from 'es-toolkit/math';
import { getCenterY, type TextBox } from './TextBox.ts';

// Up to 6° either way in steps of 0.1°, ordered by size so that the smaller angle wins a tie.
const CANDIDATE_ANGLES = range(61)
  .flatMap((step) => [step, -step])
  .map((step) => (step * Math.PI) / 1800);

function rotateBox(box: TextBox, angle: number): TextBox {
  const centerX = box.left + box.width / 2;
  const centerY = getCenterY(box);
  return {
    ...box,
    left: centerX * Math.cos(angle) + centerY * Math.sin(angle) - box.width / 2,
    top: centerY * Math.cos(angle) - centerX * Math.sin(angle) - box.height / 2,
  };
}

/** Counts the word pairs whose vertical distance is below `tolerance`. Closer pairs weigh more. */
function scoreAlignment(words: TextBox[], tolerance: number): number {
  const centers = words.map(getCenterY).sort((first, second) => first - second);
  let score = 0;
  for (const [index, center] of centers.entries()) {
    for (let otherIndex = index + 1; ; otherIndex++) {
      const distance = (centers[otherIndex] ?? Infinity) - center;
      if (distance >= tolerance) break;
      score += 1 - (distance / tolerance) ** 2;
    }
  }
  return score;
}

/** Rotates the positions of a page's words so that its lines are horizontal. */
export function removeSkew(words: TextBox[]): TextBox[] {
  const tolerance = medianBy(words, (word) => word.height) / 2;
  const rotateWords = (angle: number): TextBox[] => words.map((word) => rotateBox(word, angle));
  return rotateWords(
    maxBy(CANDIDATE_ANGLES, (angle) => scoreAlignment(rotateWords(angle), tolerance)) ?? 0,
  );
}
