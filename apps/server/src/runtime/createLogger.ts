import { pino, type Logger } from 'pino';

/** Logs warnings and errors to stderr. Never pass it message text, names, addresses or secrets. */
export function createLogger(): Logger {
  return pino(
    { level: 'warn', base: null, timestamp: pino.stdTimeFunctions.isoTime },
    process.stderr,
  );
}
