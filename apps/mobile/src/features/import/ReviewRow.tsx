import type { RowEdit } from '@shop/core/import/applyRowEdit';
import type { ReviewedRow, RowStatus } from '@shop/core/import/reviewRows';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { SEPARATOR_WIDTH } from '../../ui/Card.tsx';
import { CheckCircle } from '../../ui/CheckCircle.tsx';
import { useIsLargeText } from '../../ui/layout.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, PRESSED_OPACITY, spacing, useColors } from '../../ui/theme.ts';
import { describeRowChanges, describeRowErrors, describeRowWarnings } from './describeRow.ts';

const BADGE_BY_STATUS: Record<Exclude<RowStatus, 'invalid'>, BadgeProps> = {
  new: { label: 'New', tone: 'success' },
  update: { label: 'Update', tone: 'info' },
  unchanged: { label: 'No change', tone: 'neutral' },
  excluded: { label: 'Left out', tone: 'neutral' },
};

interface ReviewRowProps {
  row: ReviewedRow;
  currency: string;
  onOpen: (row: ReviewedRow) => void;
  onEdit: (rowNumber: number, edit: RowEdit) => void;
}

/** Unlike a `ListRow` it has two controls: the mark includes the row, and the rest opens it. */
export function ReviewRow({ row, currency, onOpen, onEdit }: ReviewRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { status, draft } = row;
  const isInvalid = status === 'invalid';
  const isIncluded = status !== 'excluded';
  const title = draft.name || 'No name';
  return (
    <View style={[styles.row, isInvalid && styles.invalidRow]}>
      <Pressable
        role="checkbox"
        aria-label={`Include ${title}`}
        aria-checked={isIncluded}
        onPress={() => onEdit(draft.rowNumber, { isExcluded: isIncluded })}
        style={({ pressed }) => [styles.mark, pressed && styles.pressed]}
      >
        {isInvalid ? (
          <CircleAlert size={24} color={colors.critical} />
        ) : (
          <CheckCircle isChecked={isIncluded} />
        )}
      </Pressable>
      <Pressable
        role="button"
        onPress={() => onOpen(row)}
        style={({ pressed }) => [
          styles.body,
          !isLargeText && styles.inlineBody,
          pressed && styles.pressed,
        ]}
      >
        <View style={!isLargeText && styles.inlineTexts}>
          <Text
            variant="bodyMedium"
            color={isIncluded ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="secondary" color={isInvalid ? 'critical' : 'textSecondary'}>
            {isInvalid
              ? `Row ${draft.rowNumber}: ${describeRowErrors(row)}`
              : describeRowChanges(row, currency)}
          </Text>
          {isIncluded && draft.warnings.length > 0 && (
            <Text variant="secondary" color="attention">
              {describeRowWarnings(row)}
            </Text>
          )}
        </View>
        {isInvalid ? (
          <Text variant="button" color="accent">
            Fix
          </Text>
        ) : (
          <Badge {...BADGE_BY_STATUS[status]} />
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  // The suffix is 45% opacity.
  invalidRow: { backgroundColor: `${colors.criticalFill}73` },
  pressed: { opacity: PRESSED_OPACITY },
  mark: { justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.md },
  body: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: 11,
    paddingRight: spacing.lg,
    borderTopWidth: SEPARATOR_WIDTH,
    borderTopColor: colors.separator,
  },
  inlineBody: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
}));
