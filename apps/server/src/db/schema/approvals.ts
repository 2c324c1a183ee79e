import type { AgentChange } from '@shop/core/api/agentChanges';
import {
  APPROVAL_KINDS,
  APPROVAL_STATES,
  LOOKUP_STATES,
  type CheckSubmission,
  type LicenceLookup,
} from '@shop/core/api/approvals';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers.ts';
import { orders } from './orders.ts';

/** `customerId`, `orderId` and `checkId` are set for a `customer_check`, and null otherwise. */
export const approvals = sqliteTable(
  'approvals',
  {
    sequenceNumber: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    kind: text({ enum: APPROVAL_KINDS }).notNull(),
    state: text({ enum: APPROVAL_STATES }).notNull().default('pending'),
    customerId: text().references(() => customers.id),
    orderId: text().references(() => orders.id),
    /** Not a foreign key: a decided approval outlives its check. */
    checkId: text(),
    payload: text({ mode: 'json' }).$type<CheckSubmission | AgentChange>().notNull(),
    lookupState: text({ enum: LOOKUP_STATES }).notNull().default('not_applicable'),
    lookup: text({ mode: 'json' }).$type<LicenceLookup>(),
    reason: text(),
    createdAt: integer().notNull(),
    decidedAt: integer(),
  },
  (table) => [
    index('approvals_state').on(table.state, table.kind),
    index('approvals_customer').on(table.customerId, table.state),
    index('approvals_lookup_state').on(table.lookupState),
  ],
);
export type ApprovalRow = typeof approvals.$inferSelect;
