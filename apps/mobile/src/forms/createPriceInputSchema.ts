import { getCurrencyExponent } from '@shop/core/money/currencies';
import { formatDecimal } from '@shop/core/money/formatMoney';
import { parseMoney, type MoneyErrorCode } from '@shop/core/money/parseMoney';
import { z } from 'zod';

function describeMoneyError(errorCode: MoneyErrorCode, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const messageByErrorCode: Record<MoneyErrorCode, string> = {
    empty: 'Add a price.',
    not_a_number: `Enter a number, like ${formatDecimal(1250, currency)}.`,
    negative: 'This can’t be below zero.',
    ambiguous: `Leave out the thousands separator, and use up to ${exponent} decimals.`,
    too_many_decimals:
      exponent === 0 ? `${currency} amounts have no decimals.` : `Use up to ${exponent} decimals.`,
    too_large: 'That amount is too large.',
  };
  return messageByErrorCode[errorCode];
}

/** Turns a typed price, with either decimal mark, into minor units. */
export function createPriceInputSchema(currency: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    // With three decimals `1.250` is an ordinary price, and the decimal keypad has no grouping key.
    const hasThreeDecimals = getCurrencyExponent(currency) >= 3;
    const typedMark = text.includes('.') ? '.' : ',';
    const parsedMoney = parseMoney(text, currency, hasThreeDecimals ? typedMark : undefined);
    if (parsedMoney.isValid) return parsedMoney.amountMinor;
    context.addIssue({
      code: 'custom',
      message: describeMoneyError(parsedMoney.errorCode, currency),
    });
    return z.NEVER;
  });
}
