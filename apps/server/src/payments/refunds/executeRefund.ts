import type { Refund } from '@shop/core/api/orderPayments';
import type { RefundRow } from '../../db/schema/refunds.ts';
import { DomainError, requireRecord } from '../../runtime/errors.ts';
import { logProcessorError } from '../card/cardAccounts.ts';
import type { CardContext } from '../card/CardProcessor.ts';
import { findRefundRow, serializeRefund } from './refundRows.ts';
import { submitCardRefund } from './submitCardRefund.ts';

function getRefundRow(context: CardContext, refundId: string): RefundRow {
  return requireRecord(findRefundRow(context, refundId), 'Refund', refundId);
}

/** Makes the first attempt at a stored refund. The card worker retries one that stays pending. */
export async function executeRefund(context: CardContext, refundId: string): Promise<Refund> {
  await submitCardRefund(context, getRefundRow(context, refundId)).catch((error) =>
    logProcessorError(context, error),
  );
  const refund = getRefundRow(context, refundId);
  if (refund.state === 'failed') {
    throw new DomainError('refund_rejected', `Card processor refused: refundId=${refundId}`);
  }
  return serializeRefund(context, refund);
}
