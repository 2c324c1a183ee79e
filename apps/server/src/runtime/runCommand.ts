import { StartupError } from './errors.ts';

/** Runs the body of an entry point, and exits with the message alone on a `StartupError`. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs `shutDown` once on the first termination signal, then exits. */
export function registerShutdownHandler(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      shutdown ??= shutDown().then(() => process.exit(0));
    });
  }
}
