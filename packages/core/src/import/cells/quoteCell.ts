const MAX_QUOTED_LENGTH = 40;

/** Quotes a cell's text for a message to the owner. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
