import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';

test('rejects manualEnabled without manualText', async () => {
  const { client } = await createTestServer();

  await expect(
    client.updatePaymentSettings({ version: 1, manualEnabled: true }),
  ).rejects.toMatchObject({
    fieldErrors: { manualText: 'Add instructions, so customers know how to pay you.' },
  });
  expect((await client.getPaymentSettings()).manualEnabled).toBe(false);
});

test.each([
  ['cardEnabled', 'Connect your Stripe account first.'],
  ['cryptoEnabled', 'Add a receiving key first.'],
])('rejects %s without its key', async (fieldName, expectedText) => {
  const { client } = await createTestServer();

  await expect(
    client.updatePaymentSettings({ version: 1, [fieldName]: true }),
  ).rejects.toMatchObject({
    fieldErrors: { [fieldName]: expectedText },
  });
});
