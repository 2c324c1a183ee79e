import { expect, test } from 'vitest';
import { LANGUAGES } from '../languages.ts';
import { getPaymentMessages } from './getPaymentMessages.ts';

function listUsedArguments(language) {
  const firstArgument = { number: '{number}', total: '{total}', toString: () => '{first}' };
  return Object.entries(getPaymentMessages(language))
    .filter(([, message]) => typeof message === 'function')
    .map(([name, format]) => [
      name,
      format(firstArgument, '{second}', '{third}').match(/{\w+}/g).sort(),
    ]);
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'states the same values in %s as in English',
  (language) => {
    expect(listUsedArguments(language)).toEqual(listUsedArguments('en'));
  },
);
