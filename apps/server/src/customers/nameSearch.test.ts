import { splitWords } from '@shop/core/text/normalizeText';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { updateCustomer, upsertCustomer } from './customers.ts';
import { findCustomerIds } from './nameSearch.ts';

function searchCustomers(context, query) {
  return findCustomerIds(context, splitWords(query), 10);
}

test.each([
  ['Astrid Lindberg', 'berg'],
  ['Astrid Lindberg', 'li astrid'],
  ['Astrid Lindberg', 'li'],
  ['Near Andor', 'NEAR AND'],
  ['Ольга Смирнова', 'СМИРН'],
  ['山田太郎', '田太郎'],
  ['山田太郎', '太郎'],
  ['𠮷田', '𠮷田'],
])('finds %s by %s', async (name, query) => {
  const { context } = await createTestServer();
  const { id } = upsertCustomer(context, 'sender', name);
  upsertCustomer(context, 'other-sender', 'Astrid Okafor');

  expect(searchCustomers(context, query)).toEqual([id]);
});

test('finds a renamed customer once by the earlier and the new name', async () => {
  const { context } = await createTestServer();
  upsertCustomer(context, 'sender', 'Astrid Lindberg');

  const { id } = upsertCustomer(context, 'sender', 'Astrid Okafor');

  expect(searchCustomers(context, 'lindberg okafor')).toEqual([id]);
});

test('keeps no trigram of a removed name in the index', async () => {
  const { context } = await createTestServer();
  const { id } = upsertCustomer(context, 'sender', 'Zqx');
  const countBlocks = () =>
    context.database.$client
      .prepare('select count(*) from customer_names_data where instr(block, ?)')
      .pluck()
      .get(Buffer.from('zqx'));
  expect(countBlocks()).toBe(1);

  updateCustomer(context, id, { searchText: '' });

  expect(countBlocks()).toBe(0);
});
