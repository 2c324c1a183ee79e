import { createPageSchema } from '@shop/core/api/common';
import {
  fundedAddressListQuerySchema,
  fundedAddressSchema,
  receivingKeyInputSchema,
  receivingKeySchema,
  registerSweepSchema,
} from '@shop/core/api/cryptoPayments';
import { paymentSettingsSchema } from '@shop/core/api/payments';
import type { ShopContext } from '../../db/ShopContext.ts';
import type { HttpApp } from '../../runtime/HttpApp.ts';
import { listFundedAddresses } from './fundedAddresses.ts';
import { previewReceivingKey, setReceivingKey } from './receivingKeys.ts';
import { registerSweep } from './sweeps.ts';

export function registerCryptoRoutes(app: HttpApp, context: ShopContext): void {
  app.post(
    '/payments/receiving-key',
    { schema: { body: receivingKeyInputSchema, response: { 200: paymentSettingsSchema } } },
    (request) => setReceivingKey(context, request.body.extendedPublicKey),
  );

  app.post(
    '/payments/receiving-key/preview',
    { schema: { body: receivingKeyInputSchema, response: { 200: receivingKeySchema } } },
    (request) => previewReceivingKey(request.body.extendedPublicKey),
  );

  app.get(
    '/payments/funded-addresses',
    {
      schema: {
        querystring: fundedAddressListQuerySchema,
        response: { 200: createPageSchema(fundedAddressSchema) },
      },
    },
    (request) => listFundedAddresses(context, request.query),
  );

  app.post('/payments/sweeps', { schema: { body: registerSweepSchema } }, (request, reply) => {
    registerSweep(context, request.body);
    return reply.code(204).send();
  });
}
