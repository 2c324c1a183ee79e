import { normalizeText } from '@shop/core/text/normalizeText';

const PHRASES_BY_COMMAND = {
  greeting: [
    'hi',
    'hello',
    'hey',
    'hi there',
    'good morning',
    'good afternoon',
    'good evening',
    'start',
  ],
  menu: ['menu', 'catalogue', 'catalog', 'products', 'price list'],
  more: ['more', 'next', 'next page'],
  cart: ['cart', 'my cart', 'basket'],
  clear_cart: ['clear cart', 'empty cart', 'remove all', 'remove everything'],
  checkout: ['checkout', 'check out', 'done', 'thats all'],
  status: ['status', 'order status', 'my orders', 'where is my order'],
  pay: ['pay', 'payment', 'change payment', 'change payment method'],
  cancel: ['cancel', 'cancel order', 'cancel my order', 'stop'],
  help: ['help'],
  human: ['human', 'owner', 'talk to a human', 'talk to the owner'],
  thanks: ['thanks', 'thank you', 'cheers'],
};
export type Command = keyof typeof PHRASES_BY_COMMAND;

const AFFIRMATIVE_PHRASES = ['yes', 'y', 'yeah', 'yep', 'confirm', 'i confirm'];
const NEGATIVE_PHRASES = ['no', 'n', 'nope', 'no thanks'];

/** A reply to a prompt: a position in a numbered list, or yes or no. */
export type Answer = number | 'yes' | 'no';

function normalizePhrase(text: string): string {
  return normalizeText(text).replace(/^please | please$/g, '');
}

/** Matches the whole message, ignoring case, accents and punctuation. */
export function parseCommand(text: string): Command | null {
  const phrase = normalizePhrase(text);
  const commands = Object.keys(PHRASES_BY_COMMAND) as Command[];
  return commands.find((command) => PHRASES_BY_COMMAND[command].includes(phrase)) ?? null;
}

/** Matches the whole message, so `yes but not today` is not a yes. */
export function parseAnswer(text: string): Answer | null {
  const phrase = normalizePhrase(text);
  if (/^\d{1,6}$/.test(phrase)) return Number(phrase);
  if (AFFIRMATIVE_PHRASES.includes(phrase)) return 'yes';
  return NEGATIVE_PHRASES.includes(phrase) ? 'no' : null;
}
