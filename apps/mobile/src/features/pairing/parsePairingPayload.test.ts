import { parsePairingPayload } from './parsePairingPayload.ts';

const PAYLOAD = { host: 'shop.local', port: 8443, certFingerprint: 'ab'.repeat(32), code: 'abc' };
const PAYLOAD_JSON = JSON.stringify(PAYLOAD);

test.each([
  ['surrounding text', `Or paste this: ${PAYLOAD_JSON} (10 minutes)`],
  ['line breaks', PAYLOAD_JSON.replace(/.{40}/g, '$&\n')],
  ['curly quotes', PAYLOAD_JSON.replaceAll('"', '”')],
])('parses a payload with %s', (_description, text) => {
  expect(parsePairingPayload(text)).toEqual(PAYLOAD);
});

test.each(['', 'hello', '{not json}', '{"host":"shop.local"}'])('returns null for %j', (text) => {
  expect(parsePairingPayload(text)).toBeNull();
});
