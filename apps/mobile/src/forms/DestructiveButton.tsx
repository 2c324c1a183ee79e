import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { getButtonState, type Mutation } from '../connection/useMutation.ts';
import { Button } from '../ui/Button.tsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

interface DestructiveButtonProps {
  label: string;
  icon?: LucideIcon;
  confirmation: { title: string; message: string; dismissLabel: string };
  mutation: Mutation;
}

/** Runs `mutation` once the owner has confirmed it in a sheet. */
export function DestructiveButton({
  label,
  icon,
  confirmation,
  mutation,
}: DestructiveButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  // The sheet closes first, because iOS cannot dismiss a screen and a sheet above it at once.
  function handleConfirm(): void {
    setIsConfirming(false);
    mutation.run();
  }

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="destructiveSecondary"
        onPress={() => setIsConfirming(true)}
        {...getButtonState(mutation)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          confirmButton={{ label, variant: 'destructive', onPress: handleConfirm }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
