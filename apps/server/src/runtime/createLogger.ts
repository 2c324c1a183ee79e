import type { Writable } from 'node:stream';
import { pino, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  stackFrames?: string[];
  cause?: LoggedError;
}

// A message can span lines, so a frame is recognized by its position in a source file.
const STACK_FRAME_PATTERN = /(?<=^ {4}at ).*:\d+:\d+\)?$/gm;

/** Omits the message and the other properties, in which libraries quote parameters and URLs. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs warnings and errors. Never pass it message text, names, addresses or secrets. */
export function createLogger(destination: Writable = process.stderr): Logger {
  // A log on a full disk must not end the server, and there is nowhere to report that failure.
  destination.on('error', () => undefined);
  return pino(
    {
      level: 'warn',
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      // Fastify adds `req` to its own entries, and the query in its URL can hold a name.
      serializers: { err: serializeError, req: () => undefined },
    },
    destination,
  );
}
