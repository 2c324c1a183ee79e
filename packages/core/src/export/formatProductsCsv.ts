import type { Product } from '../api/products.ts';
import { formatDecimal } from '../money/formatMoney.ts';
import {
  formatBooleanCell,
  formatCsvHeader,
  formatCsvRecords,
  type CsvColumns,
} from './formatCsv.ts';

const PRODUCT_COLUMNS: CsvColumns<Product> = {
  Name: (product) => product.name,
  Description: (product) => product.description,
  Price: (product) => formatDecimal(product.priceMinor, product.currency),
  Currency: (product) => product.currency,
  Stock: (product) => String(product.stock ?? ''),
  Category: (product) => product.category ?? '',
  Hidden: (product) => formatBooleanCell(product.isHidden),
};

/** Formats products as a price list that imports back unchanged. */
export function formatProductsCsv(products: readonly Product[]): string {
  return formatCsvHeader(PRODUCT_COLUMNS) + formatCsvRecords(PRODUCT_COLUMNS, products);
}
