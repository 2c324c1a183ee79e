import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Mutation } from '../connection/useMutation.ts';
import { DestructiveButton } from './DestructiveButton.tsx';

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
  return (
    <DestructiveButton
      label={`Delete ${recordType}`}
      icon={Trash}
      confirmation={{
        title: `Delete ${recordName}?`,
        message: consequence,
        dismissLabel: `Keep ${recordType}`,
      }}
      mutation={deletion}
    />
  );
}
