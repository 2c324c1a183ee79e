import type { ServerStatus } from '@shop/core/api/status';
import { hasPaymentServiceProblem } from '../payments/hasPaymentServiceProblem.ts';
import { hasLanguageModelProblem } from './languageModelStatus.ts';
import { hasMessengerProblem } from './messengerStatus.ts';
import { hasStorageProblem } from './storageStatus.ts';

/** True when any row of the Shop server screen shows a problem. */
export function hasServerProblem(status: ServerStatus): boolean {
  return (
    hasStorageProblem(status) ||
    hasMessengerProblem(status) ||
    hasLanguageModelProblem(status) ||
    hasPaymentServiceProblem(status)
  );
}
