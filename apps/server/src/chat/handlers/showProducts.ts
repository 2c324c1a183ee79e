import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import type { Prompt } from '@shop/core/messages/Prompt';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { showMenu } from './menu.ts';
import { formatProductChoice, loadListedProducts } from './productLists.ts';

function showProductDetail(turn: ChatTurn, product: ProductRow, parentPrompt: Prompt | null): void {
  turn.conversation.currentProductId = product.id;
  sendReply(
    turn,
    turn.messages.formatProduct({
      ...product,
      price: formatPrice(turn, product.priceMinor),
      availableQty: getAvailableQty(product),
    }),
    { kind: 'product_detail', productId: product.id, parentPrompt },
    product.photoId === null ? [] : [{ fileId: product.photoId, fileName: product.name }],
  );
}

/** Shows the product, or asks which one. `parentPrompt` is the list that it was selected from. */
export function showProducts(
  turn: ChatTurn,
  productIds: string[],
  parentPrompt: Prompt | null = null,
): void {
  const products = loadListedProducts(turn, productIds);
  const [firstProduct] = products;
  if (!firstProduct) {
    showMenu(turn, turn.messages.productUnavailable);
  } else if (products.length === 1) {
    showProductDetail(turn, firstProduct, parentPrompt);
  } else {
    turn.conversation.currentProductId = null;
    sendReply(turn, formatProductChoice(turn, products, productIds.length), {
      kind: 'product_choice',
      productIds: products.map((product) => product.id),
    });
  }
}
