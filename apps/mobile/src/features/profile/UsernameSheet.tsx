import { profileFieldsSchema } from '@shop/core/api/profile';
import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../forms/TextPromptSheet.tsx';
import { useSetProfileField } from './queries.ts';

const usernameSchema = profileFieldsSchema.shape.username.min(1, 'Enter a username.');

interface UsernameSheetProps {
  initialUsername: string;
  onClose: () => void;
}

export function UsernameSheet({ initialUsername, onClose }: UsernameSheetProps): ReactElement {
  const update = useSetProfileField('username', {
    successMessage: 'Username saved',
    onSuccess: onClose,
  });
  return (
    <TextPromptSheet
      title="Choose a username"
      field={{
        label: 'Signal username',
        hint: 'Signal adds a number to it, as in my_shop.42.',
        autoCapitalize: 'none',
        autoCorrect: false,
        autoFocus: true,
        enterKeyHint: 'done',
      }}
      initialText={initialUsername}
      schema={usernameSchema}
      mutation={update}
      confirmButton={{ label: 'Save username' }}
      dismissLabel="Cancel"
      onClose={onClose}
    />
  );
}
