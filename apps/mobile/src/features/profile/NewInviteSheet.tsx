import { createInviteSchema, MAX_INVITE_LABEL_LENGTH, type Invite } from '@shop/core/api/invites';
import type { ReactElement } from 'react';
import { useMutation } from '../../connection/useMutation.ts';
import { TextPromptSheet } from '../../forms/TextPromptSheet.tsx';
import { useRecordId } from '../../forms/useRecordId.ts';

interface NewInviteSheetProps {
  onCreate: (invite: Invite) => void;
  onClose: () => void;
}

export function NewInviteSheet({ onCreate, onClose }: NewInviteSheetProps): ReactElement {
  const id = useRecordId(null);
  const creation = useMutation({
    sendRequest: (client, label: string) => client.createInvite({ id, label }),
    successMessage: 'Invite created',
    onSuccess: onCreate,
  });
  return (
    <TextPromptSheet
      title="New invite"
      field={{
        label: 'Who is it for?',
        hint: 'Only you see this name.',
        lengthLimit: MAX_INVITE_LABEL_LENGTH,
        autoCapitalize: 'words',
        autoFocus: true,
        enterKeyHint: 'done',
      }}
      schema={createInviteSchema.shape.label}
      mutation={creation}
      confirmButton={{ label: 'Create invite' }}
      dismissLabel="Cancel"
      onClose={onClose}
    />
  );
}
