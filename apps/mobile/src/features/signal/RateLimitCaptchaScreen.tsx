import type { AccountOutcome, AccountResult } from '@shop/core/api/messenger';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { useMutation } from '../../connection/useMutation.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { CaptchaStep } from './CaptchaStep.tsx';

export function RateLimitCaptchaScreen({
  navigation,
}: DetailScreenProps<'RateLimitCaptcha'>): ReactElement {
  const showToast = useShowToast();
  const [outcome, setOutcome] = useState<AccountOutcome | null>(null);

  function handleResult(result: AccountResult): void {
    setOutcome(result.outcome);
    if (result.outcome !== 'accepted') return;
    showToast('success', 'Sending the waiting messages');
    if (navigation.isFocused()) navigation.goBack();
  }

  const submission = useMutation({
    sendRequest: (client, captcha: string) => client.submitRateLimitCaptcha({ captcha }),
    onSuccess: handleResult,
  });
  return (
    <Screen width="form">
      <ScreenHeader title="Messages on hold" />
      <OfflineBanner />
      <CaptchaStep purpose="rateLimit" submission={submission} outcome={outcome} />
    </Screen>
  );
}
