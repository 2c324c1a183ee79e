import type { PaymentSettings, UpdatePaymentSettingsInput } from '@shop/core/api/payments';
import type { HttpClient } from '../HttpClient.ts';

export interface PaymentsResource {
  getPaymentSettings(): Promise<PaymentSettings>;
  updatePaymentSettings(input: UpdatePaymentSettingsInput): Promise<PaymentSettings>;
}

export function createPaymentsResource(http: HttpClient): PaymentsResource {
  return {
    getPaymentSettings: () => http.get('/payments'),
    updatePaymentSettings: (input) => http.post('/payments', input),
  };
}
