import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SEPARATOR_WIDTH } from './Card.tsx';
import { useIsLargeText } from './layout.ts';
import { Text } from './Text.tsx';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  spacing,
  useColors,
  type ColorName,
} from './theme.ts';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Truncates the title, at twice this count for large text; by default it wraps in full. */
  titleLineCount?: number;
  subtitle?: string;
  subtitleColor?: ColorName;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Short secondary text at the end of the row. */
  value?: string;
  /** Moves under the title when the row is too narrow for both. */
  trailing?: ReactNode;
  /** Puts `value` and `trailing` under the title, as large text always does. */
  isStacked?: boolean;
  /** A control or mark of fixed size, which always stays at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

function RowContent(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    titleLineCount,
    subtitle,
    subtitleColor = 'textSecondary',
    subtitleLineCount,
    leading,
    value,
    trailing,
    accessory,
    hasChevron,
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || props.isStacked === true;
  return (
    <>
      {leading && <View style={isLargeText ? styles.topLeading : styles.leading}>{leading}</View>}
      <View style={styles.body}>
        <View style={isStacked ? styles.stackedContent : styles.inlineContent}>
          <View style={isStacked ? styles.stackedTexts : styles.inlineTexts}>
            <Text
              variant="bodyMedium"
              color={titleColor}
              numberOfLines={titleLineCount && titleLineCount * (isLargeText ? 2 : 1)}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color={subtitleColor} numberOfLines={subtitleLineCount}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value ? (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
              style={!isStacked && styles.inlineValue}
            >
              {value}
            </Text>
          ) : null}
          {trailing}
        </View>
        {accessory}
        {hasChevron && <ChevronRight size={18} color={colors.outline} />}
      </View>
    </>
  );
}

/** A row of a `Card`. It is a button when it has `onPress`. */
export function ListRow(props: ListRowProps): ReactElement {
  const { onPress, isSelected = false, isDisabled = false } = props;
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  selected: { backgroundColor: colors.surfaceSelected },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: DISABLED_OPACITY },
  leading: { justifyContent: 'center', paddingVertical: spacing.md },
  topLeading: { paddingVertical: spacing.lg },
  body: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 11,
    paddingRight: spacing.lg,
    borderTopWidth: SEPARATOR_WIDTH,
    borderTopColor: colors.separator,
  },
  // Trailing content moves under the title when it would leave the title less than its basis.
  inlineContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  stackedTexts: { alignSelf: 'stretch' },
  inlineTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  inlineValue: { maxWidth: '55%', textAlign: 'right' },
}));
