import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { DateRange } from '@shop/core/api/exports';
import { formatCsvHeader, formatCsvRecords } from '@shop/core/export/formatCsv';
import { DateTime } from 'luxon';
import type { ShopContext } from '../db/ShopContext.ts';
import { getLatestOrderNumber } from '../orders/orderRows.ts';
import { getProfile } from '../profile/profile.ts';
import { createOrderColumns } from './createOrderColumns.ts';
import { listExportedOrders } from './listExportedOrders.ts';

const BATCH_SIZE = 200;

/** Yields the CSV in batches of order numbers, between which the server handles other work. */
export async function* generateOrdersCsv(
  context: ShopContext,
  { from, to }: DateRange,
): AsyncGenerator<string> {
  const zone = getProfile(context).timeZone;
  const startMs = DateTime.fromISO(from, { zone }).toMillis();
  const endMs = DateTime.fromISO(to, { zone }).endOf('day').toMillis();
  const columns = createOrderColumns(zone);
  const latestNumber = getLatestOrderNumber(context);

  yield formatCsvHeader(columns);
  for (let firstNumber = 1; firstNumber <= latestNumber; firstNumber += BATCH_SIZE) {
    const range = { firstNumber, lastNumber: firstNumber + BATCH_SIZE - 1, startMs, endMs };
    yield formatCsvRecords(columns, listExportedOrders(context, range));
    await yieldToEventLoop();
  }
}
