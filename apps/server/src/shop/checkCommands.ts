import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type {
  Check,
  CheckPass,
  CheckWording,
  CreateCheckInput,
  UpdateCheckInput,
} from '@shop/core/api/checks';
import { eq } from 'drizzle-orm';
import { productsOfCheck } from '../catalogue/productLinks.ts';
import { markApprovalsObsolete } from '../checks/checkApprovals.ts';
import { invalidateCheckPasses, markPassRevoked } from '../checks/checkPasses.ts';
import { findCheckRow, getCheck, getCheckRow } from '../checks/checkQueries.ts';
import { deleteCheckQuestions } from '../checks/checkQuestions.ts';
import { runInTransaction } from '../db/Database.ts';
import { checks } from '../db/schema/checks.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { assertCurrentVersion, DomainError } from '../runtime/errors.ts';
import { advanceChecks } from './advanceChecks.ts';

function createWording({
  type,
  message,
  providerUrl,
}: Pick<CreateCheckInput, keyof CheckWording>): CheckWording {
  if (type !== 'id_link') return { type, message, providerUrl: null };
  if (!providerUrl) {
    throw new DomainError('validation_failed', 'providerUrl is required: type=id_link', {
      providerUrl: 'Add your provider’s link.',
    });
  }
  return { type, message, providerUrl };
}

function invalidateAnswers(context: ShopContext, checkId: string): void {
  invalidateCheckPasses(context, checkId);
  markApprovalsObsolete(context, checkId);
  deleteCheckQuestions(context, checkId);
}

export function createCheck(context: ShopContext, input: CreateCheckInput): Check {
  const { id = randomUUID(), productIds = [], enabled } = input;
  const scope = input.scope ?? (productIds.length > 0 ? 'products' : 'shop');
  return runInTransaction(context.database, () => {
    if (findCheckRow(context, id)) return getCheck(context, id);
    context.database
      .insert(checks)
      .values({ ...createWording(input), id, scope, enabled })
      .run();
    productsOfCheck.replaceLinkedIds(context, id, productIds);
    advanceChecks(context);
    return getCheck(context, id);
  });
}

export function updateCheck(
  context: ShopContext,
  checkId: string,
  { version, productIds, ...changes }: UpdateCheckInput,
): Check {
  return runInTransaction(context.database, () => {
    const check = getCheckRow(context, checkId);
    assertCurrentVersion('check', check.version, version);

    const wording = createWording({ ...check, ...changes });
    if (!isDeepStrictEqual(wording, createWording(check))) invalidateAnswers(context, checkId);
    context.database
      .update(checks)
      .set({ ...changes, ...wording, version: version + 1 })
      .where(eq(checks.id, checkId))
      .run();
    if (productIds) productsOfCheck.replaceLinkedIds(context, checkId, productIds);
    advanceChecks(context);
    return getCheck(context, checkId);
  });
}

export function deleteCheck(context: ShopContext, checkId: string): void {
  runInTransaction(context.database, () => {
    const check = getCheckRow(context, checkId);
    invalidateAnswers(context, check.id);
    context.database.delete(checks).where(eq(checks.id, check.id)).run();
    advanceChecks(context);
  });
}

export function revokeCheckPass(context: ShopContext, passId: string): CheckPass {
  return runInTransaction(context.database, () => {
    const pass = markPassRevoked(context, passId);
    advanceChecks(context, pass.customerId);
    return pass;
  });
}
