import { Writable } from 'node:stream';
import { createLogger } from '../src/runtime/createLogger.ts';

/** Returns the production logger, and the lines that it has written. */
export function createTestLogger() {
  const logLines: string[] = [];
  const destination = new Writable({
    write(chunk, _encoding, done) {
      logLines.push(String(chunk));
      done();
    },
  });
  return { logger: createLogger(destination), logLines };
}
