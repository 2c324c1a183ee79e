import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { TextPromptSheet } from '../../../forms/TextPromptSheet.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { useShowToast } from '../../../ui/toast/useShowToast.ts';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import { useWalletAction } from '../useWalletAction.ts';

// Only loopback traffic may be unencrypted.
const rpcUrlSchema = z
  .string()
  .trim()
  .regex(
    /^(https:\/\/\S+|http:\/\/127\.0\.0\.1:\d+)?$/,
    'Enter an address that starts with https://',
  );

export function RpcUrlRow(): ReactElement {
  const wallet = useWallet();
  const { customRpcUrl } = useWalletState().record;
  const showToast = useShowToast();
  const [isEditing, setIsEditing] = useState(false);
  const saveUrl = useWalletAction(async (text: string) => {
    await wallet.setCustomRpcUrl(text.trim() || null);
    setIsEditing(false);
    showToast('success', 'Provider saved');
  });

  return (
    <>
      <ListRow
        title="Network provider"
        value={customRpcUrl === null ? 'Public' : 'Your own'}
        leading={<IconTile icon={Globe} />}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptSheet
          title="Network provider"
          message="Use your own Base provider instead of the public ones."
          field={{
            label: 'RPC address',
            hint: 'Leave it empty to use the public providers.',
            placeholder: 'https://',
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          initialText={customRpcUrl ?? ''}
          schema={rpcUrlSchema}
          mutation={{ ...saveUrl, isDisabled: false }}
          confirmButton={{ label: 'Save provider' }}
          dismissLabel="Cancel"
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
