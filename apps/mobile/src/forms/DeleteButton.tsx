import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { getButtonState, type Mutation } from '../connection/useMutation.ts';
import { Button } from '../ui/Button.tsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

interface DeleteButtonProps {
  /** The kind of record, such as `product`. */
  recordType: string;
  recordName: string;
  consequence: string;
  deletion: Mutation;
}

export function DeleteButton({
  recordType,
  recordName,
  consequence,
  deletion,
}: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const label = `Delete ${recordType}`;

  // The sheet closes first, because iOS cannot dismiss an editor and a sheet above it at once.
  function handleConfirm(): void {
    setIsConfirming(false);
    deletion.run();
  }

  return (
    <>
      <Button
        label={label}
        icon={Trash}
        variant="destructiveSecondary"
        onPress={() => setIsConfirming(true)}
        {...getButtonState(deletion)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${recordName}?`}
          message={consequence}
          confirmButton={{ label, variant: 'destructive', onPress: handleConfirm }}
          dismissLabel={`Keep ${recordType}`}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
