import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { WalletOverviewScreen } from './overview/WalletOverviewScreen.tsx';
import { ReceiveScreen } from './receive/ReceiveScreen.tsx';
import type { WalletParamList } from './routes.ts';
import { SendAmountScreen } from './send/SendAmountScreen.tsx';
import { SendRecipientScreen } from './send/SendRecipientScreen.tsx';
import { SendReviewScreen } from './send/SendReviewScreen.tsx';
import { SendScannerScreen } from './send/SendScannerScreen.tsx';
import { WalletSettingsScreen } from './settings/WalletSettingsScreen.tsx';
import { CreateWalletScreen } from './setup/CreateWalletScreen.tsx';
import { RestoreWalletScreen } from './setup/RestoreWalletScreen.tsx';
import { WalletSetupScreen } from './setup/WalletSetupScreen.tsx';
import { useWalletManager, useWalletPresence, WalletContext } from './state/walletContext.ts';
import { SweepScreen } from './sweep/SweepScreen.tsx';
import { CancelTransactionScreen } from './transactions/CancelTransactionScreen.tsx';

const Stack = createNativeStackNavigator<WalletParamList>();

interface WalletNavigatorProps {
  /** Called once the device has an open wallet. */
  onWalletReady?: () => void;
}

export function WalletNavigator({ onWalletReady }: WalletNavigatorProps): ReactElement {
  const manager = useWalletManager();
  const presence = useWalletPresence();
  const wallet = presence.status === 'ready' ? presence.wallet : null;
  useEffect(() => {
    void manager.loadWallet();
  }, [manager]);
  useEffect(() => {
    if (wallet) onWalletReady?.();
  }, [wallet, onWalletReady]);

  return (
    <WalletContext value={wallet}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {wallet ? (
          <>
            <Stack.Screen name="WalletOverview" component={WalletOverviewScreen} />
            <Stack.Screen name="WalletSettings" component={WalletSettingsScreen} />
            <Stack.Screen name="Receive" component={ReceiveScreen} />
            <Stack.Screen name="SendRecipient" component={SendRecipientScreen} />
            <Stack.Screen name="SendScanner" component={SendScannerScreen} />
            <Stack.Screen name="SendAmount" component={SendAmountScreen} />
            <Stack.Screen name="SendReview" component={SendReviewScreen} />
            <Stack.Screen name="CancelTransaction" component={CancelTransactionScreen} />
            <Stack.Screen name="Sweep" component={SweepScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="WalletSetup" component={WalletSetupScreen} />
            <Stack.Screen name="CreateWallet" component={CreateWalletScreen} />
            <Stack.Screen name="RestoreWallet" component={RestoreWalletScreen} />
          </>
        )}
      </Stack.Navigator>
    </WalletContext>
  );
}
