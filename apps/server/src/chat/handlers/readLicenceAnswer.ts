import { splitWords } from '@shop/core/text/normalizeText';
import { intersection } from 'es-toolkit/array';
import { isRegisterNumber } from '../../checks/LicenceRegister.ts';
import {
  countDigits,
  parseLicenceDetails,
  type LicenceDetails,
} from '../../checks/parseLicenceDetails.ts';
import type { ChatTurn } from '../ChatTurn.ts';
import { parseTurnText } from '../parseTurnText.ts';

// Fewer digits may be a quantity or a pack size.
const MIN_DISTINCTIVE_DIGIT_COUNT = 4;
const MAX_NAME_WORD_COUNT = 6;
const CAPITALISED_NAME_PATTERN = /^\P{Ll}.* \P{Ll}\S*$/u;

/** Tells `Rose Miller` and `dana reyes` from `Rose Water` and `one moment`, by the chat's vocabulary. */
function isPersonName(turn: ChatTurn, text: string): boolean {
  const words = splitWords(text);
  if (words.length < 2 || words.length > MAX_NAME_WORD_COUNT) return false;
  if (intersection(words, splitWords(turn.customer.displayName)).length >= 2) return true;
  const { unknownWordCount } = parseTurnText(turn, text);
  return unknownWordCount >= (CAPITALISED_NAME_PATTERN.test(text) ? 1 : words.length);
}

/** Returns the licence details in the message, or null when it holds neither part. */
export function readLicenceAnswer(
  turn: ChatTurn,
  orderNumber: number,
  hasDraft: boolean,
): LicenceDetails | null {
  const { text } = turn.message;
  const { name, number } = parseLicenceDetails(text);
  if (isRegisterNumber(number)) return { name, number };
  if (text.includes('?') || number === String(orderNumber)) return null;
  if (isPersonName(turn, name)) return { name, number };
  if (countDigits(number) >= MIN_DISTINCTIVE_DIGIT_COUNT) {
    // Doubtful words count as the name only once the customer has been asked for it again.
    return { name: hasDraft ? name : '', number };
  }
  return hasDraft && name === '' && number !== '' ? { name, number } : null;
}
