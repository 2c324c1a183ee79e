import { sql } from 'drizzle-orm';
import { createDeliveryOption } from '../../src/catalogue/deliveryOptions.ts';
import { createProduct, updateProduct } from '../../src/catalogue/productCommands.ts';
import { listProducts } from '../../src/catalogue/productQueries.ts';
import { runInTransaction } from '../../src/db/Database.ts';
import { outgoingMessages } from '../../src/db/schema/messaging.ts';
import { storeFile } from '../../src/files/storedFiles.ts';
import type { ServerContext } from '../../src/http/ServerContext.ts';
import { getPaymentSettings, updatePaymentSettings } from '../../src/payments/paymentSettings.ts';
import { getProfile, saveProfile } from '../../src/profile/profile.ts';
import type { DevPayments } from '../startDevPayments.ts';
import { DemoPayer } from './DemoPayer.ts';
import { DEMO_PRODUCTS, HIDDEN_PRODUCT_NAME } from './demoProducts.ts';
import { renderProductPhoto } from './renderProductPhoto.ts';
import { seedDemoChats } from './seedDemoChats.ts';
import { seedDemoChecks } from './seedDemoChecks.ts';
import { seedDemoDocuments } from './seedDemoDocuments.ts';
import { seedDemoOrders } from './seedDemoOrders.ts';
import { seedDemoProfile } from './seedDemoProfile.ts';
import { seedDemoWallet } from './seedDemoWallet.ts';

function seedSettings(context: ServerContext): void {
  saveProfile(context, {
    version: getProfile(context).version,
    name: 'Fern & Field',
    welcome: 'Welcome to Fern & Field! We make small batches of oils, balms and teas.',
    deliveryPolicy: 'We post on Mondays and Thursdays. Tracked parcels arrive in 2 to 3 days.',
    returnsPolicy: 'Return anything unopened within 30 days for a full refund.',
  });
  updatePaymentSettings(context, {
    version: getPaymentSettings(context).version,
    manualEnabled: true,
    manualText: 'Bank transfer to Fern & Field\nRouting 000000000, account 12345678',
  });
  createDeliveryOption(context, { name: 'Tracked delivery', priceMinor: 500 });
  createDeliveryOption(context, { name: 'Next-day courier', priceMinor: 1200 });
  createDeliveryOption(context, { name: 'Pickup at the farm', priceMinor: 0, isPickup: true });
}

function seedProducts(context: ServerContext): void {
  for (const product of DEMO_PRODUCTS) {
    const { name, description, priceMinor, category } = product;
    const photoId = storeFile(context, renderProductPhoto(product), 'photo').id;
    createProduct(context, {
      name,
      description,
      priceMinor,
      category,
      photoId,
      isHidden: name === HIDDEN_PRODUCT_NAME,
    });
  }
}

/** Stock is set after the orders, so that past sales do not use it up. */
function seedStock(context: ServerContext): void {
  for (const { id, name, reserved, version } of listProducts(context).items) {
    const availableQty =
      DEMO_PRODUCTS.find((product) => product.name === name)?.availableQty ?? null;
    updateProduct(context, id, {
      version,
      stock: availableQty === null ? null : availableQty + reserved,
    });
  }
}

/** Fills an empty shop with a catalogue and 60 days of orders. A shop in use is left unchanged. */
export async function seedDemoShop(context: ServerContext, payments: DevPayments): Promise<void> {
  if (getProfile(context).name !== '' || listProducts(context).items.length > 0) return;
  const payer = new DemoPayer(context, payments);
  await payer.enableMethods();
  runInTransaction(context.database, () => {
    seedSettings(context);
    seedProducts(context);
    seedDemoOrders(context, payer);
    seedDemoChecks(context);
    seedDemoDocuments(context);
    seedStock(context);
    seedDemoProfile(context);
    seedDemoChats(context);
    context.database
      .update(outgoingMessages)
      .set({ sentAt: sql`${outgoingMessages.createdAt}` })
      .run();
  });
  await payer.transferTokens();
  if (payments.chain) await seedDemoWallet(payments.chain);
}
