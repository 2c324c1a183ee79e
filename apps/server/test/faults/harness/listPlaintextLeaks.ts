import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { FAKE_LIVE_KEY } from '../../../dev/stripe/FakeStripeApi.ts';
import { ACCOUNT_1_ADDRESSES, ACCOUNT_1_KEY } from '../../payments.ts';
import { CUSTOMER_NAME, CUSTOMER_STREET, UNPARSED_TEXT } from './customers.ts';
import type { ServerProcess } from './ServerProcess.ts';

/** Searches every file that a stopped server has written for customer data and secrets. */
export function listPlaintextLeaks(
  { directory, keyFile, deviceToken }: ServerProcess,
  otherValues = [],
) {
  const databaseKey = readFileSync(keyFile, 'utf8').trim();
  const privateValues = [
    // Single words are also found in a URL or a search index.
    ...`${CUSTOMER_NAME} ${CUSTOMER_STREET} ${UNPARSED_TEXT}`.match(/\w{8,}/g),
    ...[
      FAKE_LIVE_KEY,
      ACCOUNT_1_KEY,
      ...ACCOUNT_1_ADDRESSES,
      'PRIVATE KEY',
      databaseKey,
      deviceToken,
    ],
    ...otherValues,
  ];
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile())
    .flatMap((filePath) => {
      const content = readFileSync(filePath, 'latin1').toLowerCase();
      return privateValues
        .filter((value) => content.includes(value.toLowerCase()))
        .map((value) => ({ filePath, value }));
    });
}
