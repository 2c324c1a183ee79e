import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { typography, useColors } from '../../../ui/theme.ts';

interface AmountInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** Shrinks long amounts, so that 18 decimals fit the smallest phone. */
function getFontSize(characterCount: number): number {
  if (characterCount <= 7) return 56;
  if (characterCount <= 10) return typography.amount.fontSize;
  return characterCount <= 13 ? typography.largeTitle.fontSize : 19;
}

export function AmountInput({
  label,
  value,
  isInvalid,
  onChangeText,
}: AmountInputProps): ReactElement {
  const colors = useColors();
  const color = isInvalid ? colors.critical : colors.text;
  return (
    <TextInput
      aria-label={label}
      value={value}
      // In many regions the decimal keypad has only a comma.
      onChangeText={(text) => onChangeText(text.trim().replace(',', '.'))}
      placeholder="0"
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      inputMode="decimal"
      maxFontSizeMultiplier={1.2}
      autoFocus
      style={[styles.input, { color, fontSize: getFontSize(value.length) }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', minHeight: 80, padding: 0, fontWeight: '700', textAlign: 'center' },
});
