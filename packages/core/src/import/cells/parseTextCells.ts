import {
  MAX_CATEGORY_LENGTH,
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
} from '../../api/products.ts';
import { removeInvisibleCharacters } from '../files/cleanCell.ts';
import type { ParsedCell } from '../ImportRow.ts';
import { convertHtmlToText } from './convertHtmlToText.ts';

// A closing tag, a tag that needs none, or an entity. `<5 ml` and `R&D` are plain text.
const HTML_PATTERN = /<\/[a-z][a-z\d]*>|<(?:br|p|li|img)[\s/>]|&(?:[a-z]{2,8}|#\d+|#x[\da-f]+);/i;

// A slash separates only in a path from a root, since `Hats/Caps` is one category.
const PATH_SEPARATOR_PATTERN = />|^(?:Default Category)?\/(?:.*\/)?/;

function convertHtml(text: string): string {
  return HTML_PATTERN.test(text) ? removeInvisibleCharacters(convertHtmlToText(text)).trim() : text;
}

function convertToLine(text: string): string {
  return convertHtml(text)
    .normalize('NFC')
    .replace(/ ?[^\S ]\s*/g, ' ');
}

function limitLength(text: string, maxLength: number, label: string): ParsedCell<string> {
  if (text.length <= maxLength) return { value: text };
  return {
    // The cut must not leave half of a surrogate pair.
    value: text
      .slice(0, maxLength)
      .replace(/[\ud800-\udbff]$/, '')
      .trimEnd(),
    warning: `${label} was shortened to ${maxLength.toLocaleString('en')} characters`,
  };
}

export function parseNameCell(text: string): ParsedCell<string> {
  const value = convertToLine(text);
  if (value === '') return { value, error: 'add a name' };
  if (value.length <= MAX_PRODUCT_NAME_LENGTH) return { value };
  return { value, error: `shorten the name to ${MAX_PRODUCT_NAME_LENGTH} characters` };
}

export function parseDescriptionCell(text: string): ParsedCell<string> {
  // WooCommerce follows each line break with the two characters `\n`.
  const description = convertHtml(text.replaceAll('\n\\n', '\n')).normalize('NFC').trim();
  return limitLength(description, MAX_PRODUCT_DESCRIPTION_LENGTH, 'description');
}

/** Of a list of paths such as `Clothing > Shirts, Sale`, the category is the end of the first. */
export function parseCategoryCell(text: string, isPathList: boolean): ParsedCell<string | null> {
  const line = convertToLine(text);
  const category = isPathList
    ? (line.split(',')[0]?.split(PATH_SEPARATOR_PATTERN).at(-1)?.trim() ?? '')
    : line;
  return category === '' ? { value: null } : limitLength(category, MAX_CATEGORY_LENGTH, 'category');
}
