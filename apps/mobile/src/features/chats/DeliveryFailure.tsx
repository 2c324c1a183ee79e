import type { SendFailureCode } from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { spacing } from '../../ui/theme.ts';

const REASON_BY_FAILURE_CODE: Record<SendFailureCode, string> = {
  unavailable: 'Signal couldn’t be reached.',
  rate_limited: 'Signal is limiting your shop’s messages.',
  unregistered: 'This person is no longer on Signal.',
  rejected: 'Signal couldn’t send this message.',
  identity_changed: 'Their safety number changed. Confirm them in the chat to send it.',
};

const DISCARD_CONFIRMATION = {
  title: 'Cancel this message?',
  message: 'They’ll never get it. Their later messages no longer wait for it.',
  confirmLabel: 'Cancel message',
  dismissLabel: 'Keep message',
};

interface DeliveryFailureProps {
  messageId: string;
  failureCode: SendFailureCode;
  /** True while the server retries by itself. */
  isRetrying: boolean;
  align?: 'right';
}

function DiscardMessageButton({ messageId }: { messageId: string }): ReactElement {
  const discard = useMutation({
    sendRequest: (client) => client.discardMessage(messageId),
    successMessage: 'Message cancelled',
  });
  return (
    <ConfirmedAction confirmation={DISCARD_CONFIRMATION} isDestructive onConfirm={discard.run}>
      {(openSheet) => (
        <TextButton
          label="Don’t send"
          variant="secondaryStrong"
          color="critical"
          onPress={openSheet}
          {...getButtonState(discard)}
        />
      )}
    </ConfirmedAction>
  );
}

/** Says why a message was not delivered, and offers to retry or discard it. */
export function DeliveryFailure({
  messageId,
  failureCode,
  isRetrying,
  align,
}: DeliveryFailureProps): ReactElement {
  const retry = useMutation({
    sendRequest: (client) => client.retryMessage(messageId),
    successMessage: 'Trying again',
  });
  return (
    <View>
      <Text variant="secondary" color="critical" align={align}>
        {REASON_BY_FAILURE_CODE[failureCode] + (isRetrying ? '\nThe shop keeps trying.' : '')}
      </Text>
      <View style={[styles.buttons, align === 'right' && styles.rightAligned]}>
        {failureCode !== 'identity_changed' && (
          <TextButton
            label="Try again"
            variant="secondaryStrong"
            onPress={retry.run}
            {...getButtonState(retry)}
          />
        )}
        <DiscardMessageButton messageId={messageId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.lg, marginHorizontal: -spacing.xs },
  rightAligned: { justifyContent: 'flex-end' },
});
