import { expect, test } from 'vitest';
import { getHttpsHost } from './getHttpsHost.ts';

test.each([
  'https://verify.example.com',
  'HTTPS://Verify.Example.com:8443/result?next=https://other.example',
  'https://verify.example.com#@other.example',
])('returns the host of %s', (link) => {
  expect(getHttpsHost(link)).toBe('verify.example.com');
});

test.each([
  'http://verify.example.com',
  'verify.example.com/result',
  'javascript://verify.example.com/%0Aalert(1)',
  'https://verify.example.com@other.example',
  'https://verify.example.com\\.other.example',
  'https://vérify.example.com',
  'https://verify.example.com/a b',
  'https://',
])('returns null for %s', (link) => {
  expect(getHttpsHost(link)).toBeNull();
});
