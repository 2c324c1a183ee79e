import { RECIPIENT_ADDRESS as RECIPIENT, TEST_ADDRESS } from '../../../../test/walletFixtures.ts';
import { parseRecipient } from './parseRecipient.ts';

const USDC = '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913';
const BRIDGED_USDC = '0xd9aAEc86B65D86f6A7B5B1b0c42FFA531710b6CA';

test.each([
  [` ${RECIPIENT}\n`, {}],
  [RECIPIENT.toLowerCase(), {}],
  [`ethereum:${RECIPIENT}@0x2105`, {}],
  [
    `ethereum:pay-${RECIPIENT}?value=2.014e18`,
    { asset: 'ETH', amountUnits: 2_014_000_000_000_000_000n },
  ],
  [`ethereum:${USDC}/transfer?address=${RECIPIENT}`, { asset: 'USDC' }],
  [
    `ethereum:${USDC}@8453/transfer?address=${RECIPIENT}&uint256=1.25e7`,
    { asset: 'USDC', amountUnits: 12_500_000n },
  ],
])('accepts %j', (text, expected) => {
  expect(parseRecipient(text, TEST_ADDRESS)).toEqual({
    isValid: true,
    address: RECIPIENT,
    ...expected,
  });
});

test.each([
  ['a truncated address', RECIPIENT.slice(0, -1), '42 characters'],
  ['a wrong checksum', RECIPIENT.replace('aA', 'Aa'), 'checksum'],
  ['the wallet’s own address', TEST_ADDRESS, 'own address'],
  ['the zero address', `0x${'0'.repeat(40)}`, 'is lost'],
  ['a token contract', `ethereum:${USDC}@8453`, 'is lost'],
  ['another chain', `ethereum:${RECIPIENT}@1?value=1`, 'another network'],
  ['another token', `ethereum:${BRIDGED_USDC}/transfer?address=${RECIPIENT}`, 'can’t pay it'],
  ['another function', `ethereum:${USDC}/approve?address=${RECIPIENT}`, 'can’t pay it'],
  ['a fraction of a base unit', `ethereum:${RECIPIENT}?value=0.5`, 'amount'],
  ['a huge exponent', `ethereum:${RECIPIENT}?value=1e999999999`, 'amount'],
])('rejects %s', (_description, text, expected) => {
  expect(parseRecipient(text, TEST_ADDRESS).message).toContain(expected);
});
