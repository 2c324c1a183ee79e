import { zodResolver } from '@hookform/resolvers/zod';
import {
  requestVerificationCodeSchema,
  type RequestVerificationCodeInput,
} from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getButtonState } from '../../connection/useMutation.ts';
import { FormTextField } from '../../forms/fields.tsx';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { StepLayout } from '../../ui/StepLayout.tsx';
import { OutcomeError } from './OutcomeError.tsx';
import type { Registration } from './useRegistration.ts';

export function PhoneNumberStep({ registration }: { registration: Registration }): ReactElement {
  const { request, codeRequest, outcome } = registration;
  const form = useForm<RequestVerificationCodeInput>({
    resolver: zodResolver(requestVerificationCodeSchema),
    defaultValues: { phoneNumber: request.phoneNumber, channel: 'sms' },
  });
  const submitForm = (): void => void form.handleSubmit((input) => codeRequest.run(input))();
  return (
    <StepLayout
      title="Your shop’s own number"
      message="Don’t use your personal number: Signal signs out any phone that uses the number you enter."
      mainButton={{ label: 'Send code', onPress: submitForm, ...getButtonState(codeRequest) }}
    >
      <Card isPadded>
        <FormTextField
          control={form.control}
          name="phoneNumber"
          label="Phone number"
          hint="With its country code. A spare SIM or a landline works."
          placeholder="+1 555 010 0199"
          inputMode="tel"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <OutcomeError outcome={outcome} />
      </Card>
      <Notice
        tone="attention"
        title="Before you connect"
        message="Your shop uses signal-cli, an unofficial Signal client that needs regular updates. Signal can limit or block automated accounts, so your shop only writes to people who wrote first."
      />
    </StepLayout>
  );
}
