// Control characters start terminal escapes, and bidirectional controls reorder the columns.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Returns `text` as one line that cannot control a terminal. */
export function sanitizeText(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, ' ');
}

/** Also escapes the unsafe characters that `JSON.stringify` leaves as they are. */
export function formatJson(value: object): string {
  return JSON.stringify(value, null, 2).replace(UNSAFE_CHARACTERS, (character) =>
    character === '\n' ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatCell(value: unknown): string {
  if (value === null || value === undefined || value === '') return '-';
  return sanitizeText(typeof value === 'string' ? value : JSON.stringify(value));
}

function alignColumns(rows: unknown[][]): string {
  const cellRows = rows.map((row) => row.map(formatCell));
  const widths = cellRows.reduce<number[]>(
    (maxWidths, cells) => cells.map((cell, index) => Math.max(cell.length, maxWidths[index] ?? 0)),
    [],
  );
  return cellRows
    .map((cells) => cells.map((cell, index) => cell.padEnd(widths[index] ?? 0)))
    .map((cells) => cells.join('  ').trimEnd())
    .join('\n');
}

/** The keys of the first row are the column headings. */
export function formatTable(rows: Record<string, unknown>[]): string {
  if (!rows[0]) return 'Nothing found.';
  return alignColumns([Object.keys(rows[0]), ...rows.map((row) => Object.values(row))]);
}

export function formatRecord(record: Record<string, unknown>): string {
  return alignColumns(Object.entries(record));
}
