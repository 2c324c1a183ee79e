export const ORDER_STATES = [
  'awaiting_checks',
  'confirmed',
  'awaiting_payment',
  'paid',
  'fulfilled',
  'cancelled',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** The states in which an order holds a stock reservation. */
export const UNPAID_ORDER_STATES: readonly OrderState[] = [
  'awaiting_checks',
  'confirmed',
  'awaiting_payment',
];

export const ORDER_TRANSITION_NAMES = [
  'confirm',
  'select_payment_method',
  'pay',
  'accept_late_payment',
  'fulfil',
  'cancel',
] as const;
export type OrderTransitionName = (typeof ORDER_TRANSITION_NAMES)[number];

interface OrderTransition {
  from: readonly OrderState[];
  to: OrderState;
}

export const ORDER_TRANSITIONS: Record<OrderTransitionName, OrderTransition> = {
  confirm: { from: ['awaiting_checks'], to: 'confirmed' },
  select_payment_method: { from: ['confirmed', 'awaiting_payment'], to: 'awaiting_payment' },
  // `confirmed` is a source state because a total of zero skips payment.
  pay: { from: ['confirmed', 'awaiting_payment'], to: 'paid' },
  accept_late_payment: { from: ['cancelled'], to: 'paid' },
  fulfil: { from: ['paid'], to: 'fulfilled' },
  cancel: { from: UNPAID_ORDER_STATES, to: 'cancelled' },
};

export function canApplyTransition(state: OrderState, name: OrderTransitionName): boolean {
  return ORDER_TRANSITIONS[name].from.includes(state);
}

export function isUnpaidState(state: OrderState): boolean {
  return UNPAID_ORDER_STATES.includes(state);
}
