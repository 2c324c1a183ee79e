import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, Text } from './Text.tsx';
import { createThemedStyles, radii, spacing, typography, useColors } from './theme.ts';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement.ts';

// The counter appears once the text reaches this fraction of its limit.
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is not cut off, so a paste never loses its end. */
  lengthLimit?: number;
  /** Turns the return key into Next, which calls this and keeps the keyboard open. */
  onNext?: () => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useVoiceOverAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <CircleAlert size={16} color={useColors().critical} />
      <Text variant="secondary" color="critical" style={styles.flexibleText}>
        {message}
      </Text>
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  lengthLimit = Infinity,
  onNext,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="secondaryStrong" style={styles.flexibleText}>
          {label}
        </Text>
        {length >= lengthLimit * COUNTER_THRESHOLD && (
          <Text
            variant="secondary"
            color={length > lengthLimit ? 'critical' : 'textSecondary'}
            isTabular
          >
            {length}/{lengthLimit}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // A growing field lets the enclosing scroll view keep the caret above the keyboard.
        scrollEnabled={!inputProps.multiline}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  flexibleText: { flex: 1 },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.separator,
    borderRadius: radii.control,
    backgroundColor: colors.background,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.critical },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
