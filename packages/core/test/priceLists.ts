import { readPriceListFile } from '../src/import/files/readPriceListFile.ts';
import { parsePriceList } from '../src/import/parsePriceList.ts';

export function parseText(text: string, currency = 'USD', options = {}) {
  return parsePriceList(readPriceListFile(new TextEncoder().encode(text)), currency, options);
}

export function parseRows(...lines: string[]) {
  return parseText(lines.join('\n')).rows;
}
