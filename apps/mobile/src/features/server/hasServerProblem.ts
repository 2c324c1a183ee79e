import type { ServerStatus } from '@shop/core/api/status';
import { hasPaymentServiceProblem } from '../payments/hasPaymentServiceProblem.ts';
import { hasLanguageModelProblem } from './languageModelStatus.ts';
import { hasMessengerProblem } from './messengerStatus.ts';
import { hasStorageProblem } from './storageStatus.ts';

/** One predicate for each service on the Shop server screen. */
const PROBLEM_PREDICATES: ((status: ServerStatus) => boolean)[] = [
  hasMessengerProblem,
  hasLanguageModelProblem,
  hasPaymentServiceProblem,
  hasStorageProblem,
];

export function hasServerProblem(status: ServerStatus): boolean {
  return PROBLEM_PREDICATES.some((hasProblem) => hasProblem(status));
}
