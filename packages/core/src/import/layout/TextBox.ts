/** Text with its bounds, in pixels from the top left corner of the upright image. */
export interface TextBox {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getRight(box: TextBox): number {
  return box.left + box.width;
}

export function getCenterY(box: TextBox): number {
  return box.top + box.height / 2;
}

/** Returns the width that two boxes share, which is negative when there is a gap between them. */
export function getHorizontalOverlap(first: TextBox, second: TextBox): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.left, second.left);
}

/** Joins boxes that are in reading order. */
export function mergeBoxes(boxes: TextBox[]): TextBox {
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  return {
    text: boxes.map((box) => box.text).join(' '),
    left,
    top,
    width: Math.max(...boxes.map(getRight)) - left,
    height: Math.max(...boxes.map((box) => box.top + box.height)) - top,
  };
}

function getCharacterWidthEm(character: string): number {
  if (/[ijltfrI .,:;'’!|()/-]/.test(character)) return 0.29;
  return /[mwA-Z&%]/.test(character) ? 0.72 : 0.55;
}

/** Estimates from the width, because the height of a box depends on which letters it holds. */
export function estimateFontSize({ text, width }: TextBox): number {
  return width / [...text].reduce((total, character) => total + getCharacterWidthEm(character), 0);
}
