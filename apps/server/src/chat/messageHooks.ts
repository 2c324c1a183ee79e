import type { ChatTurn } from './ChatTurn.ts';

/** Returns true after handling the message, or false, having changed nothing, to pass it on. */
type MessageHook = (turn: ChatTurn) => boolean;

/** Run after the global commands and before every other parser, for prompts that take raw text. */
export const RAW_PROMPT_HOOKS: MessageHook[] = [];

/** Run on text that is neither a command nor an answer, before it is read as a product request. */
export const FREE_TEXT_HOOKS: MessageHook[] = [];
