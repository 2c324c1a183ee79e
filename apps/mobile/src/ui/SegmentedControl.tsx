import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChoiceGroupProps } from './FilterChips.tsx';
import { Text } from './Text.tsx';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing, useColors } from './theme.ts';

const COLORS_BY_VARIANT = {
  surface: {
    track: 'surfaceMuted',
    text: 'textSecondary',
    selectedFill: 'surfaceRaised',
    selectedText: 'text',
  },
  hero: {
    track: 'heroMuted',
    text: 'heroTextSecondary',
    selectedFill: 'heroText',
    selectedText: 'hero',
  },
} as const;

interface SegmentedControlProps<Value> extends ChoiceGroupProps<Value> {
  variant?: keyof typeof COLORS_BY_VARIANT;
}

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { track, text, selectedFill, selectedText } = COLORS_BY_VARIANT[variant];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[track] }]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors[selectedFill] }]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? selectedText : text}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {choice.count
                  ? `${choice.label} ${choice.count.toLocaleString('en')}`
                  : choice.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
