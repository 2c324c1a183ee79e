import {
  orderSummaryViewSchema,
  orderViewSchema,
  proposalViewSchema,
  totalsViewSchema,
} from '@shop/core/api/agentViews';
import { APPROVAL_STATES } from '@shop/core/api/approvals';
import { PAYMENT_METHODS } from '@shop/core/api/payments';
import { formatMoney } from '@shop/core/money/formatMoney';
import { ORDER_STATES } from '@shop/core/orders/transitions';
import { z } from 'zod';
import { formatRecord, formatTable } from '../terminalText.ts';
import { defineGet, defineList } from './operationFactories.ts';

const ORDER = { noun: 'order', path: '/orders', viewSchema: orderViewSchema };
const TOTALS = { noun: 'totals', path: '/home', viewSchema: totalsViewSchema, isSingleton: true };
const PROPOSAL = { noun: 'proposal', path: '/approvals', viewSchema: proposalViewSchema };

const PAGE_SHAPE = {
  cursor: z.string().optional().describe('The nextCursor of the previous page.'),
  limit: z.int().min(1).max(200).optional().describe('The page size; 50 by default.'),
};

function formatOrder({ lines, ...order }: z.output<typeof orderViewSchema>): string {
  const rows = lines.map((line) => ({
    QTY: line.qty,
    'UNIT PRICE': formatMoney(line.unitPriceMinor, order.currency),
    PRODUCT: line.nameSnapshot,
  }));
  return `${formatRecord(order)}\n\n${formatTable(rows)}`;
}

function formatTotals({ totals }: z.output<typeof totalsViewSchema>): string {
  const periods = { Today: totals.today, '7 days': totals.last7Days, '30 days': totals.last30Days };
  return formatTable(
    Object.entries(periods).map(([name, period]) => ({
      PERIOD: name,
      PAID: formatMoney(period.totalMinor, totals.currency),
      'PERIOD BEFORE': formatMoney(period.previousTotalMinor, totals.currency),
    })),
  );
}

export const orderOperations = [
  defineList(
    { ...ORDER, viewSchema: orderSummaryViewSchema },
    'List orders, newest first. Customers’ names appear only if the owner shares delivery details.',
    (order) => ({
      ID: order.id,
      NUMBER: order.number,
      STATE: order.state,
      TOTAL: formatMoney(order.totalMinor, order.currency),
      CREATED: order.createdAt,
      CUSTOMER: order.customerName,
    }),
    {
      query: z
        .string()
        .optional()
        .describe('The start of an order number, or a name if the owner shares delivery details.'),
      state: z.enum(ORDER_STATES).optional(),
      paymentMethod: z.enum(PAYMENT_METHODS).optional(),
      ...PAGE_SHAPE,
    },
  ),
  defineGet(
    ORDER,
    'Show an order with its lines. The name, address and tracking text appear only if the owner shares delivery details.',
    formatOrder,
  ),
];

export const totalsOperations = [
  defineGet(TOTALS, 'Show the paid totals of today and of the last 7 and 30 days.', formatTotals),
];

export const proposalOperations = [
  defineList(
    PROPOSAL,
    'List the proposals made with this token, newest first.',
    (proposal) => ({
      ID: proposal.id,
      STATE: proposal.state,
      CHANGE: `${proposal.action} ${proposal.subject}`,
      CREATED: proposal.createdAt,
      FIELDS: proposal.changedFields.join(','),
      REASON: proposal.reason ?? proposal.obsoleteCause,
    }),
    { state: z.enum(APPROVAL_STATES).optional(), ...PAGE_SHAPE },
  ),
  defineGet(
    PROPOSAL,
    'Show whether the owner has approved or declined a proposal, and why. Its id is the approvalId of the edit.',
  ),
];
