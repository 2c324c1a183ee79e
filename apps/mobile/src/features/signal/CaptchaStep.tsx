import { zodResolver } from '@hookform/resolvers/zod';
import { submitCaptchaSchema, type AccountOutcome } from '@shop/core/api/messenger';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getButtonState, type Mutation } from '../../connection/useMutation.ts';
import { FormTextField } from '../../forms/fields.tsx';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { StepLayout } from '../../ui/StepLayout.tsx';
import { StepList } from '../../ui/StepList.tsx';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { useOpenUrl } from '../../ui/useOpenUrl.ts';
import { OutcomeError } from './OutcomeError.tsx';

// Signal accepts a captcha only for the purpose of the page that issued it.
const CAPTCHA_URL_BY_PURPOSE = {
  registration: 'https://signalcaptchas.org/registration/generate.html',
  rateLimit: 'https://signalcaptchas.org/challenge/generate.html',
};

const STEPS = [
  { title: 'Solve the captcha' },
  { title: 'Copy the “Open Signal” link', subtitle: 'Press and hold it instead of opening it.' },
  { title: 'Paste it here' },
];

interface CaptchaStepProps {
  purpose: keyof typeof CAPTCHA_URL_BY_PURPOSE;
  submission: Mutation<string>;
  outcome: AccountOutcome | null;
}

export function CaptchaStep({ purpose, submission, outcome }: CaptchaStepProps): ReactElement {
  const { clipboard } = usePlatformServices();
  const openUrl = useOpenUrl();
  const form = useForm({
    resolver: zodResolver(submitCaptchaSchema),
    defaultValues: { captcha: '' },
  });
  const submitForm = (): void => void form.handleSubmit(({ captcha }) => submission.run(captcha))();
  const paste = useAsyncAction(async () => {
    form.setValue('captcha', await clipboard.readText());
    submitForm();
  });
  return (
    <StepLayout
      title="Solve a captcha"
      message="Signal wants to know that a person runs this shop."
      mainButton={{ label: 'Send to Signal', onPress: submitForm, ...getButtonState(submission) }}
      error={<OutcomeError outcome={outcome} />}
    >
      <StepList steps={STEPS} />
      <Button
        label="Open captcha"
        icon={ExternalLink}
        variant="secondary"
        onPress={() => openUrl(CAPTCHA_URL_BY_PURPOSE[purpose])}
      />
      <Card isPadded>
        <FormTextField
          control={form.control}
          name="captcha"
          label="Captcha link"
          placeholder="signalcaptcha://…"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <Button label="Paste link" icon={ClipboardPaste} variant="secondary" onPress={paste.run} />
      </Card>
    </StepLayout>
  );
}
