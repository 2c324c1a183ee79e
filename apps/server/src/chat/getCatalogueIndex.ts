import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import type { Database } from '../db/Database.ts';
import { products } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import {
  createCatalogueIndex,
  type CatalogueIndex,
  type IndexedProduct,
} from './parsing/CatalogueIndex.ts';
import { createNameEntry, type NamedRecord, type NameEntry } from './parsing/names/NameEntry.ts';

const NAME_BATCH_SIZE = 100;

// The triggers see every write on this connection, whichever use case makes it, and they ignore
// changes of price and stock. A rollback undoes them and the marker row together.
const INVALIDATION_SQL = `
  create temp table if not exists catalogue_index_marker (build_id text);
  create temp trigger if not exists catalogue_index_insert after insert on products
    begin delete from catalogue_index_marker; end;
  create temp trigger if not exists catalogue_index_delete after delete on products
    begin delete from catalogue_index_marker; end;
  create temp trigger if not exists catalogue_index_update after update of name, category, is_hidden on products
    when (old.name, old.category, old.is_hidden) is not (new.name, new.category, new.is_hidden)
    begin delete from catalogue_index_marker; end;
`;

const cacheByDatabase = new WeakMap<Database, { buildId: string; index: CatalogueIndex }>();

function findCurrentIndex(database: Database): CatalogueIndex | undefined {
  const cache = cacheByDatabase.get(database);
  const marker = database.$client
    .exec(INVALIDATION_SQL)
    .prepare('select 1 from catalogue_index_marker where build_id = ?')
    .get(cache?.buildId ?? null);
  return marker === undefined ? undefined : cache?.index;
}

function listIndexedProducts(database: Database): IndexedProduct[] {
  return database
    .select({ id: products.id, name: products.name, category: products.category })
    .from(products)
    .where(eq(products.isHidden, false))
    .orderBy(products.normalizedName)
    .all();
}

/** Tokenizing takes most of a build's time, so an unchanged name keeps its entry. */
function getNameEntry(product: NamedRecord, knownEntries?: Map<string, NameEntry>): NameEntry {
  const entry = knownEntries?.get(product.id);
  return entry?.name === product.name ? entry : createNameEntry(product);
}

function getCachedEntries(database: Database): Map<string, NameEntry> | undefined {
  return cacheByDatabase.get(database)?.index.entryByProductId;
}

function buildIndex(database: Database, knownEntries?: Map<string, NameEntry>): CatalogueIndex {
  const index = createCatalogueIndex(listIndexedProducts(database), (product) =>
    getNameEntry(product, knownEntries),
  );
  const buildId = randomUUID();
  database.$client.prepare('insert into catalogue_index_marker values (?)').run(buildId);
  cacheByDatabase.set(database, { buildId, index });
  return index;
}

/** Returns the index of the products on sale, rebuilding it after a change to them. */
export function getCatalogueIndex({ database }: ShopContext): CatalogueIndex {
  return findCurrentIndex(database) ?? buildIndex(database, getCachedEntries(database));
}

/** Rebuilds a stale index before a message needs it, and lets other work run between batches. */
export async function refreshCatalogueIndex({ database }: ShopContext): Promise<void> {
  if (findCurrentIndex(database)) return;
  const cachedEntries = getCachedEntries(database);
  const entries = new Map<string, NameEntry>();
  for (const batch of chunk(listIndexedProducts(database), NAME_BATCH_SIZE)) {
    for (const product of batch) entries.set(product.id, getNameEntry(product, cachedEntries));
    await yieldToEventLoop();
  }
  if (!findCurrentIndex(database)) buildIndex(database, entries);
}
