import { round } from 'es-toolkit/math';

export const SIZE_PATTERN = /^([\d.]+)([^\d.]+)$/;

/** For volume, mass and length, each unit as a multiple of the smallest. */
const UNIT_SCALES: Record<string, number>[] = [
  { ml: 1, cl: 10, l: 1000 },
  { g: 1, kg: 1000 },
  { mm: 1, cm: 10, m: 1000 },
];

/** Returns `75cl` as `750ml`, `75cl` and `0.75l`, and nothing for a text that is no metric measure. */
export function listEqualMeasures(text: string): string[] {
  const [, amount, unit = ''] = SIZE_PATTERN.exec(text) ?? [];
  return UNIT_SCALES.flatMap((scale) => {
    const factor = scale[unit];
    if (factor === undefined) return [];
    return Object.entries(scale).map(
      ([otherUnit, otherFactor]) =>
        `${round((Number(amount) * factor) / otherFactor, 6)}${otherUnit}`,
    );
  });
}
