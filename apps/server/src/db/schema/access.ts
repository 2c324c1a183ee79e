import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers.ts';

export const invites = sqliteTable(
  'invites',
  {
    id: text().primaryKey(),
    code: text().notNull().unique(),
    label: text().notNull(),
    /** The customer who used the invite. */
    customerId: text().references(() => customers.id, { onDelete: 'cascade' }),
    isRevoked: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('invites_customer').on(table.customerId)],
);
export type InviteRow = typeof invites.$inferSelect;

/** When each uninvited person last got the neutral reply. */
export const neutralReplies = sqliteTable('neutral_replies', {
  customerId: text()
    .primaryKey()
    .references(() => customers.id, { onDelete: 'cascade' }),
  sentAt: integer().notNull(),
});

/** Holds one row. */
export const alertAccount = sqliteTable('alert_account', {
  id: integer().primaryKey(),
  /** The Signal UUID of the owner's personal account; null while none is linked. */
  messengerHandle: text(),
  displayName: text().notNull().default(''),
  linkCode: text(),
  linkCodeExpiresAt: integer().notNull().default(0),
  /** The pending action counts that the owner needs no further alert for. */
  reportedCounts: text({ mode: 'json' }).$type<Record<string, number>>().notNull().default({}),
  lastAlertAt: integer().notNull().default(0),
});
export type AlertAccountRow = typeof alertAccount.$inferSelect;
