import { COMMANDS, type Command } from '../lexicon/Lexicon.ts';
import { containsTag, isMention, isUnknownWord, type Element } from './elements.ts';
import type { Clause } from './items/splitClauses.ts';

/** These go to the owner, wherever and however they occur. */
const OWNER_TOPICS: Command[] = ['health', 'complaint'];

/** These change nothing, so a keyword among unknown words is enough. */
const KEYWORD_TOPICS: Command[] = [
  'paid',
  'returns',
  'status',
  'pay',
  'delivery',
  'pickup',
  'greeting',
  'thanks',
];

function hasCommand({ elements }: Clause, command: Command): boolean {
  if (!containsTag(elements, command)) return false;
  if (containsTag(elements, 'negation', 'no') && command !== 'thanks') return false;
  if (KEYWORD_TOPICS.includes(command)) return true;
  return !elements.some((element) => isUnknownWord(element) || isMention(element));
}

/** Returns the commands in the message, the most important one first. */
export function findCommands(elements: Element[], clauses: Clause[]): Command[] {
  return COMMANDS.filter((command) =>
    OWNER_TOPICS.includes(command)
      ? containsTag(elements, command)
      : clauses.some((clause) => hasCommand(clause, command)),
  );
}
