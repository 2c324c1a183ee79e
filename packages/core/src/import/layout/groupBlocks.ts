import { median, medianBy } from 'es-toolkit/math';
import { NAME_HEADER, PRICE_HEADER, type Line } from './labelLines.ts';
import { estimateFontSize, getRight } from './TextBox.ts';

// The lines of one product are closer together than this fraction of the gap between products.
const MAX_INNER_GAP_RATIO = 0.86;
// They are also at most this many font sizes apart.
const MAX_LINE_HEIGHT = 1.9;

/** The typical measurements of the products in one list. */
export interface ListMetrics {
  /** From the centre of a product's last line to the centre of the next product's first line. */
  productGap: number;
  nameFontSize: number;
  nameLeft: number;
  /** The right edge of the longest name. */
  nameRight: number;
  areNamesUppercase: boolean;
}

export function hasPrice({ cellByHeader }: Line): boolean {
  const price = cellByHeader.get(PRICE_HEADER);
  // Text alone under the price header, such as a page number, is not a product.
  return price !== undefined && (cellByHeader.size > 1 || !/\p{L}{4}/u.test(price.text));
}

export function isUppercase(text: string): boolean {
  return text === text.toUpperCase();
}

function getGapAbove(lines: Line[], index: number): number {
  return (lines[index]?.centerY ?? Infinity) - (lines[index - 1]?.centerY ?? -Infinity);
}

export function measureList(lines: Line[]): ListMetrics {
  const pricedIndexes = lines.flatMap((line, index) => (hasPrice(line) ? index : []));
  const gaps = lines.map((_line, index) => getGapAbove(lines, index));
  const productGaps = pricedIndexes
    .slice(1)
    .map((endIndex, index) =>
      Math.max(...gaps.slice((pricedIndexes[index] ?? 0) + 1, endIndex + 1)),
    );
  const names = lines.filter(hasPrice).flatMap((line) => line.cellByHeader.get(NAME_HEADER) ?? []);
  return {
    productGap: productGaps.length > 0 ? median(productGaps) : Infinity,
    nameFontSize: medianBy(names, estimateFontSize),
    nameLeft: medianBy(names, (name) => name.left),
    nameRight: Math.max(...names.map(getRight)),
    areNamesUppercase: names.filter(({ text }) => isUppercase(text)).length * 2 > names.length,
  };
}

/** In an evenly spaced list, only the wording shows that a name continues on the next line. */
export function isSentenceContinued(upperText: string, lowerText: string): boolean {
  return /[,&-]$/.test(upperText) || /^(?:\p{Ll}{2}|\()/u.test(lowerText);
}

function areLinesJoined(upperLine: Line, lowerLine: Line, metrics: ListMetrics): boolean {
  const gap = lowerLine.centerY - upperLine.centerY;
  if (
    upperLine.isHeaderRow ||
    lowerLine.isHeaderRow ||
    gap > MAX_LINE_HEIGHT * metrics.nameFontSize
  )
    return false;
  const [upperName, lowerName] = [upperLine, lowerLine].map(
    (line) => line.cellByHeader.get(NAME_HEADER)?.text,
  );
  return (
    gap < MAX_INNER_GAP_RATIO * metrics.productGap ||
    lowerName === undefined ||
    isSentenceContinued(upperName ?? '', lowerName)
  );
}

/** Groups the lines that belong together. The closest are joined first, and no block gets two prices. */
export function groupBlocks(lines: Line[], metrics: ListMetrics): Line[][] {
  const blocks = lines.map((line) => [line]);
  const linesByGap = [...lines.entries()].sort(
    ([first], [second]) => getGapAbove(lines, first) - getGapAbove(lines, second),
  );
  for (const [lineIndex, line] of linesByGap) {
    const upperLine = lines[lineIndex - 1];
    if (!upperLine || !areLinesJoined(upperLine, line, metrics)) continue;
    const blockIndex = blocks.findIndex((block) => block.at(-1) === upperLine);
    const joinedBlock = blocks.slice(blockIndex, blockIndex + 2).flat();
    if (joinedBlock.filter(hasPrice).length <= 1) blocks.splice(blockIndex, 2, joinedBlock);
  }
  return blocks;
}
