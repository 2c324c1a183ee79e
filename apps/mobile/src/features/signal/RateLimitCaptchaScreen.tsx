import type { AccountOutcome } from '@shop/core/api/messenger';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { useMutation } from '../../connection/useMutation.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { CaptchaStep } from './CaptchaStep.tsx';

export function RateLimitCaptchaScreen({
  navigation,
}: DetailScreenProps<'RateLimitCaptcha'>): ReactElement {
  const [outcome, setOutcome] = useState<AccountOutcome | null>(null);
  const submission = useMutation({
    sendRequest: (client, captcha: string) => client.submitRateLimitCaptcha({ captcha }),
    onSuccess: (result) => setOutcome(result.outcome),
  });
  return (
    <Screen width="form">
      <ScreenHeader title="Signal’s limit" />
      <OfflineBanner />
      {outcome === 'accepted' ? (
        <EmptyState
          icon={Check}
          title="Signal accepted it"
          message="Your shop is sending the waiting messages now."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <CaptchaStep purpose="rateLimit" submission={submission} outcome={outcome} />
      )}
    </Screen>
  );
}
