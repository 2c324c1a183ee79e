import { convertFaceValue } from '@shop/core/money/convertFaceValue';
import { formatDecimal } from '@shop/core/money/formatMoney';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../db/Database.ts';
import { deliveryOptions, products } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';

/** Rewrites every product and delivery price in `toCurrency` at the same face value, or none. */
export function redenominatePrices(
  { database }: ShopContext,
  fromCurrency: string,
  toCurrency: string,
): void {
  runInTransaction(database, () => {
    for (const table of [products, deliveryOptions]) {
      for (const row of database.select().from(table).all()) {
        const priceMinor = convertFaceValue(row.priceMinor, fromCurrency, toCurrency);
        if (priceMinor === null) {
          const price = formatDecimal(row.priceMinor, fromCurrency);
          throw new DomainError(
            'price_not_representable',
            `Price is not representable: id=${row.id}, price=${price}, currency=${toCurrency}`,
            {
              currency: `${row.name} costs ${price}, which isn’t a valid price in ${toCurrency}. Change that price first.`,
            },
          );
        }
        database
          .update(table)
          .set({ priceMinor, version: row.version + 1 })
          .where(eq(table.id, row.id))
          .run();
      }
    }
  });
}
