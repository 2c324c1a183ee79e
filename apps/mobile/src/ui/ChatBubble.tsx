import type { StyledText } from '@shop/core/messages/markup';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Text } from './Text.tsx';
import { radii, spacing, useColors } from './theme.ts';

const CHAT_BUBBLE_COLORS = {
  accent: { fill: 'accent', text: 'onAccent' },
  tinted: { fill: 'successFill', text: 'text' },
  surface: { fill: 'surface', text: 'text' },
  /** For a bubble on a card. */
  muted: { fill: 'surfaceMuted', text: 'text' },
} as const;

interface ChatBubbleProps extends StyledText {
  side: 'start' | 'end';
  variant: keyof typeof CHAT_BUBBLE_COLORS;
  /** Shown above the text. */
  children?: ReactNode;
}

function renderTextRuns({ text, boldRanges }: StyledText): ReactNode[] {
  const runs: ReactNode[] = [];
  let offset = 0;
  for (const { start, length } of boldRanges) {
    runs.push(
      text.slice(offset, start),
      <NativeText key={start} style={styles.bold}>
        {text.slice(start, start + length)}
      </NativeText>,
    );
    offset = start + length;
  }
  return [...runs, text.slice(offset)];
}

export function ChatBubble({ side, variant, children, ...content }: ChatBubbleProps): ReactElement {
  const { fill, text: textColor } = CHAT_BUBBLE_COLORS[variant];
  return (
    <View style={[styles.bubble, styles[side], { backgroundColor: useColors()[fill] }]}>
      {children}
      {content.text !== '' && (
        <Text color={textColor} selectable>
          {renderTextRuns(content)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  start: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  end: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  bold: { fontWeight: '700' },
});
