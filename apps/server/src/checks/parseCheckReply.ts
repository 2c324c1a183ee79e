import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import type { Language } from '@shop/core/messages/languages';
import { normalizeText, splitWords } from '@shop/core/text/normalizeText';
import { intersection, isSubset } from 'es-toolkit/array';

const MAX_FINISHED_REPLY_WORD_COUNT = 5;
const NEGATION_WORDS = splitWords('not no haven’t isn’t non pas nicht não');

export type CheckReply = 'yes' | 'no';

/**
 * Matches the whole message against the language's lists and the English `yes` and `no`, ignoring
 * case, accents and punctuation. `yes but I'm 17` is therefore no reply.
 */
export function parseCheckReply(text: string, language: Language): CheckReply | null {
  const { affirmativeReplies, negativeReplies } = getCheckMessages(language);
  const phrase = normalizeText(text);
  if (['yes', ...affirmativeReplies].map(normalizeText).includes(phrase)) return 'yes';
  return ['no', ...negativeReplies].map(normalizeText).includes(phrase) ? 'no' : null;
}

/** True for `all done, thanks`. The match can be loose, because it only asks the owner to look. */
export function isFinishedReply(text: string, language: Language): boolean {
  const words = splitWords(text);
  const phrases = ['done', ...getCheckMessages(language).finishedReplies];
  return (
    words.length <= MAX_FINISHED_REPLY_WORD_COUNT &&
    intersection(words, NEGATION_WORDS).length === 0 &&
    phrases.some((phrase) => isSubset(words, splitWords(phrase)))
  );
}
