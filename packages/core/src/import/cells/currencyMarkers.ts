import { CURRENCIES, isCurrencyCode } from '../../money/currencies.ts';

const DOLLAR_SIGN_CURRENCIES = CURRENCIES.filter(({ name }) => /dollar|peso|real/i.test(name)).map(
  ({ code }) => code,
);

const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: DOLLAR_SIGN_CURRENCIES,
    us$: ['USD'],
    $us: ['USD'],
    c$: ['CAD', 'NIO'],
    ca$: ['CAD'],
    a$: ['AUD'],
    au$: ['AUD'],
    nz$: ['NZD'],
    hk$: ['HKD'],
    s$: ['SGD'],
    mx$: ['MXN'],
    r$: ['BRL'],
    '€': ['EUR'],
    euro: ['EUR'],
    euros: ['EUR'],
    '£': ['GBP', 'EGP', 'GIP'],
    '¥': ['JPY', 'CNY'],
    円: ['JPY'],
    元: ['CNY', 'TWD'],
    '₹': ['INR'],
    rs: ['INR', 'PKR', 'LKR', 'NPR'],
    '₩': ['KRW'],
    '₽': ['RUB'],
    '₺': ['TRY'],
    '₪': ['ILS'],
    '₴': ['UAH'],
    '₱': ['PHP'],
    '₦': ['NGN'],
    '₫': ['VND'],
    '฿': ['THB'],
    r: ['ZAR'],
    fr: ['CHF'],
    kr: ['SEK', 'NOK', 'DKK', 'ISK'],
    zł: ['PLN'],
    kč: ['CZK'],
  }),
);

/** Lists the currencies that a symbol or an ISO 4217 code can stand for, in either letter case. */
export function listMarkedCurrencies(marker: string): string[] {
  const code = marker.toUpperCase();
  if (isCurrencyCode(code)) return [code];
  return CURRENCIES_BY_SYMBOL.get(marker.toLowerCase().replace(/\.$/, '')) ?? [];
}

/** Tests a word that has no amount beside it, where `All` and `Cup` are words and not codes. */
export function isCurrencyMarker(word: string): boolean {
  return (
    isCurrencyCode(word) ||
    (CURRENCIES_BY_SYMBOL.has(word.toLowerCase()) && !/^[a-z]{1,2}$/i.test(word))
  );
}

/** Returns the currency in a header such as `Price (EUR)` or `price_eur`, or an empty string. */
export function findHeaderCurrency(header: string): string {
  const words = header.split(/[\s()[\],/_-]+/);
  return (
    words.find(
      (word) => isCurrencyMarker(word) || /^(?:usd|eur|gbp|brl|chf|cad|aud|mxn|jpy)$/i.test(word),
    ) ?? ''
  );
}
