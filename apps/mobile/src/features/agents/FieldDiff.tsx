import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { spacing, useColors } from '../../ui/theme.ts';
import { DetailLine } from '../approvals/DetailLine.tsx';
import type { FieldDescription } from './describeFields.ts';
import { FieldValue } from './FieldValue.tsx';

// At the default text size. Longer values are stacked, each at the card's full width.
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
  previousPhotoId,
  proposedPhotoId,
  isDiscarded,
}: FieldDiffProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const colors = useColors();
  const texts = [previousText, proposedText].filter((text) => text !== null);
  const hasBothValues = texts.length === 2;
  if (!hasBothValues && !previousPhotoId && !proposedPhotoId) {
    return <DetailLine label={label}>{texts.join()}</DetailLine>;
  }

  const isInline =
    hasBothValues && texts.every((text) => text.length * fontScale <= MAX_INLINE_TEXT_LENGTH);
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
          <FieldValue
            tone="neutral"
            caption={hasCaptions ? 'Before' : undefined}
            photoId={previousPhotoId}
            isInline={isInline}
          >
            <Text color="neutral" style={isInline && !isDiscarded && styles.struckText}>
              {previousText}
            </Text>
          </FieldValue>
        )}
        {isInline && <ArrowRight size={18} color={colors.text} />}
        {proposedText !== null && (
          <FieldValue
            tone={proposedTone}
            caption={hasCaptions ? 'After' : undefined}
            photoId={proposedPhotoId}
            isInline={isInline}
          >
            <Text variant={isInline ? 'button' : 'body'} color={proposedTone}>
              {proposedText}
            </Text>
          </FieldValue>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  struckText: { textDecorationLine: 'line-through' },
});
