import { parseMarkup } from '@shop/core/messages/markup';
import { ID_CHECK, LICENCE_CHECK } from '../../../test/checkFixtures.ts';
import { createConfirmedOrder, sendCustomerMessages } from '../../../test/customer.ts';
import { startOpenShop } from '../../../test/startTestShop.ts';
import { buildCheckPreview } from './buildCheckPreview.ts';

const AGE_CHECK = { type: 'age', message: 'Are you 18?' };

test.each([AGE_CHECK, LICENCE_CHECK, ID_CHECK])(
  'previews the server’s replies to each unclear answer when type is $type',
  async (check) => {
    const shop = await startOpenShop();
    await shop.client.createCheck(check);
    const { unclear } = buildCheckPreview(check, { language: 'en', currency: 'USD' });

    for (const { answer, replies } of unclear) {
      const sender = { senderId: crypto.randomUUID(), senderName: 'Marta Díaz' };
      const order = await createConfirmedOrder(shop, { sender });

      expect(await sendCustomerMessages(shop, [answer], sender)).toBe(
        parseMarkup(replies.join('\n')).text.replace('1049', order.number),
      );
    }
  },
);
