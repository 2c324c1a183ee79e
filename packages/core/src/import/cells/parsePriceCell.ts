import { formatDecimal } from '../../money/formatMoney.ts';
import {
  detectDecimalMark,
  parseMoney,
  type DecimalMark,
  type MoneyErrorCode,
} from '../../money/parseMoney.ts';
import type { ParsedCell } from '../ImportRow.ts';
import { listMarkedCurrencies } from './currencyMarkers.ts';
import { quoteCell } from './quoteCell.ts';

const MAX_PRICE_TEXT_LENGTH = 40;
const BARE_AMOUNT_PATTERN = /^\d+(?:[.,]\d+)?$/;
// An optional sign and currency, the amount, the dash of `12,-`, and another optional currency.
const PRICE_PATTERN =
  /^'?([-−]?)\s*([^\d\s.,−-]*)\s*([-−]?[.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–—]{0,2})?\s*([^\d\s]*)(?:\s+(?:each|ea\.?))?$/;

interface PriceText {
  amountText: string;
  /** A currency symbol or code, or an empty string. */
  currencyMarker: string;
}

/** How a price column writes its amounts. */
interface PriceFormat {
  currency: string;
  decimalMark: DecimalMark | undefined;
  isInMinorUnits: boolean;
}

/** Splits `€ 12,50` into its amount and currency. Returns null for text that is not a price. */
export function splitPriceText(text: string): PriceText | null {
  if (text.length > MAX_PRICE_TEXT_LENGTH) return null;
  if (BARE_AMOUNT_PATTERN.test(text)) return { amountText: text, currencyMarker: '' };
  // `12€50` is a French spelling, and the point in `Rs.50` is not a decimal mark.
  const match = PRICE_PATTERN.exec(
    text
      .normalize('NFKC')
      .replace(/^(\d+)€(\d\d)$/, '$1,$2€')
      .replace(/^([a-z]+)\./i, '$1 '),
  );
  if (!match) return null;
  const [, sign = '', prefix = '', amount = '', suffix = ''] = match;
  const markers = [prefix, suffix].filter(
    (marker) => marker !== '' && !/^ea(?:ch|\.)?$/.test(marker),
  );
  if (markers.some((marker) => listMarkedCurrencies(marker).length === 0)) return null;
  // In `$12.50 CAD` the code is the more exact of the two.
  return { amountText: sign + amount, currencyMarker: markers.at(-1) ?? '' };
}

export function isPriceText(text: string): boolean {
  return splitPriceText(text) !== null;
}

const PROBLEM_BY_ERROR_CODE: Record<MoneyErrorCode, string> = {
  empty: 'isn’t a price',
  not_a_number: 'isn’t a price',
  negative: 'is below zero',
  ambiguous: 'could mean thousands or decimals',
  too_many_decimals: 'has too many decimals',
  too_large: 'is too large for a price',
};

function createFailure(text: string, problem: string): ParsedCell<null> {
  return { value: null, error: `${quoteCell(text)} ${problem}` };
}

/** `declaredCurrency` is the marker from the row's currency column or the header, if there is one. */
export function parsePriceCell(
  text: string,
  format: PriceFormat,
  declaredCurrency: string,
): ParsedCell<number | null> {
  if (text === '') return { value: null, error: 'add a price' };
  const priceText = splitPriceText(text);
  if (!priceText) return createFailure(text, PROBLEM_BY_ERROR_CODE.not_a_number);

  const { currency, decimalMark, isInMinorUnits } = format;
  const foreignMarker = [priceText.currencyMarker, declaredCurrency].find(
    (marker) => marker !== '' && !listMarkedCurrencies(marker).includes(currency),
  );
  if (foreignMarker !== undefined) {
    return createFailure(text, `is in ${foreignMarker}, but your shop sells in ${currency}`);
  }

  const { amountText } = priceText;
  const parsedMoney =
    isInMinorUnits && /^\d+$/.test(amountText)
      ? parseMoney(formatDecimal(Number(amountText), currency), currency, '.')
      : parseMoney(amountText, currency, detectDecimalMark(amountText) ?? decimalMark);
  return parsedMoney.isValid
    ? { value: parsedMoney.amountMinor }
    : createFailure(text, PROBLEM_BY_ERROR_CODE[parsedMoney.errorCode]);
}
