import type { SendFailureCode } from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { spacing } from '../../ui/theme.ts';

const FAILURE_DESCRIPTIONS: Record<SendFailureCode, string> = {
  unavailable: 'Signal couldn’t be reached. The shop keeps trying.',
  rate_limited: 'Signal is limiting messages. The shop keeps trying.',
  unregistered: 'This person is no longer on Signal.',
  rejected: 'Signal refused this message.',
  identity_changed: 'Held back until you confirm this person.',
};

interface DeliveryFailureProps {
  messageId: number;
  failureCode: SendFailureCode;
}

export function DeliveryFailure({ messageId, failureCode }: DeliveryFailureProps): ReactElement {
  const retry = useMutation({
    sendRequest: (client) => client.retryMessage(String(messageId)),
    successMessage: 'Trying again',
  });
  const discard = useMutation({
    sendRequest: (client) => client.discardMessage(String(messageId)),
    successMessage: 'This message won’t be sent',
  });
  return (
    <View style={styles.container}>
      <Text variant="captionStrong" color="critical" align="right">
        {FAILURE_DESCRIPTIONS[failureCode]}
      </Text>
      <View style={styles.buttons}>
        <TextButton
          label="Don’t send"
          variant="secondaryStrong"
          color="textSecondary"
          onPress={discard.run}
          {...getButtonState(discard)}
        />
        {failureCode !== 'identity_changed' && (
          <TextButton
            label="Try again"
            variant="secondaryStrong"
            onPress={retry.run}
            {...getButtonState(retry)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.lg },
});
