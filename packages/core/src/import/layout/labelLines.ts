import { maxBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { isPriceText } from '../cells/parsePriceCell.ts';
import { isProductCode } from '../columns/detectColumns.ts';
import { matchHeaders } from '../columns/matchHeaders.ts';
import { isExplicitPrice } from './groupCells.ts';
import { getCenterY, getHorizontalOverlap, mergeBoxes, type TextBox } from './TextBox.ts';

export const NAME_HEADER = 'Name';
export const PRICE_HEADER = 'Price';
export const DESCRIPTION_HEADER = 'Description';

const PACK_SIZE_PATTERN = /^\d[\d.,x ]*\p{L}{1,6}$/u;

/** One line of text, with its cells under the header of the column that each belongs to. */
export interface Line {
  box: TextBox;
  centerY: number;
  cellByHeader: Map<string, TextBox>;
  isHeaderRow: boolean;
}

/** Returns the columns if `cells` is a header row. The name and price get the standard headers. */
function readColumns(cells: TextBox[]): TextBox[] | undefined {
  const texts = cells.map(({ text }) => text);
  const { name, price } = matchHeaders(texts, ([columnIndex]) => columnIndex);
  if (name === undefined || price === undefined || texts.some(isPriceText)) return undefined;
  const headerByIndex = { [name]: NAME_HEADER, [price]: PRICE_HEADER };
  return cells.map((cell, index) => ({ ...cell, text: headerByIndex[index] ?? cell.text }));
}

function labelByPosition(cells: TextBox[], columns: TextBox[]): string[] {
  return cells.map(
    (cell) => maxBy(columns, (column) => getHorizontalOverlap(cell, column))?.text ?? NAME_HEADER,
  );
}

function labelByContent(cells: TextBox[]): string[] {
  const nameIndex = cells.findIndex(({ text }) => !isPriceText(text) && !isProductCode(text));
  const explicitPrice = cells.filter(({ text }) => isExplicitPrice(text)).at(-1);
  const numbersAfterName =
    nameIndex === -1 ? [] : cells.slice(nameIndex).filter(({ text }) => isPriceText(text));
  const price = explicitPrice ?? numbersAfterName.at(-1);
  return cells.map((cell, index) => {
    if (cell === price) return PRICE_HEADER;
    if (index === nameIndex || PACK_SIZE_PATTERN.test(cell.text)) return NAME_HEADER;
    return index < nameIndex || isPriceText(cell.text) ? `Column ${index + 1}` : DESCRIPTION_HEADER;
  });
}

function labelCells(cells: TextBox[], columns: TextBox[] | undefined): Map<string, TextBox> {
  const positionHeaders = columns && labelByPosition(cells, columns);
  // The columns of an earlier page do not fit a photo that was taken from another position.
  const isPriceMisplaced =
    cells.some(({ text }) => isExplicitPrice(text)) && !positionHeaders?.includes(PRICE_HEADER);
  const headers = positionHeaders && !isPriceMisplaced ? positionHeaders : labelByContent(cells);
  return new Map(
    headers.map((header) => [
      header,
      mergeBoxes(cells.filter((_cell, index) => headers[index] === header)),
    ]),
  );
}

/** Returns a function to call with each line in reading order. A header row applies to all later lines. */
export function createLineLabeller(): (cells: TextBox[]) => Line {
  let columns: TextBox[] | undefined;
  return (cells) => {
    const newColumns = readColumns(cells);
    columns = newColumns ?? columns;
    return {
      box: mergeBoxes(cells),
      centerY: meanBy(cells, getCenterY),
      cellByHeader: newColumns ? new Map<string, TextBox>() : labelCells(cells, columns),
      isHeaderRow: newColumns !== undefined,
    };
  };
}
