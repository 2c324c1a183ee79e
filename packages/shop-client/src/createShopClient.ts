import { HttpClient, type ShopClientOptions } from './HttpClient.ts';
import { createAgentsResource, type AgentsResource } from './resources/agents.ts';
import { createApprovalsResource, type ApprovalsResource } from './resources/approvals.ts';
import { createBackupResource, type BackupResource } from './resources/backup.ts';
import { createCatalogueResource, type CatalogueResource } from './resources/catalogue.ts';
import { createChecksResource, type ChecksResource } from './resources/checks.ts';
import {
  createConversationsResource,
  type ConversationsResource,
} from './resources/conversations.ts';
import { createCustomersResource, type CustomersResource } from './resources/customers.ts';
import { createDocumentsResource, type DocumentsResource } from './resources/documents.ts';
import { createExportsResource, type ExportsResource } from './resources/exports.ts';
import { createImportResource, type ImportResource } from './resources/import.ts';
import { createMessengerResource, type MessengerResource } from './resources/messenger.ts';
import { createOrdersResource, type OrdersResource } from './resources/orders.ts';
import { createPairingResource, type PairingResource } from './resources/pairing.ts';
import { createPaymentsResource, type PaymentsResource } from './resources/payments.ts';
import { createShopResource, type ShopResource } from './resources/shop.ts';
import type { Transport } from './Transport.ts';

export type ShopClient = CatalogueResource &
  ImportResource &
  AgentsResource &
  ApprovalsResource &
  BackupResource &
  ChecksResource &
  DocumentsResource &
  MessengerResource &
  ConversationsResource &
  CustomersResource &
  ExportsResource &
  OrdersResource &
  PairingResource &
  PaymentsResource &
  ShopResource;

/** Methods reject with an `ApiError` for an error response and a `TransportError` for none. */
export function createShopClient(transport: Transport, options: ShopClientOptions): ShopClient {
  const http = new HttpClient(transport, options);
  return {
    ...createCatalogueResource(http),
    ...createImportResource(http),
    ...createAgentsResource(http),
    ...createApprovalsResource(http),
    ...createBackupResource(http),
    ...createChecksResource(http),
    ...createDocumentsResource(http),
    ...createMessengerResource(http),
    ...createConversationsResource(http),
    ...createCustomersResource(http),
    ...createExportsResource(http),
    ...createOrdersResource(http),
    ...createPairingResource(http),
    ...createPaymentsResource(http),
    ...createShopResource(http),
  };
}
