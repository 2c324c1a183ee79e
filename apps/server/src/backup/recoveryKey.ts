import { chunk } from 'es-toolkit/array';
import { isWellFormedKey, KEY_DIGIT_COUNT } from '../db/databaseKey.ts';
import { CommandError } from '../runtime/errors.ts';

const GROUP_LENGTH = 4;

/** The recovery key is the database key, grouped for copying by hand. */
export function formatRecoveryKey(databaseKey: string): string {
  const groups = chunk([...databaseKey.toUpperCase()], GROUP_LENGTH);
  return groups.map((digits) => digits.join('')).join('-');
}

/** Returns the database key. Ignores case and separators, and reads O as 0, and I and L as 1. */
export function parseRecoveryKey(text: string): string {
  const databaseKey = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  if (databaseKey.length !== KEY_DIGIT_COUNT) {
    throw new CommandError(
      `A recovery key has ${KEY_DIGIT_COUNT} letters and digits, and this one has ${databaseKey.length}. Check it and try again.`,
    );
  }
  if (!isWellFormedKey(databaseKey)) {
    const groupNumber = Math.floor(databaseKey.search(/[^0-9a-f]/) / GROUP_LENGTH) + 1;
    throw new CommandError(
      `A recovery key has only digits and the letters A to F. Check group ${groupNumber} and try again.`,
    );
  }
  return databaseKey;
}
