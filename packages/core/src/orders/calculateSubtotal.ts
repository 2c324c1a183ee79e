interface PricedLine {
  unitPriceMinor: number;
  qty: number;
}

/** Returns the sum of the lines in minor units, without delivery. */
export function calculateSubtotal(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + line.unitPriceMinor * line.qty, 0);
}
