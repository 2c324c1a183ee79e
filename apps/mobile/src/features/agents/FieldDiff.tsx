import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme.ts';
import type { FieldDescription } from './describeFields.ts';

// Longer values are stacked, each at the card's full width.
const MAX_INLINE_TEXT_LENGTH = 11;

interface FieldDiffProps extends FieldDescription {
  /** True when the proposed value was never applied. */
  isDiscarded: boolean;
}

/** One field's value before and after a change. A value is never truncated. */
export function FieldDiff({
  label,
  previousText,
  proposedText,
  isDiscarded,
}: FieldDiffProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const texts = [previousText, proposedText].filter((text) => text !== null);
  const hasBothValues = texts.length === 2;
  const isInline = hasBothValues && texts.every((text) => text.length <= MAX_INLINE_TEXT_LENGTH);
  const hasCaptions = hasBothValues && !isInline;
  const proposedTone = isDiscarded ? 'neutral' : 'success';
  return (
    <View
      accessible
      aria-label={`${label}: ${hasBothValues ? 'from ' : ''}${texts.join(' to ')}`}
      style={styles.stack}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={isInline ? styles.row : styles.stack}>
        {previousText !== null && (
          <View style={[styles.value, styles.neutral, isInline && styles.column]}>
            {hasCaptions && (
              <Text variant="captionStrong" color="neutral">
                Before
              </Text>
            )}
            <Text color="neutral" style={isInline && !isDiscarded && styles.struckText}>
              {previousText}
            </Text>
          </View>
        )}
        {isInline && <ArrowRight size={18} color={colors.text} />}
        {proposedText !== null && (
          <View style={[styles.value, styles[proposedTone], isInline && styles.column]}>
            {hasCaptions && (
              <Text variant="captionStrong" color={proposedTone}>
                After
              </Text>
            )}
            <Text variant={isInline ? 'button' : 'body'} color={proposedTone}>
              {proposedText}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
  value: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.tile },
  neutral: { backgroundColor: colors.neutralFill },
  success: { backgroundColor: colors.successFill },
  struckText: { textDecorationLine: 'line-through' },
}));
