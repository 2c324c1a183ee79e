import type { LicenceSubmission } from '@shop/core/api/approvals';
import { CHECK_PASS_STATES, CHECK_SCOPES, CHECK_TYPES } from '@shop/core/api/checks';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers.ts';
import { orders } from './orders.ts';

export const checks = sqliteTable('checks', {
  id: text().primaryKey(),
  type: text({ enum: CHECK_TYPES }).notNull(),
  message: text().notNull(),
  providerUrl: text(),
  scope: text({ enum: CHECK_SCOPES }).notNull(),
  enabled: integer({ mode: 'boolean' }).notNull().default(true),
  version: integer().notNull().default(1),
});
export type CheckRow = typeof checks.$inferSelect;

export const productChecks = sqliteTable(
  'product_checks',
  {
    /** Not a foreign key: a deleted product's checks still apply to the orders that contain it. */
    productId: text().notNull(),
    targetId: text('check_id')
      .notNull()
      .references(() => checks.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.targetId] }),
    index('product_checks_check').on(table.targetId),
  ],
);

export const checkPasses = sqliteTable(
  'check_passes',
  {
    id: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id),
    /** Not a foreign key: the record of what a customer agreed to outlives its check. */
    checkId: text().notNull(),
    checkType: text({ enum: CHECK_TYPES }).notNull(),
    checkMessage: text().notNull(),
    state: text({ enum: CHECK_PASS_STATES }).notNull().default('valid'),
    answeredAt: integer().notNull(),
  },
  (table) => [
    index('check_passes_customer').on(table.customerId, table.checkId),
    index('check_passes_check').on(table.checkId),
  ],
);
export type CheckPassRow = typeof checkPasses.$inferSelect;

/** The licence details received so far. A part that is still missing is empty. */
export type LicenceDraft = Pick<LicenceSubmission, 'name' | 'number' | 'text'>;

/** The check that an order's customer has been asked and has not answered yet. */
export const checkQuestions = sqliteTable('check_questions', {
  /** Only a reply to a prompt with this id answers the question. */
  id: text().primaryKey(),
  orderId: text()
    .notNull()
    .unique()
    .references(() => orders.id),
  checkId: text()
    .notNull()
    .references(() => checks.id),
  licenceDraft: text({ mode: 'json' }).$type<LicenceDraft>(),
});
export type CheckQuestionRow = typeof checkQuestions.$inferSelect;
