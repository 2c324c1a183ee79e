import { expect, test } from 'vitest';
import { getLocalHostName } from './getLocalHostName.ts';

test.each([
  ['Studio-PC', 'studio-pc.local'],
  ['studio.local', 'studio.local'],
  ['studio.home.arpa', 'studio.local'],
  ['not a host name', undefined],
])('maps computerName %s to %s', (computerName, expected) => {
  expect(getLocalHostName('0.0.0.0', computerName)).toBe(expected);
});

test.each(['127.0.0.1', 'localhost', '::1'])('returns no name for bindHost %s', (bindHost) => {
  expect(getLocalHostName(bindHost, 'studio')).toBeUndefined();
});
