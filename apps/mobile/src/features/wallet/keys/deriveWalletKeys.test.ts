import {
  FIRST_INVOICE_ADDRESS,
  TEST_ADDRESS,
  TEST_PHRASE,
  TEST_RECEIVING_KEY,
} from '../../../../test/walletFixtures.ts';
import { deriveWalletKeys } from './deriveWalletKeys.ts';

test.each([
  [12, TEST_PHRASE, TEST_ADDRESS],
  [24, `${'abandon '.repeat(23)}art`, '0xF278cF59F82eDcf871d630F28EcC8056f25C1cdb'],
])('derives the spending address of a %i-word phrase', async (_wordCount, phrase, expected) => {
  expect((await deriveWalletKeys(phrase)).spendingAccount.address).toBe(expected);
});

test("derives the receiving key and invoice accounts under m/44'/60'/1'", async () => {
  const keys = await deriveWalletKeys(TEST_PHRASE);

  expect(keys.receivingKey).toBe(TEST_RECEIVING_KEY);
  expect(keys.deriveInvoiceAccount(0).address).toBe(FIRST_INVOICE_ADDRESS);
});
