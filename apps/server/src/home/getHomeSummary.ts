import type { HomeSummary, PendingActionCounts } from '@shop/core/api/home';
import { countPendingApprovals } from '../approvals/approvalQueries.ts';
import { countFailedBackups, getBackupState } from '../backup/backupState.ts';
import { countUnmatchedPayments } from '../backup/restore/unmatchedPayments.ts';
import { isPausedAfterRestore } from '../db/isPausedAfterRestore.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { countConversationsToReview } from '../inbox/conversationsToReview.ts';
import { getPaidTotals } from '../orders/getPaidTotals.ts';
import { listOrders } from '../orders/listOrders.ts';
import {
  countManualPaymentsDue,
  countOpenOrders,
  countOrdersToFulfil,
} from '../orders/orderCounts.ts';
import { countOpenExceptions } from '../payments/ledger/paymentExceptions.ts';
import { getShopReadiness } from '../shop/getShopReadiness.ts';

const RECENT_ORDER_COUNT = 10;

export function getPendingActionCounts(context: ShopContext): PendingActionCounts {
  return {
    customerApprovals: countPendingApprovals(context, 'customer_check'),
    agentChanges: countPendingApprovals(context, 'agent_change'),
    ordersToFulfil: countOrdersToFulfil(context),
    manualPaymentsDue: countManualPaymentsDue(context),
    paymentExceptions: countOpenExceptions(context),
    conversationsToReview: countConversationsToReview(context),
    failedBackups: countFailedBackups(context),
    unmatchedPayments: countUnmatchedPayments(context),
  };
}

export function getHomeSummary(context: ShopContext): HomeSummary {
  return {
    totals: getPaidTotals(context),
    pendingActionCounts: getPendingActionCounts(context),
    openOrderCounts: countOpenOrders(context),
    recentOrders: listOrders(context, { limit: RECENT_ORDER_COUNT }).items,
    readiness: getShopReadiness(context),
    isRecoveryKeyStored: getBackupState(context).isRecoveryKeyStored,
    isPausedAfterRestore: isPausedAfterRestore(context),
  };
}
