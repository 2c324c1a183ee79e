import { existsSync } from 'node:fs';
import { createKeyStore } from '../../adapters/key-store/createKeyStore.ts';
import type { Database } from '../../db/Database.ts';
import { isDataDirectoryLocked } from '../../db/fileLocks.ts';
import { assertDatabaseNotLost, getDatabasePath, openDatabase } from '../../db/openDatabase.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { systemClock } from '../../runtime/Clock.ts';
import { createLogger } from '../../runtime/createLogger.ts';
import { CommandError } from '../../runtime/errors.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { WakeSignal } from '../../runtime/WakeSignal.ts';

export function createAdminContext(database: Database): ShopContext {
  return { database, clock: systemClock, logger: createLogger(), outboxSignal: new WakeSignal() };
}

export function assertShopExists(dataDirectory: string): void {
  assertDatabaseNotLost(dataDirectory);
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new CommandError(
      `There is no shop in ${dataDirectory}. Run "npm start" first, or set SHOP_DATA_DIRECTORY.`,
    );
  }
}

/** Opens the shop for an admin command, beside a running server or without one, and closes it. */
export async function runWithExistingShop<Result>(
  config: Config,
  operation: (context: ShopContext) => Result | Promise<Result>,
): Promise<Result> {
  const { dataDirectory } = config;
  assertShopExists(dataDirectory);
  const canMigrate = !isDataDirectoryLocked(dataDirectory);
  const database = await openDatabase(dataDirectory, createKeyStore(config), { canMigrate });
  try {
    return await operation(createAdminContext(database));
  } finally {
    database.$client.close();
  }
}
