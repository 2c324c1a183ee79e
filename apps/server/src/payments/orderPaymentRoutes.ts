import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import {
  acceptExceptionSchema,
  orderPaymentsSchema,
  paymentExceptionSchema,
  recordManualPaymentSchema,
  refundExceptionSchema,
  refundOrderSchema,
  refundSchema,
} from '@shop/core/api/orderPayments';
import type { HttpApp } from '../runtime/HttpApp.ts';
import type { CardContext } from './card/CardProcessor.ts';
import { getOrderPayments } from './getOrderPayments.ts';
import { acceptPaymentException } from './ledger/acceptPaymentException.ts';
import { listOpenExceptions } from './ledger/paymentExceptions.ts';
import { withdrawPaymentException } from './ledger/withdrawPaymentException.ts';
import { recordManualPayment } from './recordManualPayment.ts';
import { createExceptionRefund, createOrderRefund } from './refunds/createRefund.ts';
import { executeRefund } from './refunds/executeRefund.ts';

export function registerOrderPaymentRoutes(app: HttpApp, context: CardContext): void {
  const params = idParamsSchema;
  const paymentsResponse = { 200: orderPaymentsSchema };
  const refundResponse = { 200: refundSchema };

  app.get('/orders/:id/payments', { schema: { params, response: paymentsResponse } }, (request) =>
    getOrderPayments(context, request.params.id),
  );

  app.post(
    '/orders/:id/payments',
    { schema: { params, body: recordManualPaymentSchema, response: paymentsResponse } },
    (request) => {
      recordManualPayment(context, request.params.id, request.body);
      return getOrderPayments(context, request.params.id);
    },
  );

  app.post(
    '/orders/:id/refunds',
    { schema: { params, body: refundOrderSchema, response: refundResponse } },
    (request) =>
      executeRefund(context, createOrderRefund(context, request.params.id, request.body)),
  );

  app.get(
    '/payment-exceptions',
    { schema: { response: { 200: createPageSchema(paymentExceptionSchema) } } },
    () => ({ items: listOpenExceptions(context), nextCursor: null }),
  );

  app.post(
    '/payment-exceptions/:id/accept',
    { schema: { params, body: acceptExceptionSchema.nullish(), response: paymentsResponse } },
    (request) => {
      const orderId = acceptPaymentException(context, request.params.id, request.body ?? {});
      return getOrderPayments(context, orderId);
    },
  );

  app.post(
    '/payment-exceptions/:id/withdraw',
    { schema: { params, response: paymentsResponse } },
    (request) => getOrderPayments(context, withdrawPaymentException(context, request.params.id)),
  );

  app.post(
    '/payment-exceptions/:id/refund',
    { schema: { params, body: refundExceptionSchema.nullish(), response: refundResponse } },
    (request) =>
      executeRefund(context, createExceptionRefund(context, request.params.id, request.body ?? {})),
  );
}
