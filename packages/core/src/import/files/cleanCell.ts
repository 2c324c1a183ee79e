// Control characters other than tab and line feed, zero-width spaces and byte order marks.
const INVISIBLE_PATTERN = /[^\t\n -~\u00a0-\uffff]|[\u200b\ufeff]/g;
// Exports stop a spreadsheet from evaluating a cell with a leading apostrophe, or with `="text"`.
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@\t\n])/;
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function cleanCell(text: string): string {
  if (text === '') return text;
  return removeInvisibleCharacters(text)
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(FORMULA_ESCAPE_PATTERN, '')
    .trim();
}
