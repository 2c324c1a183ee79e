import { eq } from 'drizzle-orm';
import { runInTransaction } from '../db/Database.ts';
import { approvals } from '../db/schema/approvals.ts';
import { checkPasses } from '../db/schema/checks.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { deleteOrderQuestion } from './checkQuestions.ts';
import { listOrdersAwaitingChecks } from './orderChecks.ts';

/** Deletes the customer's passes, their submissions in every state, and any partial answer. */
export function eraseCustomerCheckData(context: ShopContext, customerId: string): void {
  const { database } = context;
  runInTransaction(database, () => {
    database.delete(checkPasses).where(eq(checkPasses.customerId, customerId)).run();
    database.delete(approvals).where(eq(approvals.customerId, customerId)).run();
    for (const order of listOrdersAwaitingChecks(context, customerId)) {
      deleteOrderQuestion(context, order.id);
    }
  });
}
