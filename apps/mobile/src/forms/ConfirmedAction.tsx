import { useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Names what happens instead, such as "Keep product". */
  dismissLabel: string;
}

interface ConfirmedActionProps {
  confirmation: Confirmation;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Renders the control that opens the sheet. */
  children: (openSheet: () => void) => ReactNode;
}

/** Calls `onConfirm` once the owner has confirmed the action in a sheet. */
export function ConfirmedAction({
  confirmation: { confirmLabel, ...sheetProps },
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmedActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  // The sheet closes first, because iOS cannot dismiss a screen and a sheet above it at once.
  function handleConfirm(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      {children(() => setIsConfirming(true))}
      {isConfirming && (
        <ConfirmSheet
          {...sheetProps}
          confirmButton={{
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
            onPress: handleConfirm,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
