import type { TranscriptMessage } from '@shop/core/api/conversations';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../format/dates.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing, useColors, type ColorName } from '../../ui/theme.ts';
import { AUTHOR_LABELS } from './messageLabels.ts';

const STATUS_INDICATORS = {
  queued: { label: 'Waiting to send', icon: Clock },
  sent: { label: null, icon: Check },
  undelivered: { label: 'Not delivered', icon: CircleAlert },
  discarded: { label: 'Not sent', icon: Ban },
} as const;

interface MessageFooterProps {
  message: TranscriptMessage;
  color: ColorName;
}

/** The author, time and delivery status of a message. */
export function MessageFooter({ message, color }: MessageFooterProps): ReactElement {
  const colors = useColors();
  const indicator = message.status && STATUS_INDICATORS[message.status];
  const texts = [AUTHOR_LABELS[message.author], formatTime(message.createdAt), indicator?.label];
  return (
    <View style={styles.footer}>
      <Text
        variant="caption"
        color={color}
        align="right"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {texts.filter(Boolean).join(' · ')}
      </Text>
      {indicator && <indicator.icon size={13} color={colors[color]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  text: { flexShrink: 1 },
});
