import { serverStatusSchema } from '@shop/core/api/status';
import type { MessagingContext } from '../messaging/Messenger.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { getServerStatus } from './getServerStatus.ts';

export function registerStatusRoutes(app: HttpApp, context: MessagingContext): void {
  app.get('/status', { schema: { response: { 200: serverStatusSchema } } }, () =>
    getServerStatus(context),
  );
}
