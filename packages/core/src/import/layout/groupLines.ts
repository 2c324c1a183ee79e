import { isPriceText } from '../cells/parsePriceCell.ts';
import { areOnSameLine, isExplicitPrice } from './groupCells.ts';
import { getCenterY, getRight, type TextBox } from './TextBox.ts';

const MIN_PANEL_ROW_COUNT = 2;

/** Returns the cells that are prices: the explicit ones, or any number on a page with few of those. */
function listPrices(cells: TextBox[]): TextBox[] {
  const numbers = cells.filter(({ text }) => isPriceText(text));
  const explicitPrices = numbers.filter(({ text }) => isExplicitPrice(text));
  return explicitPrices.length * 4 >= numbers.length ? explicitPrices : numbers;
}

/** Finds a left margin shared by several labels that has labels and prices on both of its sides. */
function findPanelBoundary(cells: TextBox[]): number | undefined {
  const prices = listPrices(cells);
  const labels = cells
    .filter(({ text }) => !isPriceText(text))
    .sort((first, second) => first.left - second.left);
  const firstLabel = labels.find(({ left, height }) => {
    const alignedCount = labels.filter((label) => Math.abs(label.left - left) < height).length;
    const crossingCount = cells.filter(
      (cell) => cell.left < left - height && getRight(cell) > left,
    ).length;
    const counts = [
      labels.filter((label) => getRight(label) < left).length,
      prices.filter((price) => getRight(price) < left).length,
      prices.filter((price) => price.left > left).length,
      alignedCount - crossingCount,
    ];
    return Math.min(...counts) >= Math.max(MIN_PANEL_ROW_COUNT, prices.length / 8);
  });
  return firstLabel && firstLabel.left - firstLabel.height;
}

/** Splits a page into its side-by-side lists. A heading that spans two lists is part of both. */
export function splitPanels(cells: TextBox[]): TextBox[][] {
  const boundary = findPanelBoundary(cells);
  if (boundary === undefined) return [cells];
  const leftCells = cells.filter((cell) => cell.left < boundary);
  const spanningCells = leftCells.filter((cell) => getRight(cell) > boundary + cell.height);
  const [nextPanel = [], ...otherPanels] = splitPanels(
    cells.filter((cell) => cell.left >= boundary),
  );
  return [leftCells, [...spanningCells, ...nextPanel], ...otherPanels];
}

/** Groups cells into lines from top to bottom, each ordered from left to right. */
export function groupLines(cells: TextBox[]): TextBox[][] {
  const lines: TextBox[][] = [];
  for (const cell of [...cells].sort((first, second) => getCenterY(first) - getCenterY(second))) {
    const line = lines.at(-1);
    if (line?.[0] && areOnSameLine(line[0], cell)) line.push(cell);
    else lines.push([cell]);
  }
  return lines.map((line) => line.sort((first, second) => first.left - second.left));
}
