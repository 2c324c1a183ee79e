import { getCurrencyExponent } from './currencies.ts';
import { MAX_PRICE_MINOR } from './limits.ts';

export type DecimalMark = '.' | ',';

export type MoneyErrorCode =
  'empty' | 'not_a_number' | 'negative' | 'ambiguous' | 'too_many_decimals' | 'too_large';

type ParsedMoney =
  { isValid: true; amountMinor: number } | { isValid: false; errorCode: MoneyErrorCode };

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

// The integer part is ungrouped or grouped; two-digit inner groups admit Indian `1,23,456`.
const PATTERN_BY_DECIMAL_MARK: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?$/,
};

/** Returns null unless `text` is a number under `decimalMark`. Trailing fraction zeros are dropped. */
export function splitDigits(text: string, decimalMark: DecimalMark): DecimalDigits | null {
  const match = PATTERN_BY_DECIMAL_MARK[decimalMark].exec(text);
  if (!match) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  return {
    integerDigits: integerPart.replace(/\D/g, ''),
    fractionDigits: fractionPart.replace(/0+$/, ''),
  };
}

/** Returns the only decimal mark under which `text` is a number: none for `12` or `1.234`. */
export function detectDecimalMark(text: string): DecimalMark | undefined {
  const isValidWithPoint = PATTERN_BY_DECIMAL_MARK['.'].test(text);
  if (isValidWithPoint === PATTERN_BY_DECIMAL_MARK[','].test(text)) return undefined;
  return isValidWithPoint ? '.' : ',';
}

function createFailure(errorCode: MoneyErrorCode): ParsedMoney {
  return { isValid: false, errorCode };
}

/**
 * Parses a non-negative decimal amount into minor units, and never rounds.
 *
 * Without `decimalMark` both marks are tried. Text that is valid under both with different values,
 * such as `1.234`, is `ambiguous` unless the currency has no minor unit.
 */
export function parseMoney(text: string, currency: string, decimalMark?: DecimalMark): ParsedMoney {
  const trimmedText = text.trim();
  if (trimmedText === '') return createFailure('empty');
  if (!/\d/.test(trimmedText)) return createFailure('not_a_number');
  if (/^[-−]/.test(trimmedText)) return createFailure('negative');

  const exponent = getCurrencyExponent(currency);
  const decimalMarks: DecimalMark[] = decimalMark ? [decimalMark] : ['.', ','];
  const [digits, alternativeDigits] = decimalMarks
    .flatMap((mark) => splitDigits(trimmedText, mark) ?? [])
    .sort((first, second) => second.integerDigits.length - first.integerDigits.length);
  if (!digits) return createFailure('not_a_number');

  const hasTwoValues =
    alternativeDigits && alternativeDigits.integerDigits !== digits.integerDigits;
  if (hasTwoValues && exponent > 0) return createFailure('ambiguous');
  if (digits.fractionDigits.length > exponent) return createFailure('too_many_decimals');

  const amountMinor = Number(digits.integerDigits + digits.fractionDigits.padEnd(exponent, '0'));
  if (amountMinor > MAX_PRICE_MINOR) return createFailure('too_large');
  return { isValid: true, amountMinor };
}
