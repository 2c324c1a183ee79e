import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { checkQuestions, type CheckQuestionRow, type LicenceDraft } from '../db/schema/checks.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const isForOrder = eq(checkQuestions.orderId, sql.placeholder('orderId'));

const getQuestionQuery = cachePreparedQuery((database) =>
  database.select().from(checkQuestions).where(isForOrder).prepare(),
);

const getDeleteQuestionQuery = cachePreparedQuery((database) =>
  database.delete(checkQuestions).where(isForOrder).prepare(),
);

export function findOrderQuestion(
  { database }: ShopContext,
  orderId: string,
): CheckQuestionRow | undefined {
  return getQuestionQuery(database).get({ orderId });
}

export function createOrderQuestion(
  { database }: ShopContext,
  orderId: string,
  checkId: string,
): void {
  database.insert(checkQuestions).values({ id: randomUUID(), orderId, checkId }).run();
}

export function saveLicenceDraft(
  { database }: ShopContext,
  questionId: string,
  licenceDraft: LicenceDraft,
): void {
  database
    .update(checkQuestions)
    .set({ licenceDraft })
    .where(eq(checkQuestions.id, questionId))
    .run();
}

export function deleteOrderQuestion({ database }: ShopContext, orderId: string): void {
  getDeleteQuestionQuery(database).run({ orderId });
}

export function deleteCheckQuestions({ database }: ShopContext, checkId: string): void {
  database.delete(checkQuestions).where(eq(checkQuestions.checkId, checkId)).run();
}
