import { and, eq, inArray, sql } from 'drizzle-orm';
import { difference, groupBy, uniq } from 'es-toolkit/array';
import { cachePreparedQuery } from '../db/Database.ts';
import { products } from '../db/schema/catalogue.ts';
import { checks, productChecks } from '../db/schema/checks.ts';
import { documents, productDocuments } from '../db/schema/documents.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';

type LinkTable = typeof productChecks | typeof productDocuments;
type RecordTable = typeof products | typeof checks | typeof documents;

/** A many-to-many relation, seen from the records on one of its sides. Ids are returned sorted. */
interface Relation {
  listLinkedIds(context: ShopContext, recordId: string): string[];
  /** Returns the linked ids of every record that has any, keyed by the record's id. */
  groupLinkedIds(context: ShopContext): Map<string, string[]>;
  /** Increments the version of each record that gains or loses a link, so stale editors get a 409. */
  replaceLinkedIds(context: ShopContext, recordId: string, linkedIds: string[]): void;
}

function incrementVersions({ database }: ShopContext, table: RecordTable, ids: string[]): void {
  const updatedIds = database
    .update(table)
    .set({ version: sql`${table.version} + 1` })
    .where(inArray(table.id, ids))
    .returning({ id: table.id })
    .all()
    .map((row) => row.id);
  const [unknownId] = difference(ids, updatedIds);
  if (unknownId !== undefined) {
    throw new DomainError('validation_failed', `Linked record not found: id=${unknownId}`);
  }
}

function createRelation(linkTable: LinkTable, linkedTable: RecordTable): Relation {
  const isLinkedToProducts = linkedTable === products;
  const recordColumn = isLinkedToProducts ? linkTable.targetId : linkTable.productId;
  const linkedColumn = isLinkedToProducts ? linkTable.productId : linkTable.targetId;
  const isLinkedProduct = eq(products.id, linkTable.productId);
  const getLinksQuery = cachePreparedQuery((database) =>
    database
      .select({ linkedId: linkedColumn })
      .from(linkTable)
      .innerJoin(products, isLinkedProduct)
      .where(eq(recordColumn, sql.placeholder('recordId')))
      .orderBy(linkedColumn)
      .prepare(),
  );

  function listLinkedIds({ database }: ShopContext, recordId: string): string[] {
    const links = getLinksQuery(database).all({ recordId });
    return links.map((link) => link.linkedId);
  }

  function groupLinkedIds({ database }: ShopContext): Map<string, string[]> {
    const links = database
      .select({ recordId: recordColumn, linkedId: linkedColumn })
      .from(linkTable)
      .innerJoin(products, isLinkedProduct)
      .orderBy(linkedColumn)
      .all();
    const groups = Object.entries(groupBy(links, (link) => link.recordId));
    return new Map(groups.map(([id, group]) => [id, group.map((link) => link.linkedId)]));
  }

  function replaceLinkedIds(context: ShopContext, recordId: string, linkedIds: string[]): void {
    const currentIds = listLinkedIds(context, recordId);
    const removedIds = difference(currentIds, linkedIds);
    const addedIds = difference(uniq(linkedIds), currentIds);
    if (removedIds.length > 0) {
      incrementVersions(context, linkedTable, removedIds);
      const isRemoved = and(eq(recordColumn, recordId), inArray(linkedColumn, removedIds));
      context.database.delete(linkTable).where(isRemoved).run();
    }
    if (addedIds.length > 0) {
      incrementVersions(context, linkedTable, addedIds);
      const links = addedIds.map((linkedId) =>
        isLinkedToProducts
          ? { productId: linkedId, targetId: recordId }
          : { productId: recordId, targetId: linkedId },
      );
      context.database.insert(linkTable).values(links).run();
    }
  }

  return { listLinkedIds, groupLinkedIds, replaceLinkedIds };
}

export const checksOfProduct = createRelation(productChecks, checks);
export const productsOfCheck = createRelation(productChecks, products);
export const documentsOfProduct = createRelation(productDocuments, documents);
export const productsOfDocument = createRelation(productDocuments, products);
