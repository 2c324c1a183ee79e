import type { Command } from '../lexicon/Lexicon.ts';
import { containsQuestionMark, containsTag } from './elements.ts';
import type { ParsedMessage } from './parseMessage.ts';

const COURTESY_COMMANDS: Command[] = ['greeting', 'thanks', 'pause'];

/** Commands that only introduce a question about a product, as in `hi, is there soap?`. */
const INTRODUCTORY_COMMANDS: Command[] = [...COURTESY_COMMANDS, 'order', 'menu', 'more', 'help'];

function hasMoreThanCourtesy({ words, unknownWordCount, mentions }: ParsedMessage): boolean {
  // One unknown word after a greeting is usually a name.
  const maxUnknownWordCount = containsQuestionMark(words) ? 0 : 1;
  return (
    unknownWordCount > maxUnknownWordCount || mentions.length > 0 || containsTag(words, 'negation')
  );
}

/** Returns the command that the message is about. A greeting before other text is not that. */
export function findMainCommand(parsed: ParsedMessage): Command | undefined {
  const [command] = parsed.commands;
  if (command === undefined || parsed.changes.length + parsed.impliedChanges.length > 0)
    return undefined;
  if (parsed.inquiries.length > 0 && INTRODUCTORY_COMMANDS.includes(command)) return undefined;
  return COURTESY_COMMANDS.includes(command) && hasMoreThanCourtesy(parsed) ? undefined : command;
}
