import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { DrizzleQueryError } from 'drizzle-orm';
import { attempt } from 'es-toolkit/util';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory.ts';
import { createTestLogger } from '../../test/createTestLogger.ts';
import { LAUNCHER_PATH } from '../../test/entryProcesses.ts';
import { ServiceError } from './errors.ts';

const [SYSTEM_ERROR] = attempt(() => readFileSync(path.join(import.meta.dirname, 'Marta')));
const [VALIDATION_ERROR] = attempt(() => z.object({ stock: z.int() }).parse({ stock: 'Marta' }));
const [CONSTRAINT_ERROR] = attempt(() =>
  new Sqlite(':memory:').exec(
    "create table customers (name unique); insert into customers values ('Marta'), ('Marta')",
  ),
);

function formatLogLine(fields: object) {
  const { logger, logLines } = createTestLogger();
  logger.error(fields, 'Operation failed');
  return logLines[0];
}

test.each([
  ['a query’s parameters', { err: new DrizzleQueryError('insert', ['Marta'], new Error('full')) }],
  ['an error’s URL', { err: new ResponseSerializationError('GET', '/orders?search=Marta', {}) }],
  ['a cause’s message', { err: new Error('Failed', { cause: new SyntaxError('"Marta"') }) }],
  ['a message that resembles a stack frame', { err: new Error('Text\n    at Marta:1:2') }],
  ['a file path', { err: SYSTEM_ERROR }],
  ['an invalid value', { err: VALIDATION_ERROR }],
  ['a duplicate value', { err: CONSTRAINT_ERROR }],
  ['a thrown string', { err: 'Marta' }],
  ['a request’s URL', { req: { url: '/orders?search=Marta' } }],
])('omits %s', (_description, fields) => {
  expect(formatLogLine(fields)).not.toContain('Marta');
});

test.each([
  ['the code and syscall of a system error', SYSTEM_ERROR, { code: 'ENOENT', syscall: 'open' }],
  ['status', Object.assign(new Error(), { status: 429 }), { status: 429 }],
  ['statusCode', Object.assign(new Error(), { statusCode: 503 }), { statusCode: 503 }],
  ['the message of a ServiceError', new ServiceError('status=503'), { message: 'status=503' }],
  ['the path of a validation issue', VALIDATION_ERROR, { issues: ['stock: invalid_type'] }],
  [
    'the column of a failed constraint',
    CONSTRAINT_ERROR,
    { message: 'UNIQUE constraint failed: customers.name' },
  ],
  [
    'the types in the cause chain',
    new DrizzleQueryError('insert', [], new TypeError('', { cause: new RangeError() })),
    { type: 'DrizzleQueryError', cause: { type: 'TypeError', cause: { type: 'RangeError' } } },
  ],
  [
    'the members of an AggregateError',
    new AggregateError([SYSTEM_ERROR]),
    { errors: [{ code: 'ENOENT' }] },
  ],
])('logs %s', (_description, error, expectedFields) => {
  expect(JSON.parse(formatLogLine({ err: error })).err).toMatchObject(expectedFields);
});

test('logs the stack frames', () => {
  const { err } = JSON.parse(formatLogLine({ err: new Error() }));

  expect(err.stackFrames[0]).toContain('createLogger.test.ts');
});

test('omits the error’s message from the report of a crash', () => {
  const entryPath = path.join(createTemporaryDirectory(), 'main.ts');
  const modulePath = JSON.stringify(path.join(import.meta.dirname, 'createLogger.ts'));
  writeFileSync(
    entryPath,
    `import { createLogger, registerCrashHandler } from ${modulePath};
     registerCrashHandler(createLogger());
     Promise.reject(new RangeError('Marta'));`,
  );

  const { status, stderr } = spawnSync(process.execPath, [LAUNCHER_PATH, entryPath]);

  expect(status).toBe(1);
  expect(String(stderr)).toContain('"type":"RangeError"');
  expect(String(stderr)).not.toContain('Marta');
});
