import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. */
export const certificates = sqliteTable('certificates', {
  id: integer().primaryKey(),
  certificatePem: text().notNull(),
  privateKeyPem: text().notNull(),
});

export const pairingCodes = sqliteTable('pairing_codes', {
  codeHash: text().primaryKey(),
  expiresAt: integer().notNull(),
});

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  tokenHash: text().notNull().unique(),
  pairedAt: integer().notNull(),
  /** Null until the device's first request. */
  lastSeenAt: integer(),
});
