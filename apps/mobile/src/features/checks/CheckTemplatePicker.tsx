import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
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
  return (
    <View role="radiogroup" aria-label="Template" style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        Template
      </Text>
      <View style={styles.chips}>
        {templates.map(({ label, message }) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={message === value}
            label={label}
            variant={message === value ? 'selected' : 'muted'}
            onPress={() => onChange(message)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  // The chips move below the label together.
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
