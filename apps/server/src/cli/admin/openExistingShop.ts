import { existsSync } from 'node:fs';
import { createKeyStore } from '../../adapters/key-store/createKeyStore.ts';
import { getDatabasePath, openDatabase } from '../../db/openDatabase.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { systemClock } from '../../runtime/Clock.ts';
import { createLogger } from '../../runtime/createLogger.ts';
import { StartupError } from '../../runtime/errors.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { WakeSignal } from '../../runtime/WakeSignal.ts';

/** Opens the shop for an admin command, beside a running server or without one. */
export async function openExistingShop(config: Config): Promise<ShopContext> {
  if (!existsSync(getDatabasePath(config.dataDirectory))) {
    throw new StartupError(
      `There is no shop in ${config.dataDirectory}. Run "npm start" first, or set SHOP_DATA_DIRECTORY.`,
    );
  }
  const database = await openDatabase(config.dataDirectory, createKeyStore(config));
  return { database, clock: systemClock, logger: createLogger(), outboxSignal: new WakeSignal() };
}
