import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ShopDocument } from '@shop/core/api/documents';
import type { Invite } from '@shop/core/api/invites';
import type { UploadedFile } from '../features/documents/UploadedFile.ts';
import type { InboxSegmentName } from '../features/inbox/InboxSegmentName.ts';
import type { PickedFile } from '../platform/files.ts';

export type OrderFilter =
  | 'all'
  | 'paid'
  | 'awaiting_payment'
  | 'manual_payment_due'
  | 'awaiting_checks'
  | 'confirmed'
  | 'fulfilled'
  | 'cancelled';

/** Screens that open above a tab's list on a phone, and beside it on a tablet. */
export type DetailParamList = {
  OrderDetail: { orderId: string };
  OrderAddress: { orderId: string };
  OrderNote: { orderId: string };
  Conversation: { customerId: string };
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerOrders: { customerId: string };
  ProductEditor: { productId?: string };
  Checks: undefined;
  CheckEditor: { checkId?: string };
  SetupAssistant: undefined;
  Documents: undefined;
  DocumentScanner: undefined;
  NewDocument: { file: UploadedFile };
  DocumentEditor: { documentId: string };
  DocumentViewer: { document: ShopDocument };
  Import: { source: 'table' | 'pdf' | 'photo'; file: PickedFile } | { source: 'scan' };
  CatalogueShare: undefined;
  DeliveryOptions: undefined;
  DeliveryOptionEditor: { optionId?: string };
  Payments: undefined;
  CardAccount: undefined;
  ReceivingKey: undefined;
  FundedAddresses: undefined;
  PaymentExceptions: undefined;
  ShopDetails: undefined;
  ShopProfile: undefined;
  ShopReplies: undefined;
  ShopQrCode: undefined;
  Invites: undefined;
  InviteDetail: { invite: Invite };
  ConnectSignal: undefined;
  RateLimitCaptcha: undefined;
  UndeliveredMessages: undefined;
  OrderAlerts: undefined;
  Agents: undefined;
  AgentActivity: undefined;
  ProposedImport: { approvalId: string; currency: string };
  ShopServer: undefined;
  Settings: undefined;
  Backups: undefined;
  Devices: undefined;
  ServerAddress: undefined;
  RestoreReview: undefined;
  UnmatchedPayments: undefined;
};

export type TabParamList = {
  Home: undefined;
  Orders: { filter?: OrderFilter } | undefined;
  Products: undefined;
  Inbox: { segment: InboxSegmentName } | undefined;
  Shop: undefined;
};

/** Screens that fill the window. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CertificateMismatch: undefined;
  Pairing: undefined;
  PairingScanner: undefined;
  /** An editor passes `isModal`, because iOS draws a pushed screen beneath a modal one. */
  Wallet: { isModal: true } | undefined;
};

export type DetailScreenProps<Name extends keyof DetailParamList> = NativeStackScreenProps<
  DetailParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through it.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, TabParamList, DetailParamList {}
  }
}
