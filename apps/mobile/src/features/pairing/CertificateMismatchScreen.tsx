import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { describeError } from '../../connection/describeError.ts';
import { useSession } from '../../connection/sessionContext.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { EnterAddressButton } from '../server-address/EnterAddressButton.tsx';

export function CertificateMismatchScreen(): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const verification = useAsyncAction(useSession().verifyServer, (error) =>
    showToast('error', describeError(error)),
  );

  return (
    <Screen width="form">
      <EmptyState
        icon={ShieldAlert}
        tone="critical"
        title="We can’t verify this server"
        message="Its certificate has changed, so nothing was sent. If you reinstalled the shop server, pair again. If not, check which network you’re on."
      >
        <Button label="Pair again" icon={ScanLine} onPress={() => navigation.navigate('Pairing')} />
        <Button
          label="Try again"
          variant="secondary"
          onPress={verification.run}
          isBusy={verification.isPending}
        />
        <EnterAddressButton label="Enter another address" variant="secondary" />
      </EmptyState>
      <ScreenFooter isPlain>
        <TextButton label="Open wallet" onPress={() => navigation.navigate('Wallet')} />
      </ScreenFooter>
    </Screen>
  );
}
