import { useNavigation } from '@react-navigation/native';
import type { MessengerStatus } from '@shop/core/api/messenger';
import Check from 'lucide-react-native/icons/check';
import Laptop from 'lucide-react-native/icons/laptop';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { useOpenUrl } from '../../ui/useOpenUrl.ts';
import { useCanCustomersOrder } from '../profile/useCanCustomersOrder.ts';
import { describeMessengerStatus } from '../server/messengerStatus.ts';
import { useServerStatusQuery } from '../server/queries.ts';
import { CaptchaStep } from './CaptchaStep.tsx';
import { PhoneNumberStep } from './PhoneNumberStep.tsx';
import { useRegistration } from './useRegistration.ts';
import { VerificationStep } from './VerificationStep.tsx';

const INSTALLATION_GUIDE_URL = 'https://github.com/AsamK/signal-cli#installation';

function ConnectedState(): ReactElement {
  const navigation = useNavigation();
  const canCustomersOrder = useCanCustomersOrder();
  if (!canCustomersOrder) {
    return (
      <EmptyState
        icon={Check}
        title="Signal is connected"
        message="Customers can order by chat as soon as your shop is open."
      >
        <Button label="Continue" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Check}
      title="Signal is connected"
      message="Share your QR code or link, and customers can start a chat with your shop."
    >
      <Button label="Share your shop" onPress={() => navigation.navigate('ShopQrCode')} />
      <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

function NotRunningState({ status }: { status: MessengerStatus }): ReactElement {
  const openUrl = useOpenUrl();
  const refresh = useAsyncAction(useRefreshQueries());
  return (
    <EmptyState
      icon={Laptop}
      tone="attention"
      title={
        status.state === 'not_installed' ? 'First, install signal-cli' : 'Waiting for signal-cli'
      }
      message={describeMessengerStatus(status).advice}
    >
      <Button label="Check again" onPress={refresh.run} isBusy={refresh.isPending} />
      <Button
        label="Open the install guide"
        variant="secondary"
        onPress={() => openUrl(INSTALLATION_GUIDE_URL)}
      />
    </EmptyState>
  );
}

function ConnectSignalContent({ status }: { status: MessengerStatus }): ReactElement {
  const registration = useRegistration(status.phoneNumber ?? '');
  const { step, request, codeRequest, outcome } = registration;
  if (status.state === 'connected') return <ConnectedState />;
  if (step === 'code') return <VerificationStep registration={registration} />;
  if (step === 'captcha') {
    const submitCaptcha = (captcha: string): void => codeRequest.run({ ...request, captcha });
    return (
      <CaptchaStep
        purpose="registration"
        submission={{ ...codeRequest, run: submitCaptcha }}
        outcome={outcome}
      />
    );
  }
  const canRegister = status.state === 'not_registered' || status.state === 'signed_out';
  return canRegister ? (
    <PhoneNumberStep registration={registration} />
  ) : (
    <NotRunningState status={status} />
  );
}

export function ConnectSignalScreen(): ReactElement {
  return (
    <Screen width="form">
      <ScreenHeader title="Connect Signal" />
      <OfflineBanner />
      <QueryContent query={useServerStatusQuery()}>
        {({ messenger }) => <ConnectSignalContent status={messenger} />}
      </QueryContent>
    </Screen>
  );
}
