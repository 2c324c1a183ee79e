import {
  groupBlocks,
  hasPrice,
  isSentenceContinued,
  isUppercase,
  measureList,
  type ListMetrics,
} from './groupBlocks.ts';
import { DESCRIPTION_HEADER, NAME_HEADER, type Line } from './labelLines.ts';
import { estimateFontSize, getRight, mergeBoxes, type TextBox } from './TextBox.ts';

// Ratios to the font size of the product names, and to the gap between products.
const MAX_DESCRIPTION_SIZE_RATIO = 0.91;
const MIN_HEADING_SIZE_RATIO = 1.15;
const MIN_HEADING_GAP_RATIO = 1.25;

export type Entry =
  | { kind: 'product'; record: Map<string, string> }
  | { kind: 'heading' | 'other_text'; box: TextBox };

/** A name wraps only when its next word does not fit, and it keeps its font size. */
function isNameContinued(upperName: TextBox, lowerName: TextBox, metrics: ListMetrics): boolean {
  if (estimateFontSize(lowerName) < MAX_DESCRIPTION_SIZE_RATIO * estimateFontSize(upperName))
    return false;
  const [firstWord = ''] = lowerName.text.split(' ');
  const firstWordWidth = (lowerName.width * (firstWord.length + 2)) / lowerName.text.length;
  return (
    getRight(upperName) + firstWordWidth > metrics.nameRight ||
    isSentenceContinued(upperName.text, '')
  );
}

function readProduct(block: Line[], metrics: ListMetrics): Map<string, string> {
  const record = new Map<string, string>();
  let previousName: TextBox | undefined;
  let isNameComplete = false;
  for (const [cellHeader, cell] of block.flatMap((line) => [...line.cellByHeader])) {
    if (cellHeader === NAME_HEADER) {
      isNameComplete ||=
        previousName !== undefined && !isNameContinued(previousName, cell, metrics);
      previousName = cell;
    }
    const header = cellHeader === NAME_HEADER && isNameComplete ? DESCRIPTION_HEADER : cellHeader;
    record.set(header, `${record.get(header) ?? ''} ${cell.text}`.trim());
  }
  return record;
}

/** Text without a price is still a product if it is typeset like one, so that the owner can add the price. */
function classifyUnpricedLine(line: Line, gapAbove: number, metrics: ListMetrics): Entry['kind'] {
  if (line.isHeaderRow) return 'other_text';
  const label = line.cellByHeader.get(NAME_HEADER) ?? line.box;
  const sizeRatio = estimateFontSize(label) / metrics.nameFontSize;
  const isEmphasized =
    label.text.endsWith(':') || (isUppercase(label.text) && !metrics.areNamesUppercase);
  if (isEmphasized || sizeRatio > MIN_HEADING_SIZE_RATIO) return 'heading';
  if (sizeRatio < 1 / MIN_HEADING_SIZE_RATIO) return 'other_text';
  const isAligned = Math.abs(label.left - metrics.nameLeft) < metrics.nameFontSize / 2;
  return isAligned && gapAbove < MIN_HEADING_GAP_RATIO * metrics.productGap ? 'product' : 'heading';
}

/** Reads the products, headings and other text of one list, from top to bottom. */
export function readEntries(lines: Line[]): Entry[] {
  if (!lines.some(hasPrice)) return lines.map(({ box }) => ({ kind: 'other_text', box }));
  const metrics = measureList(lines);
  const blocks = groupBlocks(lines, metrics);
  return blocks.map((block, index): Entry => {
    const [firstLine] = block;
    const previousCenterY = blocks[index - 1]?.at(-1)?.centerY ?? -Infinity;
    const kind =
      firstLine && !block.some(hasPrice)
        ? classifyUnpricedLine(firstLine, firstLine.centerY - previousCenterY, metrics)
        : 'product';
    return kind === 'product'
      ? { kind, record: readProduct(block, metrics) }
      : { kind, box: mergeBoxes(block.map((line) => line.box)) };
  });
}
