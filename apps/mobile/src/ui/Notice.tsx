import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './layout.ts';
import { Text } from './Text.tsx';
import { TextButton, type TextButtonProps } from './TextButton.tsx';
import { radii, spacing, useColors, type Tone } from './theme.ts';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement.ts';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: Omit<TextButtonProps, 'color' | 'variant'>;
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
  const isLargeText = useIsLargeText();
  const button = action && <TextButton {...action} variant="secondaryStrong" color={tone} />;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}>
      <View style={isLargeText && styles.topIcon}>
        <Icon size={20} color={colors[tone]} />
      </View>
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {isLargeText && button && <View style={styles.stackedButton}>{button}</View>}
      </View>
      {!isLargeText && button}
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
  topIcon: { alignSelf: 'flex-start', paddingTop: 20 },
  texts: { flex: 1, paddingVertical: spacing.md },
  stackedButton: { alignItems: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.sm },
});
