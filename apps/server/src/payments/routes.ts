import { paymentSettingsSchema, updatePaymentSettingsSchema } from '@shop/core/api/payments';
import { createUnchangedFieldFilter } from '../runtime/createUnchangedFieldFilter.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { registerCardRoutes } from './card/routes.ts';
import { registerCryptoRoutes } from './crypto/routes.ts';
import { registerOrderPaymentRoutes } from './orderPaymentRoutes.ts';
import type { PaymentContext } from './PaymentContext.ts';
import { getPaymentSettings, updatePaymentSettings } from './paymentSettings.ts';

export function registerPaymentRoutes(app: HttpApp, context: PaymentContext): void {
  const response = { 200: paymentSettingsSchema };

  app.get('/payments', { schema: { response } }, () => getPaymentSettings(context));

  app.post(
    '/payments',
    {
      preValidation: createUnchangedFieldFilter(() => getPaymentSettings(context)),
      schema: { body: updatePaymentSettingsSchema, response },
    },
    (request) => updatePaymentSettings(context, request.body),
  );

  registerCardRoutes(app, context);
  registerCryptoRoutes(app, context);
  registerOrderPaymentRoutes(app, context);
}
