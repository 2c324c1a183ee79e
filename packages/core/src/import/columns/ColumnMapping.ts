export const MAPPED_FIELDS = [
  'name',
  'variant',
  'price',
  'stock',
  'description',
  'category',
] as const;
export type MappedField = (typeof MAPPED_FIELDS)[number];

/** The column index of each field. The owner can change it in the review. */
export type ColumnMapping = Partial<Record<MappedField, number>>;
