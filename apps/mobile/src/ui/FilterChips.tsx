import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './Chip.tsx';
import { useContentColumnStyle } from './Screen.tsx';
import { spacing } from './theme.ts';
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
    <View style={[useContentColumnStyle(), styles.container]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            label={choice.label}
            count={choice.count}
            variant={choice.value === value ? 'selected' : 'surface'}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByValue((offsets) => ({ ...offsets, [choice.value]: layout.x }))
            }
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips scroll under the screen margins.
  container: { paddingHorizontal: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
