import { randomUUID } from 'node:crypto';
import type { Device, PairRequest, PairResponse } from '@shop/core/api/pairing';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, runInTransaction } from '../db/Database.ts';
import { devices } from '../db/schema/pairing.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { generateSecret, hashSecret } from '../runtime/secrets.ts';
import { consumePairingCode } from './pairingCodes.ts';

const getDeviceByTokenQuery = cachePreparedQuery((database) =>
  database
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
);

export function pairDevice(context: ShopContext, request: PairRequest): PairResponse {
  return runInTransaction(context.database, () => {
    consumePairingCode(context, request.code);
    const deviceToken = generateSecret(32);
    context.database
      .insert(devices)
      .values({
        id: randomUUID(),
        name: request.deviceName,
        tokenHash: hashSecret(deviceToken),
        pairedAt: context.clock.getTime(),
      })
      .run();
    return { deviceToken };
  });
}

export function findDeviceIdByToken({ database }: ShopContext, token: string): string | undefined {
  return getDeviceByTokenQuery(database).get({ tokenHash: hashSecret(token) })?.id;
}

export function recordDeviceUse({ database, clock }: ShopContext, deviceId: string): void {
  const lastSeenAt = clock.getTime();
  database.update(devices).set({ lastSeenAt }).where(eq(devices.id, deviceId)).run();
}

export function hasPairedDevice({ database }: ShopContext): boolean {
  return database.select({ id: devices.id }).from(devices).get() !== undefined;
}

export function revokeDevice({ database }: ShopContext, deviceId: string): void {
  database.delete(devices).where(eq(devices.id, deviceId)).run();
}

/** Lists the devices in the order of their pairing. */
export function listDevices(
  { database }: ShopContext,
  currentDeviceId: string,
  timeZone: string,
): Device[] {
  const rows = database.select().from(devices).orderBy(devices.pairedAt).all();
  return rows.map(({ id, name, pairedAt, lastSeenAt }) => ({
    id,
    name,
    pairedAt: formatTimestamp(pairedAt, timeZone),
    lastSeenAt: formatTimestamp(lastSeenAt ?? pairedAt, timeZone),
    isCurrent: id === currentDeviceId,
  }));
}
