import { paymentSettingsSchema, updatePaymentSettingsSchema } from '@shop/core/api/payments';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { getPaymentSettings, updatePaymentSettings } from './paymentSettings.ts';

export function registerPaymentRoutes(app: HttpApp, context: ShopContext): void {
  const response = { 200: paymentSettingsSchema };

  app.get('/payments', { schema: { response } }, () => getPaymentSettings(context));

  app.post('/payments', { schema: { body: updatePaymentSettingsSchema, response } }, (request) =>
    updatePaymentSettings(context, request.body),
  );
}
