import { randomUUID } from 'node:crypto';
import type {
  CreateDeliveryOptionInput,
  DeliveryOption,
  UpdateDeliveryOptionInput,
} from '@shop/core/api/delivery';
import { eq } from 'drizzle-orm';
import { cachePreparedQuery, runInTransaction } from '../db/Database.ts';
import { deliveryOptions } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { assertCurrentVersion, requireRecord } from '../runtime/errors.ts';

const getDeliveryOptionsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(deliveryOptions)
    .orderBy(deliveryOptions.isPickup, deliveryOptions.priceMinor, deliveryOptions.name)
    .prepare(),
);

/** Returns the options as customers see them: cheapest first, and pickups last. */
export function listDeliveryOptions({ database }: ShopContext): DeliveryOption[] {
  return getDeliveryOptionsQuery(database).all();
}

export function getDeliveryOption({ database }: ShopContext, optionId: string): DeliveryOption {
  const option = database
    .select()
    .from(deliveryOptions)
    .where(eq(deliveryOptions.id, optionId))
    .get();
  return requireRecord(option, 'Delivery option', optionId);
}

export function createDeliveryOption(
  context: ShopContext,
  { id = randomUUID(), ...fields }: CreateDeliveryOptionInput,
): DeliveryOption {
  context.database
    .insert(deliveryOptions)
    .values({ id, ...fields })
    .onConflictDoNothing()
    .run();
  return getDeliveryOption(context, id);
}

export function updateDeliveryOption(
  context: ShopContext,
  optionId: string,
  { version, ...changes }: UpdateDeliveryOptionInput,
): DeliveryOption {
  return runInTransaction(context.database, () => {
    assertCurrentVersion('delivery option', getDeliveryOption(context, optionId).version, version);
    return context.database
      .update(deliveryOptions)
      .set({ ...changes, version: version + 1 })
      .where(eq(deliveryOptions.id, optionId))
      .returning()
      .get();
  });
}

export function deleteDeliveryOption({ database }: ShopContext, optionId: string): void {
  const option = database
    .delete(deliveryOptions)
    .where(eq(deliveryOptions.id, optionId))
    .returning()
    .get();
  requireRecord(option, 'Delivery option', optionId);
}
