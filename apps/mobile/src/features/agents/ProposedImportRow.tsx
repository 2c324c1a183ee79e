import type { ImportRowChange } from '@shop/core/api/agentChanges';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { describeFields } from './describeFields.ts';

interface ProposedImportRowProps {
  row: ImportRowChange;
  currency: string;
}

export function ProposedImportRow({ row, currency }: ProposedImportRowProps): ReactElement {
  const action = row.productId === null ? 'create' : 'update';
  const descriptions = describeFields(row.changes, action, { currency, nameById: {} });
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyMedium">{row.name}</Text>
      {descriptions.map(({ label, previousText, proposedText }) => (
        <View key={label} style={styles.line}>
          <Text variant="secondary" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondary" isTabular style={styles.value}>
            {previousText === null ? proposedText : `${previousText} → ${proposedText}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
});
