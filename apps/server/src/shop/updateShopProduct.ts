import type { Product, UpdateProductInput } from '@shop/core/api/products';
import { updateProduct } from '../catalogue/productCommands.ts';
import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { advanceChecks } from './advanceChecks.ts';

/** Updates a product, and re-evaluates the orders in `awaiting_checks` when `checkIds` is given. */
export function updateShopProduct(
  context: ShopContext,
  productId: string,
  input: UpdateProductInput,
): Product {
  return runInTransaction(context.database, () => {
    const product = updateProduct(context, productId, input);
    if (input.checkIds) advanceChecks(context);
    return product;
  });
}
