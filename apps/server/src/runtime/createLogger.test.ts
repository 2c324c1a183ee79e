import { Writable } from 'node:stream';
import { DrizzleQueryError } from 'drizzle-orm';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { createLogger } from './createLogger.ts';

function formatLogLine(fields: object) {
  let output = '';
  const destination = new Writable({ write: (chunk) => (output += chunk) });
  createLogger(destination).error(fields, 'Operation failed');
  return output;
}

test.each([
  ['a query’s parameters', { err: new DrizzleQueryError('insert', ['Marta'], new Error('full')) }],
  ['an error’s URL', { err: new ResponseSerializationError('GET', '/orders?search=Marta', {}) }],
  ['a cause’s message', { err: new Error('Failed', { cause: new SyntaxError('"Marta"') }) }],
  ['a message that resembles a stack frame', { err: new Error('Text\n    at Marta:1:2') }],
  ['a thrown string', { err: 'Marta' }],
  ['a request’s URL', { req: { url: '/orders?search=Marta' } }],
])('omits %s', (_description, fields) => {
  expect(formatLogLine(fields)).not.toContain('Marta');
});

test('logs the type, code and origin of an error', () => {
  const error = Object.assign(new RangeError('Too large'), { code: 'EFBIG' });

  const { err } = JSON.parse(formatLogLine({ err: error }));

  expect(err).toMatchObject({ type: 'RangeError', code: 'EFBIG' });
  expect(err.stackFrames[0]).toContain('createLogger.test.ts');
});
