import { expect, test } from 'vitest';
import { getAdvertisedHost } from './getAdvertisedHost.ts';

const interfaces = {
  lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
  docker0: [{ family: 'IPv4', internal: false, address: '198.51.100.1' }],
  en0: [{ family: 'IPv4', internal: false, address: '192.0.2.20' }],
};

test('prefers a physical interface for a wildcard bind address', () => {
  expect(getAdvertisedHost('0.0.0.0', interfaces)).toBe('192.0.2.20');
});

test('returns a specific bind address unchanged', () => {
  expect(getAdvertisedHost('127.0.0.1', interfaces)).toBe('127.0.0.1');
});
