import type { ComponentType } from 'react';
import { AgentActivityScreen } from '../features/agents/AgentActivityScreen.tsx';
import { AgentsScreen } from '../features/agents/AgentsScreen.tsx';
import { ProposedImportScreen } from '../features/agents/ProposedImportScreen.tsx';
import { OrderAlertsScreen } from '../features/alerts/OrderAlertsScreen.tsx';
import { BackupsScreen } from '../features/backups/BackupsScreen.tsx';
import { CatalogueShareScreen } from '../features/catalogue/CatalogueShareScreen.tsx';
import { ConversationScreen } from '../features/chats/ConversationScreen.tsx';
import { CheckEditorScreen } from '../features/checks/CheckEditorScreen.tsx';
import { ChecksScreen } from '../features/checks/ChecksScreen.tsx';
import { CustomerDetailScreen } from '../features/customers/CustomerDetailScreen.tsx';
import { CustomerOrdersScreen } from '../features/customers/CustomerOrdersScreen.tsx';
import { CustomersScreen } from '../features/customers/CustomersScreen.tsx';
import { DeliveryOptionEditorScreen } from '../features/delivery/DeliveryOptionEditorScreen.tsx';
import { DeliveryOptionsScreen } from '../features/delivery/DeliveryOptionsScreen.tsx';
import { DevicesScreen } from '../features/devices/DevicesScreen.tsx';
import { DocumentEditorScreen } from '../features/documents/DocumentEditorScreen.tsx';
import { DocumentScannerScreen } from '../features/documents/DocumentScannerScreen.tsx';
import { DocumentsScreen } from '../features/documents/DocumentsScreen.tsx';
import { DocumentViewerScreen } from '../features/documents/DocumentViewerScreen.tsx';
import { NewDocumentScreen } from '../features/documents/NewDocumentScreen.tsx';
import { ImportScreen } from '../features/import/ImportScreen.tsx';
import { OrderAddressScreen } from '../features/orders/OrderAddressScreen.tsx';
import { OrderDetailScreen } from '../features/orders/OrderDetailScreen.tsx';
import { OrderNoteScreen } from '../features/orders/OrderNoteScreen.tsx';
import { CardAccountScreen } from '../features/payments/card/CardAccountScreen.tsx';
import { FundedAddressesScreen } from '../features/payments/crypto/FundedAddressesScreen.tsx';
import { ReceivingKeyScreen } from '../features/payments/crypto/ReceivingKeyScreen.tsx';
import { PaymentExceptionsScreen } from '../features/payments/exceptions/PaymentExceptionsScreen.tsx';
import { PaymentsScreen } from '../features/payments/PaymentsScreen.tsx';
import { ProductEditorScreen } from '../features/products/ProductEditorScreen.tsx';
import { InviteDetailScreen } from '../features/profile/InviteDetailScreen.tsx';
import { InvitesScreen } from '../features/profile/InvitesScreen.tsx';
import { ShopDetailsScreen } from '../features/profile/ShopDetailsScreen.tsx';
import { ShopProfileScreen } from '../features/profile/ShopProfileScreen.tsx';
import { ShopQrCodeScreen } from '../features/profile/ShopQrCodeScreen.tsx';
import { ShopRepliesScreen } from '../features/profile/ShopRepliesScreen.tsx';
import { RestoreReviewScreen } from '../features/restore/RestoreReviewScreen.tsx';
import { UnmatchedPaymentsScreen } from '../features/restore/UnmatchedPaymentsScreen.tsx';
import { ShopServerScreen } from '../features/server/ShopServerScreen.tsx';
import { UndeliveredMessagesScreen } from '../features/server/UndeliveredMessagesScreen.tsx';
import { ServerAddressScreen } from '../features/server-address/ServerAddressScreen.tsx';
import { SettingsScreen } from '../features/settings/SettingsScreen.tsx';
import { SetupAssistantScreen } from '../features/setup-assistant/SetupAssistantScreen.tsx';
import { ConnectSignalScreen } from '../features/signal/ConnectSignalScreen.tsx';
import { RateLimitCaptchaScreen } from '../features/signal/RateLimitCaptchaScreen.tsx';
import type { DetailParamList, DetailScreenProps } from '../navigation/routes.ts';

interface DetailScreenDefinition<Name extends keyof DetailParamList> {
  component: ComponentType<DetailScreenProps<Name>>;
  /** An editor is presented modally on a phone. */
  isEditor?: boolean;
}

export const DETAIL_SCREENS: { [Name in keyof DetailParamList]: DetailScreenDefinition<Name> } = {
  OrderDetail: { component: OrderDetailScreen },
  OrderAddress: { component: OrderAddressScreen, isEditor: true },
  OrderNote: { component: OrderNoteScreen, isEditor: true },
  Conversation: { component: ConversationScreen },
  Customers: { component: CustomersScreen },
  CustomerDetail: { component: CustomerDetailScreen },
  CustomerOrders: { component: CustomerOrdersScreen },
  ProductEditor: { component: ProductEditorScreen, isEditor: true },
  Checks: { component: ChecksScreen },
  CheckEditor: { component: CheckEditorScreen, isEditor: true },
  SetupAssistant: { component: SetupAssistantScreen, isEditor: true },
  Documents: { component: DocumentsScreen },
  DocumentScanner: { component: DocumentScannerScreen, isEditor: true },
  NewDocument: { component: NewDocumentScreen, isEditor: true },
  DocumentEditor: { component: DocumentEditorScreen, isEditor: true },
  DocumentViewer: { component: DocumentViewerScreen, isEditor: true },
  Import: { component: ImportScreen, isEditor: true },
  CatalogueShare: { component: CatalogueShareScreen },
  DeliveryOptions: { component: DeliveryOptionsScreen },
  DeliveryOptionEditor: { component: DeliveryOptionEditorScreen, isEditor: true },
  Payments: { component: PaymentsScreen, isEditor: true },
  CardAccount: { component: CardAccountScreen, isEditor: true },
  ReceivingKey: { component: ReceivingKeyScreen, isEditor: true },
  FundedAddresses: { component: FundedAddressesScreen, isEditor: true },
  PaymentExceptions: { component: PaymentExceptionsScreen },
  ShopDetails: { component: ShopDetailsScreen, isEditor: true },
  ShopProfile: { component: ShopProfileScreen },
  ShopReplies: { component: ShopRepliesScreen, isEditor: true },
  ShopQrCode: { component: ShopQrCodeScreen },
  Invites: { component: InvitesScreen },
  InviteDetail: { component: InviteDetailScreen },
  ConnectSignal: { component: ConnectSignalScreen },
  RateLimitCaptcha: { component: RateLimitCaptchaScreen },
  UndeliveredMessages: { component: UndeliveredMessagesScreen },
  OrderAlerts: { component: OrderAlertsScreen },
  Agents: { component: AgentsScreen },
  AgentActivity: { component: AgentActivityScreen },
  ProposedImport: { component: ProposedImportScreen },
  ShopServer: { component: ShopServerScreen },
  Settings: { component: SettingsScreen },
  Backups: { component: BackupsScreen },
  Devices: { component: DevicesScreen },
  ServerAddress: { component: ServerAddressScreen },
  RestoreReview: { component: RestoreReviewScreen },
  UnmatchedPayments: { component: UnmatchedPaymentsScreen },
};
