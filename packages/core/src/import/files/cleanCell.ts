// Control characters other than tab and line feed, zero-width spaces and byte order marks.
const INVISIBLE_PATTERN = /[^\t\n -~\u00a0-\uffff]|[\u200b\ufeff]/g;
// Exports stop a spreadsheet from evaluating a cell with a leading apostrophe, or with `="text"`.
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@\t\n])/;
// Papa Parse also leaves the quotation marks of a cell that starts with a space.
const QUOTED_TEXT_PATTERN = /^(?:=| +)"([^"]*)"$/;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function cleanCell(text: string): string {
  if (text === '') return text;
  return removeInvisibleCharacters(text)
    .replace(QUOTED_TEXT_PATTERN, '$1')
    .replace(FORMULA_ESCAPE_PATTERN, '')
    .trim();
}
