import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../../ui/theme.ts';
import type { CheckTemplate } from './checkTypes.ts';

interface CheckTemplatePickerProps {
  templates: CheckTemplate[];
  /** The check's message. No template is selected once the owner has edited it. */
  value: string;
  onChange: (message: string) => void;
}

export function CheckTemplatePicker({
  templates,
  value,
  onChange,
}: CheckTemplatePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Template" style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        Template
      </Text>
      {templates.map(({ label, message }) => {
        const isSelected = message === value;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(message)}
            style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
