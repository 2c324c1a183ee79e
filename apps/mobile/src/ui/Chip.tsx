import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { Text } from './Text.tsx';
import { PRESSED_OPACITY, radii, spacing, useColors } from './theme.ts';

const MAX_CHIP_FONT_SCALE = 1.5;

const COLORS_BY_VARIANT = {
  surface: { fill: 'surface', labelColor: 'text', countColor: 'textSecondary' },
  /** For a chip on a card. */
  muted: { fill: 'surfaceMuted', labelColor: 'text', countColor: 'textSecondary' },
  selected: { fill: 'text', labelColor: 'background', countColor: 'background' },
} as const;

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onPress' | 'onLayout'> {
  label: string;
  /** Shown after the label unless it is zero. */
  count?: number;
  variant: keyof typeof COLORS_BY_VARIANT;
}

export function Chip({ label, count = 0, variant, ...pressableProps }: ChipProps): ReactElement {
  const { fill, labelColor, countColor } = COLORS_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
    >
      <View style={[styles.chip, { backgroundColor: useColors()[fill] }]}>
        <Text
          variant="secondaryStrong"
          color={labelColor}
          maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
        >
          {label}
          {count > 0 && (
            <Text
              variant="secondary"
              color={countColor}
              maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
            >
              {` ${count.toLocaleString('en')}`}
            </Text>
          )}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexShrink: 1, paddingVertical: 5 },
  pressed: { opacity: PRESSED_OPACITY },
  chip: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.full },
});
