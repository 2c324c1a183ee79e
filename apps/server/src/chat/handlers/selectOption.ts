import type { NumberedOptions } from '@shop/core/messages/Prompt';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import type { Answer } from '../parsing/parseAnswer.ts';

/** Calls `onSelect` with the option that `answer` numbers, or says which numbers are valid. */
export function selectOption<Option>(
  turn: ChatTurn,
  answer: Answer,
  list: Option[] | NumberedOptions<Option>,
  onSelect: (option: Option) => void,
): void {
  const { options, firstNumber } = Array.isArray(list) ? { options: list, firstNumber: 1 } : list;
  const option = typeof answer === 'number' ? options[answer - firstNumber] : undefined;
  if (option !== undefined) onSelect(option);
  else
    sendReply(
      turn,
      turn.messages.formatInvalidChoice(firstNumber, firstNumber + options.length - 1),
    );
}
