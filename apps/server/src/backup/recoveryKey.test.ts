import { expect, test } from 'vitest';
import { formatRecoveryKey, parseRecoveryKey } from './recoveryKey.ts';

const DATABASE_KEY = '0123456789abcdef'.repeat(4);
const RECOVERY_KEY = formatRecoveryKey(DATABASE_KEY);

test.each([
  ['as printed', RECOVERY_KEY],
  ['as in the key file', `${DATABASE_KEY}\n`],
  ['with spaces', ` ${RECOVERY_KEY.replaceAll('-', ' ')} `],
  ['on several lines', RECOVERY_KEY.replaceAll('-', '\r\n')],
  ['with en dashes', RECOVERY_KEY.replaceAll('-', '–')],
  ['with O for 0', RECOVERY_KEY.replaceAll('0', 'O')],
  ['with I and l for 1', RECOVERY_KEY.replace('1', 'I').replaceAll('1', 'l')],
])('parses a key %s', (_spelling, text) => {
  expect(parseRecoveryKey(text)).toBe(DATABASE_KEY);
});

test('reports the length of an incomplete key', () => {
  expect(() => parseRecoveryKey(RECOVERY_KEY.slice(1))).toThrow('this one has 63');
});

test('reports the group of an invalid character', () => {
  expect(() => parseRecoveryKey(RECOVERY_KEY.replace('9', 'G'))).toThrow('Check group 3');
});
