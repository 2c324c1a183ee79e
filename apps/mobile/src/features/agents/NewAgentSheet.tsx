import {
  createAgentTokenSchema,
  MAX_AGENT_NAME_LENGTH,
  type NewAgentToken,
} from '@shop/core/api/agents';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';
import { useCopyText } from '../../ui/useCopyText.ts';

/**
 * Asks for the agent's name, and then shows its token. Both steps share one sheet, because iOS does
 * not present a modal while another one is being dismissed.
 */
export function NewAgentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  const [name, setName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [newToken, setNewToken] = useState<NewAgentToken | null>(null);
  const creation = useMutation({
    sendRequest: (client) => client.createAgentToken({ name }),
    onSuccess: (token) => setNewToken(token),
  });
  const errorMessage = createAgentTokenSchema.safeParse({ name }).error?.issues[0]?.message;

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (errorMessage === undefined) creation.run();
  }

  return newToken ? (
    <ConfirmSheet
      title={`Token for ${newToken.name}`}
      message="On your computer, put this token in the agent’s SHOP_AGENT_TOKEN setting."
      confirmButton={{
        label: 'Copy token',
        icon: Copy,
        onPress: () => copyText(newToken.token, 'Token copied'),
      }}
      dismissLabel="Done"
      onClose={onClose}
    >
      <View style={styles.tokenBox}>
        <Text variant="secondary" selectable style={styles.token}>
          {newToken.token}
        </Text>
      </View>
      <Notice
        tone="attention"
        icon={TriangleAlert}
        message="You see it only once. If you lose it, revoke this agent and add it again."
      />
    </ConfirmSheet>
  ) : (
    <ConfirmSheet
      title="Add agent"
      message="You’ll see this name beside each of its changes."
      confirmButton={{ label: 'Create token', onPress: handleSubmit, ...getButtonState(creation) }}
      dismissLabel="Cancel"
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="For example, Stock agent"
        lengthLimit={MAX_AGENT_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        value={name}
        error={wasSubmitted ? errorMessage : undefined}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
    </ConfirmSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tokenBox: {
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  token: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
