import type { Approval, LicenceSubmission } from '@shop/core/api/approvals';
import { eq } from 'drizzle-orm';
import { createLicenceLookup } from '../checks/createLicenceLookup.ts';
import { isRegisterNumber, type LicenceRegisterContext } from '../checks/LicenceRegister.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { approvals, type ApprovalRow } from '../db/schema/approvals.ts';
import { DomainError } from '../runtime/errors.ts';
import type { Worker } from '../runtime/startPollingWorker.ts';
import { startQueueWorker } from '../runtime/startQueueWorker.ts';
import { getApproval } from './approvalQueries.ts';

const getPendingLookupsQuery = cachePreparedQuery((database) =>
  database
    .select({ id: approvals.id })
    .from(approvals)
    .where(eq(approvals.lookupState, 'pending'))
    .prepare(),
);

async function fetchLookup(
  { licenceRegister, logger }: LicenceRegisterContext,
  { name, number }: LicenceSubmission,
): Promise<Pick<ApprovalRow, 'lookupState' | 'lookup'>> {
  try {
    const record = await licenceRegister.fetchRecord(number);
    return { lookupState: 'complete', lookup: createLicenceLookup(record, name) };
  } catch (error) {
    logger.warn({ err: error }, 'Licence lookup failed');
    return { lookupState: 'unavailable', lookup: null };
  }
}

/** Stores what the register says about a submitted licence. It never changes the approval's state. */
export async function runLicenceLookup(
  context: LicenceRegisterContext,
  approvalId: string,
): Promise<Approval> {
  const { payload } = getApproval(context, approvalId);
  if (payload.type !== 'licence' || !isRegisterNumber(payload.number)) {
    throw new DomainError(
      'validation_failed',
      `Approval has no 10-digit licence number: approvalId=${approvalId}`,
    );
  }
  const result = await fetchLookup(context, payload);
  context.database.update(approvals).set(result).where(eq(approvals.id, approvalId)).run();
  return getApproval(context, approvalId);
}

/** Looks up each new submission once, in the background, so that a slow register delays no chat. */
export function startLicenceLookupWorker(context: LicenceRegisterContext): Worker {
  return startQueueWorker({
    name: 'licence-lookup',
    logger: context.logger,
    intervalMs: 500,
    listQueueKeys: () =>
      getPendingLookupsQuery(context.database)
        .all()
        .map(({ id }) => id),
    async processNextItem(approvalId) {
      await runLicenceLookup(context, approvalId);
      return false;
    },
  });
}
