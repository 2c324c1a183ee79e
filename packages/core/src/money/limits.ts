/**
 * The three limits keep every order total below `Number.MAX_SAFE_INTEGER` (9.0e15):
 * 9,999,999,999 × 999 × 50 = 5.0e14.
 */
export const MAX_PRICE_MINOR = 9_999_999_999;
export const MAX_LINE_QTY = 999;
export const MAX_ORDER_LINE_COUNT = 50;
