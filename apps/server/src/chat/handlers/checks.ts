import type { CheckSubmission } from '@shop/core/api/approvals';
import type { CheckType } from '@shop/core/api/checks';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import { splitWords } from '@shop/core/text/normalizeText';
import { createCheckApproval } from '../../checks/checkApprovals.ts';
import { recordCheckPass } from '../../checks/checkPasses.ts';
import { getCheckRow } from '../../checks/checkQueries.ts';
import { findOrderQuestion, saveLicenceDraft } from '../../checks/checkQuestions.ts';
import { listOrdersAwaitingChecks } from '../../checks/orderChecks.ts';
import { parseCheckReply, type CheckReply } from '../../checks/parseCheckReply.ts';
import {
  countDigits,
  parseLicenceDetails,
  type LicenceDetails,
} from '../../checks/parseLicenceDetails.ts';
import type { CheckQuestionRow, CheckRow } from '../../db/schema/checks.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { cancelOrder } from '../../orders/cancelOrder.ts';
import { advanceChecks, resumeOrderChecks } from '../../shop/advanceChecks.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { findMentionedProductIds } from '../findMentionedProductIds.ts';

// A longer message is no answer, and goes to the owner as a chat.
const MAX_ANSWER_LENGTH = 2000;
// Fewer digits may be a quantity or a pack size.
const MIN_DISTINCTIVE_DIGIT_COUNT = 4;
const MAX_NAME_WORD_COUNT = 6;
const CAPITALISED_NAME_PATTERN = /^\P{Ll}.* \P{Ll}\S*$/u;
const LINK_PATTERN = /(?:\b[a-z]+:\/\/|\b[a-z\d-]+(?:\.[a-z\d-]+)+\/)\S*[^\s.,;!)>]/i;

interface CheckAnswer {
  order: OrderRow;
  question: CheckQuestionRow;
  check: CheckRow;
  reply: CheckReply | null;
}

/** Returns false when the message is about something else. */
type AnswerHandler = (turn: ChatTurn, answer: CheckAnswer) => boolean;

/** Leaves out the orders from before an unconfirmed change of safety number. */
function listAnswerableOrders({ context, customer }: ChatTurn): OrderRow[] {
  return listOrdersAwaitingChecks(context, customer.id).filter(
    (order) => order.createdAt > (customer.identityChangedAt ?? -Infinity),
  );
}

function isAboutAnotherSubject(turn: ChatTurn): boolean {
  const { text } = turn.message;
  return text.includes('?') || findMentionedProductIds(turn, text).length > 0;
}

function submitForApproval(
  { context }: ChatTurn,
  { order, check }: CheckAnswer,
  submission: CheckSubmission,
): void {
  createCheckApproval(context, order, check.id, submission);
  advanceChecks(context, order.customerId);
}

function answerYesOrNo(turn: ChatTurn, { order, check, reply }: CheckAnswer): boolean {
  const { context, language, message } = turn;
  if (reply === 'yes') {
    recordCheckPass(context, order.customerId, check, context.clock.getTime());
    advanceChecks(context, order.customerId);
    return true;
  }
  const [firstWord = ''] = splitWords(message.text);
  const isAttempt = parseCheckReply(firstWord, language) !== null || /\d\W*$/.test(message.text);
  if (!isAttempt || isAboutAnotherSubject(turn)) return false;
  sendReply(turn, getCheckMessages(language).unclearReply);
  resumeOrderChecks(context, order);
  return true;
}

function isLicenceAnswer(
  turn: ChatTurn,
  { name, number }: LicenceDetails,
  hasDraft: boolean,
): boolean {
  if (countDigits(number) >= MIN_DISTINCTIVE_DIGIT_COUNT) return true;
  if (splitWords(name).length > MAX_NAME_WORD_COUNT || turn.message.text.includes('?'))
    return false;
  return hasDraft || (CAPITALISED_NAME_PATTERN.test(name) && !isAboutAnotherSubject(turn));
}

/** The name and the number may arrive together or in separate messages. */
function answerLicence(turn: ChatTurn, answer: CheckAnswer): boolean {
  const { id: questionId, licenceDraft } = answer.question;
  const details = parseLicenceDetails(turn.message.text);
  if (!isLicenceAnswer(turn, details, licenceDraft !== null)) return false;

  const draft = {
    name: details.name || (licenceDraft?.name ?? ''),
    number: details.number || (licenceDraft?.number ?? ''),
    text: [licenceDraft?.text, turn.message.text]
      .filter(Boolean)
      .join('\n')
      .slice(-MAX_ANSWER_LENGTH),
  };
  if (draft.name && draft.number) {
    submitForApproval(turn, answer, {
      ...draft,
      type: 'licence',
      checkMessage: answer.check.message,
    });
  } else {
    const messages = getCheckMessages(turn.language);
    saveLicenceDraft(turn.context, questionId, draft);
    sendReply(turn, draft.number ? messages.licenceNameRequest : messages.licenceNumberRequest);
  }
  return true;
}

function answerIdLink(turn: ChatTurn, answer: CheckAnswer): boolean {
  const { text } = turn.message;
  const link = LINK_PATTERN.exec(text)?.[0] ?? null;
  if (link === null && answer.reply !== 'finished') return false;
  submitForApproval(turn, answer, {
    type: 'id_link',
    link,
    text,
    checkMessage: answer.check.message,
  });
  return true;
}

const ANSWER_HANDLERS: Record<CheckType, AnswerHandler> = {
  age: answerYesOrNo,
  agreement: answerYesOrNo,
  licence: answerLicence,
  id_link: answerIdLink,
};

/** Handles the message if it answers a check question that is still open. */
export function answerCheckQuestion(turn: ChatTurn): boolean {
  const { context, prompt, message } = turn;
  if (prompt?.kind !== 'check' || message.text.length > MAX_ANSWER_LENGTH) return false;
  const order = listAnswerableOrders(turn).find(({ id }) => id === prompt.orderId);
  const question = findOrderQuestion(context, prompt.orderId);
  if (!order || question?.id !== prompt.questionId) return false;

  const reply = parseCheckReply(message.text, turn.language);
  if (reply === 'no') {
    cancelOrder(context, order.id, 'check_failed');
    return true;
  }
  const check = getCheckRow(context, question.checkId);
  return ANSWER_HANDLERS[check.type](turn, { order, question, check, reply });
}

/** Asks the open check question of the customer's latest order that has one. */
export function repeatCheckQuestion(turn: ChatTurn): void {
  const order = listAnswerableOrders(turn).findLast(({ id }) =>
    findOrderQuestion(turn.context, id),
  );
  if (order) resumeOrderChecks(turn.context, order);
}
