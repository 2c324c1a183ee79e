import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Text } from './Text.tsx';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  spacing,
  useColors,
  type ColorName,
} from './theme.ts';

export const MAX_TEXT_BUTTON_FONT_SCALE = 1.5;

export interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'button' | 'body' | 'secondaryStrong';
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'accent',
  variant = 'button',
  isDisabled = false,
  isBusy = false,
}: TextButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_TEXT_BUTTON_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
