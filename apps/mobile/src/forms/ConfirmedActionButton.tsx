import { useState, type ReactElement } from 'react';
import { getButtonState, type Mutation } from '../connection/useMutation.ts';
import { Button, type ButtonProps } from '../ui/Button.tsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

export interface ConfirmedActionButtonProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant'
> {
  confirmation: {
    title: string;
    message: string;
    /** Defaults to the button's label. */
    confirmLabel?: string;
    dismissLabel: string;
  };
  mutation: Mutation;
}

/** Runs `mutation` once the owner has confirmed it in a sheet. */
export function ConfirmedActionButton({
  confirmation,
  mutation,
  ...buttonProps
}: ConfirmedActionButtonProps): ReactElement {
  const { confirmLabel = buttonProps.label, ...sheetProps } = confirmation;
  const confirmVariant = buttonProps.variant === 'destructiveSecondary' ? 'destructive' : 'primary';
  const [isConfirming, setIsConfirming] = useState(false);

  // The sheet closes first, because iOS cannot dismiss a screen and a sheet above it at once.
  function handleConfirm(): void {
    setIsConfirming(false);
    mutation.run();
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={() => setIsConfirming(true)}
        {...getButtonState(mutation)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheetProps}
          confirmButton={{ label: confirmLabel, variant: confirmVariant, onPress: handleConfirm }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
