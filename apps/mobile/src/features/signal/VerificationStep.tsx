import { zodResolver } from '@hookform/resolvers/zod';
import { verifyPhoneNumberSchema } from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getButtonState } from '../../connection/useMutation.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { FormTextField } from '../../forms/fields.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { StepLayout } from '../../ui/StepLayout.tsx';
import { CodeOptions } from './CodeOptions.tsx';
import { OutcomeError } from './OutcomeError.tsx';
import type { Registration } from './useRegistration.ts';

const LEAVE_PROMPT = {
  title: 'Stop connecting Signal?',
  message: 'Next time, you’ll need a new captcha and a new code.',
  confirmLabel: 'Stop connecting',
  dismissLabel: 'Enter the code',
};

const PIN_INTRODUCTION = {
  title: 'Enter your Signal PIN',
  message:
    'This number is locked with a PIN. If you’ve lost it, the lock ends once the number has been unused on Signal for 7 days.',
};

export function VerificationStep({ registration }: { registration: Registration }): ReactElement {
  const { verification, outcome, isPinRequired } = registration;
  const { phoneNumber, channel } = registration.request;
  const { shape } = verifyPhoneNumberSchema;
  const form = useForm({
    resolver: zodResolver(
      z.object({ code: shape.code, pin: isPinRequired ? shape.pin.unwrap() : z.string() }),
    ),
    defaultValues: { code: '', pin: '' },
  });
  const submitForm = (): void =>
    void form.handleSubmit(({ code, pin }) =>
      verification.run({ phoneNumber, code, pin: pin || undefined }),
    )();
  const codeIntroduction = {
    title: 'Enter the code',
    message: `Signal ${channel === 'voice' ? 'is calling' : 'is texting'} ${phoneNumber} with a six-digit code.`,
  };

  return (
    <StepLayout
      {...(isPinRequired ? PIN_INTRODUCTION : codeIntroduction)}
      error={<OutcomeError outcome={outcome} />}
      mainButton={{ label: 'Connect', onPress: submitForm, ...getButtonState(verification) }}
    >
      <Card isPadded>
        <FormTextField
          control={form.control}
          name="code"
          label="Verification code"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        {isPinRequired && (
          <FormTextField
            control={form.control}
            name="pin"
            label="Signal PIN"
            secureTextEntry
            autoFocus
            autoCapitalize="none"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      </Card>
      {isPinRequired ? (
        <Button
          label="Use another number"
          variant="secondary"
          onPress={registration.changePhoneNumber}
        />
      ) : (
        <CodeOptions registration={registration} />
      )}
      <DiscardGuard isActive prompt={LEAVE_PROMPT} />
    </StepLayout>
  );
}
