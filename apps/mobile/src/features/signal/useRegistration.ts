import type {
  AccountOutcome,
  RequestVerificationCodeInput,
  VerifyPhoneNumberInput,
} from '@shop/core/api/messenger';
import { useState } from 'react';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useShowToast } from '../../ui/toast/useShowToast.ts';

type RegistrationStep = 'number' | 'captcha' | 'code';

// A landline cannot get the text message, and asks for a call on the code step.
const NEXT_STEP_BY_OUTCOME: Partial<Record<AccountOutcome, RegistrationStep>> = {
  accepted: 'code',
  channel_unavailable: 'code',
  captcha_required: 'captcha',
  number_invalid: 'number',
};

export interface Registration {
  step: RegistrationStep;
  /** The latest request for a code, which a captcha completes. */
  request: Pick<RequestVerificationCodeInput, 'phoneNumber' | 'channel'>;
  outcome: AccountOutcome | null;
  isPinRequired: boolean;
  codeRequest: Mutation<RequestVerificationCodeInput>;
  verification: Mutation<VerifyPhoneNumberInput>;
  changePhoneNumber: () => void;
}

export function useRegistration(initialPhoneNumber: string): Registration {
  const refreshQueries = useRefreshQueries();
  const showToast = useShowToast();
  const [step, setStep] = useState<RegistrationStep>('number');
  const [request, setRequest] = useState<Registration['request']>({
    phoneNumber: initialPhoneNumber,
    channel: 'sms',
  });
  const [outcome, setOutcome] = useState<AccountOutcome | null>(null);
  const [isPinRequired, setIsPinRequired] = useState(false);

  const codeRequest = useMutation({
    async sendRequest(client, input: RequestVerificationCodeInput) {
      setOutcome(null);
      const result = await client.requestVerificationCode(input);
      setRequest({ phoneNumber: input.phoneNumber, channel: input.channel });
      setOutcome(result.outcome);
      if (step === 'code' && result.outcome === 'accepted') {
        showToast('success', 'A new code is on its way');
      }
      setStep(NEXT_STEP_BY_OUTCOME[result.outcome] ?? step);
    },
  });

  const verification = useMutation({
    async sendRequest(client, input: VerifyPhoneNumberInput) {
      setOutcome(null);
      const result = await client.verifyPhoneNumber(input);
      setOutcome(result.outcome);
      if (result.outcome === 'pin_required') setIsPinRequired(true);
      // The button stays busy until the new status replaces the form.
      if (result.outcome === 'accepted') await refreshQueries();
    },
  });

  function changePhoneNumber(): void {
    setStep('number');
    setOutcome(null);
    setIsPinRequired(false);
  }

  return { step, request, outcome, isPinRequired, codeRequest, verification, changePhoneNumber };
}
