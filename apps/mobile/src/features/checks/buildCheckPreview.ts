import type { CheckWording } from '@shop/core/api/checks';
import type { ShopProfile } from '@shop/core/api/profile';
import { COMMAND_WORDS } from '@shop/core/messages/chat/commandWords';
import { formatCheckQuestion } from '@shop/core/messages/checks/formatCheckQuestion';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import { joinParagraphs } from '@shop/core/messages/markup';
import { ORDER_MESSAGES } from '@shop/core/messages/orders/translations';
import { formatMoney } from '@shop/core/money/formatMoney';

const SAMPLE_ORDER_NUMBER = '1049';
const SAMPLE_TOTAL_MINOR = 2700;
const SAMPLE_NAME = 'Dana Reyes';
const SAMPLE_LICENCE_NUMBER = '1234567893';
const SAMPLE_SUBMISSIONS = {
  licence: `${SAMPLE_NAME}, ${SAMPLE_LICENCE_NUMBER}`,
  id_link: 'https://id.example.com/r/82',
};
// No check accepts it, in any language.
const SAMPLE_UNCLEAR_ANSWER = ':)';

export type PreviewOutcome = 'passed' | 'failed' | 'unclear';

/** One possible answer to the question, and the shop's replies to it in markup. */
export interface PreviewExchange {
  caption?: string;
  answer: string;
  replies: string[];
}

interface CheckPreviewContent extends Record<PreviewOutcome, PreviewExchange[]> {
  question: string;
}

/** Returns every message of a check, written by the message functions that the server uses. */
export function buildCheckPreview(
  check: CheckWording,
  { language, currency }: Pick<ShopProfile, 'language' | 'currency'>,
): CheckPreviewContent {
  const messages = getCheckMessages(language);
  const { yes, no } = COMMAND_WORDS[language];
  const order = {
    number: SAMPLE_ORDER_NUMBER,
    total: formatMoney(SAMPLE_TOTAL_MINOR, currency, language),
  };
  const question = formatCheckQuestion(messages, check, order.number);
  const confirmation = ORDER_MESSAGES[language].formatConfirmed(order);
  const cancellation = ORDER_MESSAGES[language].formatCancelled(order, 'check_failed');
  const refusal = { answer: no, replies: [cancellation] };
  const retry = { answer: SAMPLE_UNCLEAR_ANSWER, replies: [messages.unclearReply, question] };

  if (check.type === 'age' || check.type === 'agreement') {
    const passed = [{ answer: yes, replies: [confirmation] }];
    return { question, passed, failed: [refusal], unclear: [retry] };
  }

  const answer = SAMPLE_SUBMISSIONS[check.type];
  const inReview = messages.formatInReview(order.number);
  const decline = joinParagraphs(cancellation, messages.formatDeclineReason('[your reason]'));
  const incompleteLicences = [
    {
      caption: 'Or, with only a name',
      answer: SAMPLE_NAME,
      replies: [messages.licenceNumberRequest],
    },
    {
      caption: 'Or, with only a number',
      answer: SAMPLE_LICENCE_NUMBER,
      replies: [messages.licenceNameRequest],
    },
  ];
  return {
    question,
    passed: [{ answer, replies: [inReview, messages.approved[check.type], confirmation] }],
    failed: [
      { answer, replies: [inReview, decline] },
      { ...refusal, caption: 'Or, if they refuse' },
    ],
    unclear: check.type === 'licence' ? [retry, ...incompleteLicences] : [retry],
  };
}
