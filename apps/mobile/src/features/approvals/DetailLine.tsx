import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface DetailLineProps {
  label: string;
  children: string | ReactElement;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailLine({ label, children }: DetailLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <Text variant="secondaryStrong" selectable>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { maxWidth: '100%' },
});
