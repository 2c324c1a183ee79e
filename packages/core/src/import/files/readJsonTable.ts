import { maxBy } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import { isWithinJsonLimits } from '../../text/isWithinJsonLimits.ts';
import { countKnownHeaders } from '../columns/matchHeaders.ts';
import { assertColumnCount, assertRowCount, PriceListError } from '../PriceListError.ts';
import { createTableFromRecords, type Table } from '../Table.ts';
import { cleanCell } from './cleanCell.ts';
import { createTable } from './createTable.ts';

type JsonObject = Record<string, unknown>;
type CellEntry = [header: string, cell: string];

const MAX_DEPTH = 4;
// Far above what a real export of the largest size holds.
const JSON_LIMITS = { maxDepth: 100, maxItemCount: 1_000_000, maxFieldCount: 2_000_000 };
const NAME_KEY_PATTERN = /^(?:name|title)$/i;
const LIST_KEY_PATTERN = /^(?:products|items|rows)$/i;
const JSON_LINES_PATTERN = /^\{.*\}\s*\n\{/;

function parseJson(text: string): unknown {
  if (!isWithinJsonLimits(text, JSON_LIMITS)) {
    throw new PriceListError(
      'This file has too many entries or levels. Export your products as CSV instead.',
    );
  }
  try {
    return JSON_LINES_PATTERN.test(text)
      ? text.split(/[\r\n]+/).map((line): unknown => JSON.parse(line))
      : JSON.parse(text);
  } catch (cause) {
    throw new PriceListError(
      'This JSON file is incomplete or has a typing mistake. Export it again.',
      { cause },
    );
  }
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return cleanCell(value);
  // A fourth decimal keeps the number 1.234 from being read as a grouped 1,234.
  if (typeof value === 'number') return String(value).replace(/\.\d{3}$/, '$&0');
  return typeof value === 'boolean' ? String(value) : '';
}

/** Lists the arrays that `value` is or wraps. An array under a key such as `products` stands alone. */
function listArrays(value: unknown, depth = 0): unknown[][] {
  if (Array.isArray(value)) return [value];
  if (!isPlainObject(value) || depth === MAX_DEPTH) return [];
  const keys = Object.keys(value);
  const listKey = keys.find((key) => LIST_KEY_PATTERN.test(key));
  if (listKey !== undefined) return listArrays(value[listKey], depth + 1);
  if (keys.some((key) => NAME_KEY_PATTERN.test(key))) return [[value]];
  return keys.flatMap((key) => listArrays(value[key], depth + 1));
}

/** Flattens `{price: {amount: 5}}` to the header `price amount`. Of an array, the first item counts. */
function flattenValue(header: string, value: unknown, depth = 0): CellEntry[] {
  const item: unknown = Array.isArray(value) ? value[0] : value;
  if (!isPlainObject(item)) return [[header, formatCell(item)]];
  if (depth === MAX_DEPTH) return [];
  return Object.entries(item).flatMap(([key, child]) =>
    flattenValue(`${header} ${key}`.trim(), child, depth + 1),
  );
}

/** Returns one record for each variant, or one for the product when it has none. */
function flattenProduct({ variants, variations, ...product }: JsonObject): Map<string, string>[] {
  const productEntries = flattenValue('', product);
  const variantObjects = [variants, variations].flat().filter(isPlainObject);
  if (variantObjects.length === 0) return [new Map(productEntries)];
  assertColumnCount(productEntries.length);
  assertRowCount(variantObjects.length);
  return variantObjects.map((variant) => {
    const variantEntries = flattenValue('', variant).map(([header, cell]): CellEntry => [
      NAME_KEY_PATTERN.test(header) ? 'variant name' : header,
      cell,
    ]);
    return new Map([...productEntries, ...variantEntries]);
  });
}

/** Expands a group such as `{name: 'Oils', products: […]}` into its products. */
function listProducts(item: unknown): JsonObject[] {
  if (!isPlainObject(item)) return [{ name: item }];
  const members = [item.products, item.items].flat().filter(isPlainObject);
  if (members.length === 0) return [item];
  const category: unknown = item.category ?? item.name ?? item.title;
  return members.map((member) => ({ category, ...member }));
}

function listItems(root: unknown): unknown[] {
  const arrays = listArrays(root);
  if (arrays.length > 0 || !isPlainObject(root)) {
    const productArrays = arrays.filter(
      ([item]) => isPlainObject(item) && countKnownHeaders(Object.keys(item)) > 1,
    );
    return productArrays.length > 0
      ? productArrays.flat()
      : (maxBy(arrays, (array) => array.length) ?? []);
  }
  // An object keyed by product name: `{"Oil": 12.5}` or `{"Oil": {"price": 12.5}}`.
  return Object.entries<unknown>(root).map(([name, value]) => ({
    name,
    ...(isPlainObject(value) ? value : { price: value }),
  }));
}

export function readJsonTable(text: string): Table {
  const items = listItems(parseJson(text.trim()));
  if (items.every((item) => Array.isArray(item))) {
    return createTable(items.map((cells) => cells.map(formatCell)));
  }
  assertRowCount(items.length);
  return createTableFromRecords(items.flatMap(listProducts).flatMap(flattenProduct));
}
