import { classifyStorageError, type StorageFault } from './classifyStorageError.ts';
import { CommandError } from './errors.ts';

const ADVICE_BY_STORAGE_FAULT: Record<StorageFault, string> = {
  unwritable:
    'The shop’s data can’t be saved, because the disk is full, read-only or failing. Free some space, then try again.',
  damaged:
    'The shop database is damaged. Run "npm run admin -- restore BACKUP_FILE --replace" with your latest backup.',
};

function findAdvice(error: unknown): string | null {
  if (error instanceof CommandError) return error.message;
  const storageFault = classifyStorageError(error);
  if (storageFault) return ADVICE_BY_STORAGE_FAULT[storageFault];
  if (!(error instanceof Error && 'syscall' in error)) return null;
  return `The operating system reported "${error.message}". Check the permissions, and the SHOP_ variable that names this path or address.`;
}

/** Runs the body of an entry point. A failure that the owner can remedy prints no stack trace. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const advice = findAdvice(error);
    if (advice === null) throw error;
    console.error(advice);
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
