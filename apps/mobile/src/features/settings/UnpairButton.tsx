import type { ReactElement } from 'react';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Button } from '../../ui/Button.tsx';

const CONFIRMATION = {
  title: 'Unpair this device?',
  message:
    'Your shop keeps running on your computer, and a wallet stays on this device. You’ll need a new pairing code to open the shop here again.',
  confirmLabel: 'Unpair',
  dismissLabel: 'Stay paired',
};

export function UnpairButton(): ReactElement {
  const sessionManager = useSessionManager();
  return (
    <ConfirmedAction
      confirmation={CONFIRMATION}
      isDestructive
      onConfirm={() => void sessionManager.unpairDevice()}
    >
      {(openSheet) => (
        <Button label="Unpair this device" variant="destructiveSecondary" onPress={openSheet} />
      )}
    </ConfirmedAction>
  );
}
