// Bold text is delimited by control characters, which the API rejects in the owner's text and the
// server strips from customers' text. An asterisk in a product name therefore stays an asterisk.
const BOLD_DELIMITER = '\u0002';

/** A range in UTF-16 code units. */
export interface TextRange {
  start: number;
  length: number;
}

export interface StyledText {
  text: string;
  boldRanges: TextRange[];
}

export function formatBold(text: string | number): string {
  return `${BOLD_DELIMITER}${text}${BOLD_DELIMITER}`;
}

export function formatNumberedList(labels: readonly string[], firstNumber = 1): string {
  return labels.map((label, index) => `${firstNumber + index}. ${label}`).join('\n');
}

/** Joins paragraphs with a blank line and omits the absent ones. */
export function joinParagraphs(...paragraphs: (string | false | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Separates the result of a message function into plain text and its bold ranges. */
export function parseMarkup(markup: string): StyledText {
  let text = '';
  const boldRanges: TextRange[] = [];
  markup.split(BOLD_DELIMITER).forEach((segment, index) => {
    const isBold = index % 2 === 1;
    if (isBold && segment !== '') boldRanges.push({ start: text.length, length: segment.length });
    text += segment;
  });
  return { text, boldRanges };
}
