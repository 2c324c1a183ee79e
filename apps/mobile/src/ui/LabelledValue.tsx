import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { spacing } from './theme.ts';

interface LabelledValueProps {
  label: string;
  value: string;
  isStrong?: boolean;
}

/** One line of a breakdown, such as a subtotal. */
export function LabelledValue({
  label,
  value,
  isStrong = false,
}: LabelledValueProps): ReactElement {
  const textProps = isStrong
    ? ({ variant: 'heading' } as const)
    : ({ variant: 'secondary', color: 'textSecondary' } as const);
  return (
    <View accessible style={styles.row}>
      <Text {...textProps} style={styles.label}>
        {label}
      </Text>
      <Text {...textProps} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves below it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
