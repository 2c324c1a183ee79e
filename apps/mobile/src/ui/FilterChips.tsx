import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './Text.tsx';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing } from './theme.ts';
import { useReduceMotion } from './useReduceMotion.ts';

// Leaves part of the previous chip in view.
const SELECTED_CHIP_INSET = 96;

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown after the label unless it is zero. */
  count?: number;
}

export interface ChoiceGroupProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetByValue, setOffsetByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetByValue[value] ?? 0;
  const isAnimated = !useReduceMotion();
  // Another screen can select a chip that is out of view.
  useEffect(() => {
    const x = Math.max(0, selectedOffset - SELECTED_CHIP_INSET);
    scrollViewRef.current?.scrollTo({ x, animated: isAnimated });
  }, [selectedOffset, isAnimated]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetByValue((offsets) => ({ ...offsets, [choice.value]: layout.x }))
              }
              onPress={() => onChange(choice.value)}
              style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="secondaryStrong" color={isSelected ? 'background' : 'text'}>
                  {choice.label}
                  {choice.count ? (
                    <Text
                      variant="secondary"
                      color={isSelected ? 'background' : 'textSecondary'}
                    >{` ${choice.count.toLocaleString('en')}`}</Text>
                  ) : null}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  touchArea: { paddingVertical: 5 },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
