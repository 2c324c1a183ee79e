import { listProducts } from '../../src/catalogue/productQueries.ts';
import type { ShopContext } from '../../src/db/ShopContext.ts';

export function findDemoProductIds(context: ShopContext, namePrefix: string): string[] {
  const products = listProducts(context).items.filter(({ name }) => name.startsWith(namePrefix));
  return products.map((product) => product.id);
}
