import { alertSettingsSchema, type AlertSettings } from '@shop/core/api/alerts';
import {
  createAlertLinkCode,
  findAlertLinkCode,
  getAlertAccount,
  unlinkAlertAccount,
} from '../access/alertAccount.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';

function getAlertSettings(context: ShopContext): AlertSettings {
  const { messengerHandle, displayName } = getAlertAccount(context);
  return {
    linkedAccount: messengerHandle === null ? null : { displayName },
    linkCode: findAlertLinkCode(context),
  };
}

export function registerAlertRoutes(app: HttpApp, context: ShopContext): void {
  const response = { 200: alertSettingsSchema };

  app.get('/alerts', { schema: { response } }, () => getAlertSettings(context));

  app.post('/alerts/link-code', { schema: { response } }, () => {
    createAlertLinkCode(context);
    return getAlertSettings(context);
  });

  app.delete('/alerts', { schema: { response } }, () => {
    unlinkAlertAccount(context);
    return getAlertSettings(context);
  });
}
