import type { CheckSubmission } from '@shop/core/api/approvals';
import type { CheckType } from '@shop/core/api/checks';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import { splitWords } from '@shop/core/text/normalizeText';
import { createCheckApproval } from '../../checks/checkApprovals.ts';
import { recordCheckPass } from '../../checks/checkPasses.ts';
import { getCheckRow } from '../../checks/checkQueries.ts';
import { findOrderQuestion, saveLicenceDraft } from '../../checks/checkQuestions.ts';
import { isFinishedReply, parseCheckReply, type CheckReply } from '../../checks/parseCheckReply.ts';
import type { CheckQuestionRow, CheckRow } from '../../db/schema/checks.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { cancelOrder } from '../../orders/cancelOrder.ts';
import { advanceChecks, resumeOrderChecks } from '../../shop/advanceChecks.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleUnpaidOrders } from '../customerOrders.ts';
import { findMentionedProductIds } from '../findMentionedProductIds.ts';
import { readLicenceAnswer } from './readLicenceAnswer.ts';

const MAX_DRAFT_TEXT_LENGTH = 2000;
const LINK_PATTERN = /(?:\b[a-z]+:\/\/|\b[a-z\d-]+(?:\.[a-z\d-]+)+\/)\S*[^\s.,;!)>]/i;

interface CheckAnswer {
  order: OrderRow;
  question: CheckQuestionRow;
  check: CheckRow;
  reply: CheckReply | null;
}

/** Returns false, having changed nothing, when the message is not a usable answer. */
type AnswerHandler = (turn: ChatTurn, answer: CheckAnswer) => boolean;

/** True for a message that tries to answer, such as `yes but I'm 17`, `25` or an emoji. */
function isAttemptedAnswer(turn: ChatTurn, { check, question }: CheckAnswer): boolean {
  const { text } = turn.message;
  if (text.includes('?') || findMentionedProductIds(turn, text).length > 0) return false;
  const [firstWord] = splitWords(text);
  if (firstWord === undefined || parseCheckReply(firstWord, turn.language) !== null) return true;
  return check.type === 'age' ? /\d/.test(text) : question.licenceDraft !== null;
}

function submitForApproval(
  { context }: ChatTurn,
  { order, check }: CheckAnswer,
  submission: CheckSubmission,
): void {
  createCheckApproval(context, order, check.id, submission);
  advanceChecks(context, order.customerId);
}

function answerYesOrNo({ context }: ChatTurn, { order, check, reply }: CheckAnswer): boolean {
  if (reply !== 'yes') return false;
  recordCheckPass(context, order.customerId, check, context.clock.getTime());
  advanceChecks(context, order.customerId);
  return true;
}

/** The name and the number may arrive together or in separate messages. */
function answerLicence(turn: ChatTurn, answer: CheckAnswer): boolean {
  const { id: questionId, licenceDraft } = answer.question;
  const details = readLicenceAnswer(turn, answer.order.number, licenceDraft !== null);
  if (!details) return false;

  const draft = {
    name: details.name || (licenceDraft?.name ?? ''),
    number: details.number || (licenceDraft?.number ?? ''),
    text: [licenceDraft?.text, turn.message.text]
      .filter(Boolean)
      .join('\n')
      .slice(-MAX_DRAFT_TEXT_LENGTH),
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
  if (link === null && !isFinishedReply(text, turn.language)) return false;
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
  if (prompt?.kind !== 'check') return false;
  const order = listVisibleUnpaidOrders(turn).find(({ id }) => id === prompt.orderId);
  const question = findOrderQuestion(context, prompt.orderId);
  if (!order || question?.id !== prompt.questionId) return false;

  const reply = parseCheckReply(message.text, turn.language);
  if (reply === 'no') {
    cancelOrder(context, order.id, 'check_failed');
    return true;
  }
  const check = getCheckRow(context, question.checkId);
  const answer = { order, question, check, reply };
  if (ANSWER_HANDLERS[check.type](turn, answer)) return true;
  if (!isAttemptedAnswer(turn, answer)) return false;
  sendReply(turn, getCheckMessages(turn.language).unclearReply);
  resumeOrderChecks(context, order);
  return true;
}

/** Asks the open check question of the customer's latest order that has one, if any has. */
export function repeatCheckQuestion(turn: ChatTurn): boolean {
  const order = listVisibleUnpaidOrders(turn).findLast(({ id }) =>
    findOrderQuestion(turn.context, id),
  );
  if (order) resumeOrderChecks(turn.context, order);
  return order !== undefined;
}
