import type { SendFailureCode, UndeliveredMessage } from '@shop/core/api/messenger';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { CardBlock } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { spacing } from '../../ui/theme.ts';

const REASON_BY_FAILURE_CODE: Record<SendFailureCode, string> = {
  unavailable: 'Signal couldn’t be reached.',
  rate_limited: 'Signal is limiting your shop’s messages.',
  unregistered: 'This person is no longer on Signal.',
  rejected: 'Signal couldn’t send this message.',
  identity_changed: 'Their safety number changed. Confirm them in Chats to send it.',
};

export function UndeliveredMessageRow({ message }: { message: UndeliveredMessage }): ReactElement {
  const { id, failureCode, isSuspended } = message;
  const recipientName = message.recipientName || 'Customer';
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({
    sendRequest: (client) => client.retryMessage(id),
    successMessage: 'Trying again',
  });
  const discard = useMutation({
    sendRequest: (client) => client.discardMessage(id),
    successMessage: 'Message cancelled',
  });

  function handleConfirm(): void {
    setIsConfirming(false);
    discard.run();
  }

  return (
    <CardBlock>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="bodyMedium">{recipientName}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDayAndTime(message.createdAt)}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {message.text.replace(/\s+/g, ' ') || 'Attachment'}
        </Text>
        <Text variant="secondaryStrong" color="attention">
          {REASON_BY_FAILURE_CODE[failureCode] + (isSuspended ? '' : ' The shop keeps trying.')}
        </Text>
        <View style={[styles.line, styles.actions]}>
          <TextButton
            label="Don’t send"
            variant="secondaryStrong"
            color="critical"
            onPress={() => setIsConfirming(true)}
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
      {isConfirming && (
        <ConfirmSheet
          title={`Cancel this message to ${recipientName}?`}
          message="They’ll never get it. Their later messages no longer wait for it."
          confirmButton={{
            label: 'Cancel message',
            variant: 'destructive',
            onPress: handleConfirm,
          }}
          dismissLabel="Keep message"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  actions: { marginHorizontal: -spacing.xs, marginBottom: -spacing.md },
});
