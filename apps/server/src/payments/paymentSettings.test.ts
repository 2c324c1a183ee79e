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
