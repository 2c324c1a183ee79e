import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { useShowToast } from '../../../ui/toast/useShowToast.ts';
import { useWalletManager } from '../state/walletContext.ts';
import { useWalletAction } from '../useWalletAction.ts';

function RemoveWalletSheet({ onClose }: { onClose: () => void }): ReactElement {
  const manager = useWalletManager();
  const showToast = useShowToast();
  const [hasWrittenPhrase, setHasWrittenPhrase] = useState(false);
  const removal = useWalletAction(async () => {
    if (await manager.removeWallet()) showToast('success', 'Wallet removed from this device');
  });
  return (
    <ConfirmSheet
      title="Remove this wallet?"
      message="This erases its recovery phrase from this device. A shop that uses this wallet keeps being paid into it."
      confirmButton={{
        label: 'Remove wallet',
        variant: 'destructive',
        onPress: removal.run,
        isBusy: removal.isPending,
        isDisabled: !hasWrittenPhrase,
      }}
      dismissLabel="Keep wallet"
      onClose={onClose}
    >
      <Notice
        tone="critical"
        icon={TriangleAlert}
        message="Without your written words, the balance and any uncollected takings are lost for good."
      />
      <Card>
        <SwitchRow
          title="I have my recovery phrase"
          value={hasWrittenPhrase}
          onChange={setHasWrittenPhrase}
        />
      </Card>
    </ConfirmSheet>
  );
}

export function RemoveWalletButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Remove wallet from this device"
        variant="destructiveSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RemoveWalletSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
