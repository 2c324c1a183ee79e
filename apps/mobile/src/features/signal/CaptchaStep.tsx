import { zodResolver } from '@hookform/resolvers/zod';
import { submitCaptchaSchema, type AccountOutcome } from '@shop/core/api/messenger';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getButtonState, type Mutation } from '../../connection/useMutation.ts';
import { FormTextField } from '../../forms/fields.tsx';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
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
  { title: 'Solve it in your browser' },
  { title: 'Copy the “Open Signal” link', subtitle: 'Press and hold it instead of opening it.' },
  { title: 'Come back and paste it' },
];

interface CaptchaStepProps {
  purpose: keyof typeof CAPTCHA_URL_BY_PURPOSE;
  submission: Mutation<string>;
  outcome: AccountOutcome | null;
}

export function CaptchaStep({ purpose, submission, outcome }: CaptchaStepProps): ReactElement {
  const { clipboard } = usePlatformServices();
  const openUrl = useOpenUrl();
  const [wasOpened, setWasOpened] = useState(false);
  const form = useForm({
    resolver: zodResolver(submitCaptchaSchema),
    defaultValues: { captcha: '' },
  });
  const hasValidLink = submitCaptchaSchema.safeParse(useWatch({ control: form.control })).success;
  const submitForm = (): void => void form.handleSubmit(({ captcha }) => submission.run(captcha))();
  const paste = useAsyncAction(async () => {
    form.setValue('captcha', await clipboard.readText());
    submitForm();
  });

  function openCaptcha(): void {
    form.reset();
    setWasOpened(true);
    openUrl(CAPTCHA_URL_BY_PURPOSE[purpose]);
  }

  /** Returns the button for the first step that is not done yet. */
  function getMainButton(): ButtonProps {
    const buttonState = getButtonState(submission);
    if (hasValidLink) return { label: 'Send to Signal', onPress: submitForm, ...buttonState };
    if (wasOpened)
      return { label: 'Paste link', icon: ClipboardPaste, onPress: paste.run, ...buttonState };
    return { label: 'Open captcha', icon: ExternalLink, onPress: openCaptcha };
  }

  return (
    <StepLayout
      title="Solve a captcha"
      message="Signal wants to know that a person runs this shop."
      mainButton={getMainButton()}
      error={<OutcomeError outcome={outcome} />}
    >
      <StepList steps={STEPS} />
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
      </Card>
      {(wasOpened || hasValidLink) && (
        <Button
          label="Open a new captcha"
          icon={ExternalLink}
          variant="secondary"
          onPress={openCaptcha}
        />
      )}
    </StepLayout>
  );
}
