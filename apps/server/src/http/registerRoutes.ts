import { registerInviteRoutes } from '../access/routes.ts';
import { registerApprovalRoutes } from '../approvals/routes.ts';
import { registerAlertRoutes } from '../alerts/routes.ts';
import { registerDeliveryRoutes } from '../catalogue/deliveryRoutes.ts';
import { registerDocumentRoutes } from '../documents/routes.ts';
import { registerPhotoRoutes } from '../files/routes.ts';
import { registerHomeRoutes } from '../home/routes.ts';
import { registerImportRoutes } from '../import/routes.ts';
import { registerOrderRoutes } from '../orders/routes.ts';
import { registerPairingRoutes } from '../pairing/routes.ts';
import { registerPaymentRoutes } from '../payments/routes.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { registerCheckRoutes } from '../shop/checkRoutes.ts';
import { registerProductRoutes } from '../shop/productRoutes.ts';
import { registerProfileRoutes } from '../shop/profileRoutes.ts';
import { registerMessengerRoutes } from '../status/messengerRoutes.ts';
import { registerStatusRoutes } from '../status/routes.ts';
import type { ServerContext } from './ServerContext.ts';

export function registerRoutes(app: HttpApp, context: ServerContext): void {
  registerApprovalRoutes(app, context);
  registerCheckRoutes(app, context);
  registerAlertRoutes(app, context);
  registerDeliveryRoutes(app, context);
  registerDocumentRoutes(app, context);
  registerHomeRoutes(app, context);
  registerImportRoutes(app, context);
  registerInviteRoutes(app, context);
  registerMessengerRoutes(app, context);
  registerOrderRoutes(app, context);
  registerPairingRoutes(app, context);
  registerPaymentRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerProductRoutes(app, context);
  registerProfileRoutes(app, context);
  registerStatusRoutes(app, context);
}
