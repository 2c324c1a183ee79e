import { MAX_STOCK } from '../../api/products.ts';
import { detectDecimalMark, splitDigits, type DecimalMark } from '../../money/parseMoney.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import type { ParsedCell } from '../ImportRow.ts';
import { quoteCell } from './quoteCell.ts';

const COUNT_PATTERN =
  /^'?([-−]?)(\d[\d.,'’\s]{0,20}?)\s?(?:x|pcs?|pieces?|units?|uds?|un|unidades|stk|stück|pz)?\.?$/i;
const BLANK_PATTERN = /^(?:|n ?a|null|nan)$/;
const UNCOUNTED_PATTERN =
  /^(?:unlimited|not tracked|in ?stock|available|yes|true|si|oui|ja|sim|en stock|disponible|auf lager|disponibile|em estoque)$/;
const SOLD_OUT_PATTERN =
  /^(?:out ?of ?stock|sold out|no|false|non|nein|nao|agotado|epuise|ausverkauft|esaurito|esgotado)$/;

/** Returns undefined for a fraction, and for an ambiguous `1.000` when `columnMark` is unknown. */
function parseCount(text: string, columnMark: DecimalMark | undefined): number | undefined {
  const [pointCount, commaCount] = (['.', ','] as const).map((mark) => {
    const digits = splitDigits(text, mark);
    return digits?.fractionDigits === '' ? Number(digits.integerDigits) : undefined;
  });
  const decimalMark = detectDecimalMark(text) ?? columnMark;
  if (decimalMark) return decimalMark === '.' ? pointCount : commaCount;
  const isAmbiguous =
    pointCount !== undefined && commaCount !== undefined && pointCount !== commaCount;
  return isAmbiguous ? undefined : (pointCount ?? commaCount);
}

function createFailure(text: string): ParsedCell<null> {
  return { value: null, error: `stock ${quoteCell(text)} isn’t a plain whole number` };
}

function parseStockWords(text: string): ParsedCell<number | null> {
  const words = normalizeText(text);
  if (BLANK_PATTERN.test(words)) return { value: null };
  if (SOLD_OUT_PATTERN.test(words)) return { value: 0 };
  if (!UNCOUNTED_PATTERN.test(words)) return createFailure(text);
  return { value: null, warning: `stock ${quoteCell(text)} isn’t a count, so it’s ignored` };
}

export function parseStockCell(
  text: string,
  decimalMark: DecimalMark | undefined,
): ParsedCell<number | null> {
  if (text === '') return { value: null };
  const match = COUNT_PATTERN.exec(text.normalize('NFKC'));
  if (!match) return parseStockWords(text);

  const [, sign, countText = ''] = match;
  const count = parseCount(countText, decimalMark);
  if (count === undefined) return createFailure(text);
  if (sign && count > 0) return { value: 0, warning: `stock ${text} was changed to 0` };
  if (count > MAX_STOCK) return { value: null, error: `stock ${quoteCell(text)} is too large` };
  return { value: count };
}
