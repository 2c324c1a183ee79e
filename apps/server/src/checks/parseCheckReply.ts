import type { CheckMessages } from '@shop/core/messages/checks/CheckMessages';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import type { Language } from '@shop/core/messages/languages';
import { normalizeText } from '@shop/core/text/normalizeText';

export type CheckReply = 'yes' | 'no' | 'finished';

function listPhrasesByReply(messages: CheckMessages): [CheckReply, string[]][] {
  return [
    ['yes', [...messages.affirmativeReplies, 'yes']],
    ['no', [...messages.negativeReplies, 'no']],
    ['finished', [...messages.finishedReplies, 'done']],
  ];
}

/**
 * Matches the whole message against the language's lists and the three plain English words,
 * ignoring case, accents and punctuation. `yes but I'm 17` is therefore no reply.
 */
export function parseCheckReply(text: string, language: Language): CheckReply | null {
  const normalizedText = normalizeText(text);
  const match = listPhrasesByReply(getCheckMessages(language)).find(([, phrases]) =>
    phrases.some((phrase) => normalizeText(phrase) === normalizedText),
  );
  return match?.[0] ?? null;
}
