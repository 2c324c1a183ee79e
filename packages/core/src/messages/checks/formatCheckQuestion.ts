import type { CheckWording } from '../../api/checks.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { CheckMessages } from './CheckMessages.ts';

function formatInstruction(messages: CheckMessages, { type, providerUrl }: CheckWording): string {
  switch (type) {
    case 'age':
    case 'agreement':
      return messages.yesOrNoInstruction;
    case 'licence':
      return messages.licenceInstruction;
    case 'id_link':
      return joinParagraphs(
        providerUrl,
        messages.formatIdLinkInstruction(formatBold(messages.finishedReplies[0])),
      );
  }
}

/** Writes the message that asks a check. The server sends it, and the app's editor previews it. */
export function formatCheckQuestion(
  messages: CheckMessages,
  check: CheckWording,
  orderNumber: string,
): string {
  return joinParagraphs(
    `${messages.formatIntroduction(orderNumber)}\n${check.message}`,
    formatInstruction(messages, check),
  );
}
