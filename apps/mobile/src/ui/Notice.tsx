import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { TextButton } from './TextButton.tsx';
import { radii, spacing, useColors, type Tone } from './theme.ts';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement.ts';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

export function Notice({
  tone,
  icon: Icon = Info,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isWarning = tone === 'critical' || tone === 'attention';
  useVoiceOverAnnouncement(isWarning ? (title ?? message) : null);
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon size={20} color={colors[tone]} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} variant="secondaryStrong" color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
});
