import { difference } from 'es-toolkit/array';
import { PriceListError } from '../PriceListError.ts';
import { createTableFromRecords, type SkippedRow, type Table } from '../Table.ts';
import { groupCells } from './groupCells.ts';
import { groupLines, splitPanels } from './groupLines.ts';
import { createLineLabeller, PRICE_HEADER } from './labelLines.ts';
import { readEntries, type Entry } from './readEntries.ts';
import { removeSkew } from './removeSkew.ts';
import { estimateFontSize, type TextBox } from './TextBox.ts';

const HEADING_SIZE_TOLERANCE = 0.15;
const MIN_DECIMAL_PRICE_FRACTION = 0.8;

function listHeadings(entries: Entry[]): { topHeadings: TextBox[]; innerHeadings: TextBox[] } {
  const kinds = entries.map(({ kind }) => kind);
  const [firstIndex, lastIndex] = [kinds.indexOf('product'), kinds.lastIndexOf('product')];
  const listHeadingsInRange = (startIndex: number, endIndex: number): TextBox[] =>
    entries
      .slice(startIndex, endIndex)
      .flatMap((entry) => (entry.kind === 'heading' ? entry.box : []));
  return {
    topHeadings: listHeadingsInRange(0, firstIndex),
    innerHeadings: listHeadingsInRange(firstIndex, lastIndex),
  };
}

/** Returns the headings between two products, and those that start one of several lists on a page. */
function listUnambiguousCategories(pageLists: Entry[][]): TextBox[] {
  const headingsByList = pageLists.map(listHeadings);
  return headingsByList.flatMap(({ topHeadings, innerHeadings }, index) => {
    const previousList = headingsByList[index - 1];
    const ownHeadings = previousList
      ? difference(topHeadings.slice(-1), previousList.topHeadings)
      : [];
    return [...ownHeadings, ...innerHeadings];
  });
}

/** A heading at the top of a page can be its title, so it needs the size of an unambiguous category. */
function findCategoryHeadings(listsByPage: Entry[][][]): Set<TextBox> {
  const categorySizes = listsByPage.flatMap(listUnambiguousCategories).map(estimateFontSize);
  const hasCategorySize = (box: TextBox): boolean =>
    categorySizes.some(
      (size) => Math.abs(estimateFontSize(box) / size - 1) < HEADING_SIZE_TOLERANCE,
    );
  const headings = listsByPage
    .flat()
    .map(listHeadings)
    .flatMap(({ topHeadings, innerHeadings }) => [...topHeadings, ...innerHeadings]);
  return new Set(headings.filter(hasCategorySize));
}

/**
 * Appends a question mark, which makes a price an error, to whole numbers that are probably misread:
 * `1250` among prices with decimals, and all of them when one is only decimals, such as `05`.
 */
function flagMisreadPrices(records: Map<string, string>[]): void {
  const prices = records.map((record) => record.get(PRICE_HEADER) ?? '');
  const decimalCount = prices.filter((price) => /\d[.,]\d\d/.test(price)).length;
  const hasMostlyDecimalPrices = decimalCount >= MIN_DECIMAL_PRICE_FRACTION * prices.length;
  const hasSplitPrice = prices.some((price) => /^0\d$/.test(price));
  for (const [index, price] of prices.entries()) {
    const digitCount = /^\D*(\d+)\D*$/.exec(price)?.[1]?.length ?? 0;
    if ((hasMostlyDecimalPrices && digitCount >= 3) || (hasSplitPrice && digitCount > 0)) {
      records[index]?.set(PRICE_HEADER, `${price}?`);
    }
  }
}

/** Turns the recognized words of each page into a table. Throws a `PriceListError` if none is a price. */
export function readRecognizedPages(pages: TextBox[][]): Table {
  const labelLine = createLineLabeller();
  const listsByPage = pages.map((words) =>
    splitPanels(groupCells(removeSkew(words))).map((cells) =>
      readEntries(groupLines(cells).map(labelLine)),
    ),
  );
  const categoryHeadings = findCategoryHeadings(listsByPage);

  const records: Map<string, string>[] = [];
  const skippedRows: SkippedRow[] = [];
  let category = '';
  for (const entry of listsByPage.flat(2)) {
    if (entry.kind === 'product') records.push(new Map([['Category', category], ...entry.record]));
    else if (categoryHeadings.has(entry.box)) category = entry.box.text.replace(/:$/, '');
    else skippedRows.push({ text: entry.box.text, reason: entry.kind });
  }
  if (records.length === 0) {
    throw new PriceListError(
      'We found no prices. Try a sharp, upright picture of a printed price list.',
    );
  }
  flagMisreadPrices(records);
  return { ...createTableFromRecords(records), skippedRows };
}
