import { CHECK_TYPES, type CheckType } from '@shop/core/api/checks';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing, useColors } from '../../ui/theme.ts';
import { CHECK_TYPE_DEFINITIONS } from './checkTypes.ts';

// At the default text size, the four labels fit in one row from this window width.
const MIN_SINGLE_ROW_WIDTH = 360;

interface CheckTypePickerProps {
  value: CheckType;
  onChange: (type: CheckType) => void;
}

export function CheckTypePicker({ value, onChange }: CheckTypePickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View role="radiogroup" aria-label="Type of check" style={styles.grid}>
      {CHECK_TYPES.map((type) => {
        const { label, icon: Icon } = CHECK_TYPE_DEFINITIONS[type];
        const isSelected = type === value;
        const color = isSelected ? 'success' : 'text';
        return (
          <Pressable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={({ pressed }) => [
              styles.tile,
              hasTwoRows && styles.wideTile,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Icon size={21} color={colors[color]} />
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '40%', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.successFill },
  pressed: { opacity: PRESSED_OPACITY },
}));
