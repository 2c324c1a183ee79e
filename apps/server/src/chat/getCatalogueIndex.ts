import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/Database.ts';
import { products } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { createCatalogueIndex, type CatalogueIndex } from './parsing/CatalogueIndex.ts';

// The triggers see every write on this connection, whichever use case makes it, and they ignore
// changes of price and stock. A rollback undoes them and the marker row together.
const INVALIDATION_SQL = `
  create temp table if not exists catalogue_index_marker (build_id text);
  create temp trigger if not exists catalogue_index_insert after insert on products
    begin delete from catalogue_index_marker; end;
  create temp trigger if not exists catalogue_index_delete after delete on products
    begin delete from catalogue_index_marker; end;
  create temp trigger if not exists catalogue_index_update after update of name, category, is_hidden on products
    begin delete from catalogue_index_marker; end;
`;

const cacheByDatabase = new WeakMap<Database, { buildId: string; index: CatalogueIndex }>();

/** Returns the index of the products on sale, rebuilding it after a change to them. */
export function getCatalogueIndex({ database }: ShopContext): CatalogueIndex {
  const connection = database.$client.exec(INVALIDATION_SQL);
  const cache = cacheByDatabase.get(database);
  const markerQuery = connection.prepare('select 1 from catalogue_index_marker where build_id = ?');
  if (cache && markerQuery.get(cache.buildId)) return cache.index;

  const index = createCatalogueIndex(
    database
      .select({ id: products.id, name: products.name, category: products.category })
      .from(products)
      .where(eq(products.isHidden, false))
      .orderBy(products.normalizedName)
      .all(),
  );
  const buildId = randomUUID();
  connection.prepare('insert into catalogue_index_marker values (?)').run(buildId);
  cacheByDatabase.set(database, { buildId, index });
  return index;
}
