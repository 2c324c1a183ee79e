import type { StyledText } from '@shop/core/messages/markup';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing, useColors } from '../../ui/theme.ts';

const COLORS_BY_VARIANT = {
  accent: { fill: 'accent', text: 'onAccent' },
  tinted: { fill: 'successFill', text: 'text' },
  surface: { fill: 'surface', text: 'text' },
  muted: { fill: 'surfaceMuted', text: 'text' },
} as const;

export type ChatBubbleVariant = keyof typeof COLORS_BY_VARIANT;

interface ChatBubbleProps extends StyledText {
  side: 'start' | 'end';
  variant: ChatBubbleVariant;
  /** True when the bubble above belongs to the same group. */
  isContinuation?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** Puts `footer` beside the text instead of below it. */
  isFooterInline?: boolean;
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

export function ChatBubble(props: ChatBubbleProps): ReactElement {
  const { side, variant, isContinuation, header, footer, isFooterInline, text } = props;
  const { fill, text: textColor } = COLORS_BY_VARIANT[variant];
  const backgroundColor = useColors()[fill];
  return (
    <View
      style={[
        styles.bubble,
        styles[side],
        isContinuation && styles[`${side}Continuation`],
        isFooterInline && styles.inline,
        { backgroundColor },
      ]}
    >
      {header}
      {text !== '' && (
        <Text color={textColor} selectable style={styles.text}>
          {renderTextRuns(props)}
        </Text>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 2 * radii.card,
    maxWidth: '84%',
    rowGap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  start: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  end: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  startContinuation: { borderTopLeftRadius: spacing.xs },
  endContinuation: { borderTopRightRadius: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'flex-end', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  bold: { fontWeight: '700' },
});
