import type { Page } from '@shop/core/api/common';

/** Builds a page from up to `limit + 1` rows. The extra row shows that another page follows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (lastRow: Row) => string | number,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow === undefined ? null : String(getCursor(lastRow)),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, serializeRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => serializeRow(row)), nextCursor: page.nextCursor };
}
