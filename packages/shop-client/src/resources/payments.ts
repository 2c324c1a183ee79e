import type { Page } from '@shop/core/api/common';
import type {
  FundedAddress,
  FundedAddressListInput,
  ReceivingKey,
  ReceivingKeyInput,
  RegisterSweepInput,
} from '@shop/core/api/cryptoPayments';
import type {
  AcceptExceptionInput,
  OrderPayments,
  PaymentException,
  RecordManualPaymentInput,
  Refund,
  RefundExceptionInput,
  RefundOrderInput,
} from '@shop/core/api/orderPayments';
import type {
  ConnectCardInput,
  PaymentSettings,
  UpdatePaymentSettingsInput,
  WebhookSecretInput,
} from '@shop/core/api/payments';
import type { HttpClient } from '../HttpClient.ts';

// These requests wait for several calls from the server to the card processor.
const CARD_PROCESSOR_TIMEOUT_MS = 45_000;

export interface PaymentsResource {
  getPaymentSettings(): Promise<PaymentSettings>;
  updatePaymentSettings(input: UpdatePaymentSettingsInput): Promise<PaymentSettings>;
  connectCard(input: ConnectCardInput): Promise<PaymentSettings>;
  testCardConnection(): Promise<PaymentSettings>;
  disconnectCard(): Promise<PaymentSettings>;
  setWebhookSecret(input: WebhookSecretInput): Promise<PaymentSettings>;
  previewReceivingKey(input: ReceivingKeyInput): Promise<ReceivingKey>;
  setReceivingKey(input: ReceivingKeyInput): Promise<PaymentSettings>;
  listFundedAddresses(query?: FundedAddressListInput): Promise<Page<FundedAddress>>;
  /** Call it before the sweep transaction is sent. */
  registerSweep(input: RegisterSweepInput): Promise<void>;
  getOrderPayments(orderId: string): Promise<OrderPayments>;
  recordManualPayment(orderId: string, input: RecordManualPaymentInput): Promise<OrderPayments>;
  refundOrder(orderId: string, input: RefundOrderInput): Promise<Refund>;
  listOpenPaymentExceptions(): Promise<Page<PaymentException>>;
  acceptPaymentException(id: string, input?: AcceptExceptionInput): Promise<OrderPayments>;
  refundPaymentException(id: string, input?: RefundExceptionInput): Promise<Refund>;
  withdrawPaymentException(id: string): Promise<OrderPayments>;
}

export function createPaymentsResource(http: HttpClient): PaymentsResource {
  return {
    getPaymentSettings: () => http.get('/payments'),
    updatePaymentSettings: (input) => http.post('/payments', input),
    connectCard: (input) => http.post('/payments/card', input, CARD_PROCESSOR_TIMEOUT_MS),
    testCardConnection: () => http.post('/payments/card/test', {}, CARD_PROCESSOR_TIMEOUT_MS),
    disconnectCard: () => http.delete('/payments/card'),
    setWebhookSecret: (input) => http.post('/payments/card/webhook-secret', input),
    previewReceivingKey: (input) => http.post('/payments/receiving-key/preview', input),
    setReceivingKey: (input) => http.post('/payments/receiving-key', input),
    listFundedAddresses: (query) => http.get('/payments/funded-addresses', query),
    registerSweep: (input) => http.post('/payments/sweeps', input),
    getOrderPayments: (orderId) => http.get(`/orders/${orderId}/payments`),
    recordManualPayment: (orderId, input) => http.post(`/orders/${orderId}/payments`, input),
    refundOrder: (orderId, input) =>
      http.post(`/orders/${orderId}/refunds`, input, CARD_PROCESSOR_TIMEOUT_MS),
    listOpenPaymentExceptions: () => http.get('/payment-exceptions'),
    acceptPaymentException: (id, input) => http.post(`/payment-exceptions/${id}/accept`, input),
    refundPaymentException: (id, input) =>
      http.post(`/payment-exceptions/${id}/refund`, input, CARD_PROCESSOR_TIMEOUT_MS),
    withdrawPaymentException: (id) => http.post(`/payment-exceptions/${id}/withdraw`),
  };
}
