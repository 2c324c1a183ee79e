import { normalizeText } from '../../text/normalizeText.ts';
import { isCurrencyMarker } from '../cells/currencyMarkers.ts';
import type { ColumnMapping, MappedField } from './ColumnMapping.ts';
import {
  PATTERN_BY_AUXILIARY_COLUMN,
  PATTERNS_BY_FIELD,
  type AuxiliaryColumn,
} from './headerPatterns.ts';

const MAX_HEADER_LENGTH = 80;

/** Reduces `unitPrice (EUR)` to `unit price`. A header that is only a currency stands for `price`. */
function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  if (isCurrencyMarker(header)) return 'price';
  return normalizeText(
    header
      .replace(/\(.*?\)|\[.*?\]/g, ' ')
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
      .replace('#', ' number '),
  );
}

function findIndexes(normalizedHeaders: string[], pattern: RegExp): number[] {
  return normalizedHeaders.flatMap((header, index) => (pattern.test(header) ? index : []));
}

/** Maps fields by header. `selectColumn` chooses among a field's unused candidates, listed best first. */
export function matchHeaders(
  headers: string[],
  selectColumn: (columnIndexes: number[], field: MappedField) => number | undefined,
): ColumnMapping {
  const normalizedHeaders = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const field of Object.keys(PATTERNS_BY_FIELD) as MappedField[]) {
    const candidates = PATTERNS_BY_FIELD[field]
      .flatMap((pattern) => findIndexes(normalizedHeaders, pattern))
      .filter((index) => !Object.values(mapping).includes(index));
    const columnIndex = selectColumn(candidates, field);
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}

export function countKnownHeaders(cells: string[]): number {
  return Object.keys(matchHeaders(cells, ([columnIndex]) => columnIndex)).length;
}

export function findAuxiliaryColumns(headers: string[], column: AuxiliaryColumn): number[] {
  return findIndexes(headers.map(normalizeHeader), PATTERN_BY_AUXILIARY_COLUMN[column]);
}
