import type { ServerStatus } from '@shop/core/api/status';

export function hasPaymentServiceProblem({ payments: { card, chains } }: ServerStatus): boolean {
  const hasCardProblem = card !== null && card.state !== 'connected';
  return hasCardProblem || chains.some(({ state }) => state === 'unreachable');
}
