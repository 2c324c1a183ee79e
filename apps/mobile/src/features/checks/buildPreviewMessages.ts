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
const SAMPLE_SUBMISSIONS = {
  licence: 'Dana Reyes, 1234567893',
  id_link: 'https://id.example.com/r/82',
};

export type PreviewOutcome = 'passed' | 'failed';

interface PreviewMessage {
  sender: 'shop' | 'customer';
  markup: string;
}

function createShopMessage(markup: string): PreviewMessage {
  return { sender: 'shop', markup };
}

/** Returns the chat of a sample order, written by the message functions that the server uses. */
export function buildPreviewMessages(
  check: CheckWording,
  outcome: PreviewOutcome,
  { language, currency }: Pick<ShopProfile, 'language' | 'currency'>,
): PreviewMessage[] {
  const messages = getCheckMessages(language);
  const order = {
    number: SAMPLE_ORDER_NUMBER,
    total: formatMoney(SAMPLE_TOTAL_MINOR, currency, language),
  };
  const question = createShopMessage(formatCheckQuestion(messages, check, order.number));
  const confirmation = ORDER_MESSAGES[language].formatConfirmed(order);
  const cancellation = ORDER_MESSAGES[language].formatCancelled(order, 'check_failed');
  const isPassed = outcome === 'passed';

  if (check.type === 'age' || check.type === 'agreement') {
    return [
      question,
      { sender: 'customer', markup: COMMAND_WORDS[language][isPassed ? 'yes' : 'no'] },
      createShopMessage(isPassed ? confirmation : cancellation),
    ];
  }
  const decisionTexts = isPassed
    ? [messages.approved[check.type], confirmation]
    : [joinParagraphs(cancellation, messages.formatDeclineReason('[your reason]'))];
  return [
    question,
    { sender: 'customer', markup: SAMPLE_SUBMISSIONS[check.type] },
    ...[messages.formatInReview(order.number), ...decisionTexts].map(createShopMessage),
  ];
}
