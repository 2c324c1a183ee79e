import type { Conversation } from '@shop/core/api/conversations';
import Bot from 'lucide-react-native/icons/bot';
import BotOff from 'lucide-react-native/icons/bot-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonState } from '../../connection/useMutation.ts';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { spacing, useColors } from '../../ui/theme.ts';
import { useSetAssistantPaused } from './queries.ts';

const ACTIVE_STATUS = {
  icon: Bot,
  color: 'textSecondary',
  message: 'The assistant is on',
  actionLabel: 'Pause',
} as const;

const PAUSED_STATUS = {
  icon: BotOff,
  color: 'attention',
  message: 'Assistant paused: they can’t order',
  actionLabel: 'Resume',
} as const;

export function AssistantStatus({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, isAssistantPaused } = conversation;
  const colors = useColors();
  const update = useSetAssistantPaused(id);
  const {
    icon: Icon,
    color,
    message,
    actionLabel,
  } = isAssistantPaused ? PAUSED_STATUS : ACTIVE_STATUS;
  return (
    <View style={styles.row}>
      <Icon size={18} color={colors[color]} />
      <Text variant="secondary" color={color} maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      <TextButton
        label={actionLabel}
        variant="secondaryStrong"
        onPress={() => update.run(!isAssistantPaused)}
        {...getButtonState(update)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
