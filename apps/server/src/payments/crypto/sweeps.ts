import type { RegisterSweepInput } from '@shop/core/api/cryptoPayments';
import type { EvmAddress } from '@shop/core/chains/chains';
import type { CryptoPair } from '@shop/core/chains/tokens';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, runInTransaction } from '../../db/Database.ts';
import { skippedAddresses } from '../../db/schema/backup.ts';
import {
  cryptoInvoices,
  sweepAuthorizations,
  type InvoiceBalanceRow,
  type SweepAuthorizationRow,
} from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { DomainError } from '../../runtime/errors.ts';
import type { AuthorizationNonce } from './ChainReader.ts';
import { getSweepableUnits } from './fundedAddresses.ts';
import { findInvoiceBalance } from './invoices.ts';

const getAuthorizationsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(sweepAuthorizations)
    .where(eq(sweepAuthorizations.balanceId, sql.placeholder('balanceId')))
    .prepare(),
);

export function listSweepAuthorizations(
  { database }: ShopContext,
  balanceId: number,
): SweepAuthorizationRow[] {
  return getAuthorizationsQuery(database).all({ balanceId });
}

function findAddressBalance(
  context: ShopContext,
  address: EvmAddress,
  pair: CryptoPair,
): InvoiceBalanceRow | undefined {
  const invoice = context.database
    .select()
    .from(cryptoInvoices)
    .where(eq(cryptoInvoices.address, address))
    .get();
  return invoice && findInvoiceBalance(context, invoice.orderId, pair);
}

function isSkippedAddress({ database }: ShopContext, address: EvmAddress): boolean {
  const isMatch = eq(skippedAddresses.address, address);
  return database.select().from(skippedAddresses).where(isMatch).get() !== undefined;
}

function registerAuthorization(
  context: ShopContext,
  pair: CryptoPair,
  authorization: RegisterSweepInput['authorizations'][number],
): void {
  // An address that a restore has skipped has no invoice whose balance a sweep could change.
  if (isSkippedAddress(context, authorization.address)) return;
  // One nonce in two spellings would count as two sweeps.
  const nonce: AuthorizationNonce = `0x${authorization.nonce.slice(2).toLowerCase()}`;
  const amountUnits = BigInt(authorization.amountUnits);
  const balance = findAddressBalance(context, authorization.address, pair);
  const isRegistered =
    balance && listSweepAuthorizations(context, balance.id).some((sweep) => sweep.nonce === nonce);
  if (isRegistered) return;

  const sweepableUnits = balance ? getSweepableUnits(balance) : 0n;
  if (!balance || amountUnits > sweepableUnits) {
    throw new DomainError(
      'validation_failed',
      `Sweep exceeds the credited amount: address=${authorization.address}, amountUnits=${amountUnits}, sweepableUnits=${sweepableUnits}`,
    );
  }
  context.database
    .insert(sweepAuthorizations)
    .values({ balanceId: balance.id, nonce, amountUnits, createdAt: context.clock.getTime() })
    .run();
}

/**
 * Stores a sweep before the wallet sends it. Scans read each nonce's state in the same block as the
 * balance, so an executed sweep still counts as received, and one that is never sent counts nothing.
 */
export function registerSweep(
  context: ShopContext,
  { authorizations, ...pair }: RegisterSweepInput,
): void {
  runInTransaction(context.database, () => {
    for (const authorization of authorizations) registerAuthorization(context, pair, authorization);
  });
}
