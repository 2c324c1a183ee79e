import type { Writable } from 'node:stream';
import { pino, type Logger } from 'pino';
import { serializeError } from './serializeError.ts';

/**
 * Logs warnings and errors. Never pass it message text, names, addresses or secrets. Any error can
 * be passed as `err`, together with a log message: without one, pino would log the error's own.
 */
export function createLogger(destination: Writable = process.stderr): Logger {
  // A log on a full disk must not end the server, and there is nowhere to report that failure.
  destination.on('error', () => undefined);
  return pino(
    {
      level: 'warn',
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // Fastify adds `req` to its own entries, and the query in its URL can hold a name.
      serializers: { err: serializeError, req: () => undefined },
    },
    destination,
  );
}

/** Replaces Node's crash report, which prints the error's message and all its properties. */
export function registerCrashHandler(logger: Logger): void {
  process.on('uncaughtException', (error, origin) => {
    logger.fatal({ err: error, origin }, 'Server crashed');
    process.exit(1);
  });
}
