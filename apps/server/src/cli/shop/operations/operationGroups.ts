import type { Operation } from '../Operation.ts';
import { checkOperations, deliveryOperations, productOperations } from './catalogueOperations.ts';
import { documentOperations, photoOperations } from './fileOperations.ts';
import { orderOperations, proposalOperations, totalsOperations } from './reportOperations.ts';
import { inviteOperations, paymentOperations, profileOperations } from './settingsOperations.ts';

/** Each group is a CLI command, and its operations are the subcommands. */
export const OPERATION_GROUPS: { name: string; description: string; operations: Operation[] }[] = [
  { name: 'products', description: 'products, prices and stock', operations: productOperations },
  { name: 'delivery', description: 'delivery options', operations: deliveryOperations },
  { name: 'checks', description: 'customer checks before buying', operations: checkOperations },
  { name: 'documents', description: 'documents for customers', operations: documentOperations },
  { name: 'photos', description: 'product and profile photos', operations: photoOperations },
  { name: 'profile', description: 'shop profile and policies', operations: profileOperations },
  { name: 'invites', description: 'invites to the shop', operations: inviteOperations },
  { name: 'payments', description: 'payment settings', operations: paymentOperations },
  { name: 'orders', description: 'orders (read only)', operations: orderOperations },
  { name: 'totals', description: 'paid totals (read only)', operations: totalsOperations },
  { name: 'proposals', description: 'outcomes of your proposals', operations: proposalOperations },
];
