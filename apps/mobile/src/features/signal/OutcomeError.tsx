import type { AccountOutcome } from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { FieldError } from '../../ui/TextField.tsx';

/** Null for an outcome that leads to the next step without an error. */
const MESSAGE_BY_OUTCOME: Record<AccountOutcome, string | null> = {
  accepted: null,
  already_registered: null,
  captcha_required: null,
  pin_required: null,
  captcha_invalid: 'Signal didn’t accept that link. It expires quickly, so solve a new captcha.',
  number_invalid: 'Signal doesn’t accept this number. Check it and its country code.',
  channel_unavailable: 'Signal couldn’t send a code that way. Wait a minute, then ask for a call.',
  code_invalid: 'Signal didn’t accept that code. Check it, or ask for a new one.',
  pin_invalid: 'That PIN is wrong. Signal allows only a few tries.',
  rate_limited: 'Signal has had too many attempts. Try again in a few hours.',
  unavailable:
    'Signal couldn’t be reached. Check your computer’s internet connection, and that signal-cli is up to date.',
};

export function OutcomeError({ outcome }: { outcome: AccountOutcome | null }): ReactElement | null {
  const message = outcome && MESSAGE_BY_OUTCOME[outcome];
  return message ? <FieldError message={message} /> : null;
}
