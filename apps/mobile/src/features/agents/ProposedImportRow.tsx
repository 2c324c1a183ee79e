import type { ImportRowChange } from '@shop/core/api/agentChanges';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardBlock } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { DetailLine } from '../approvals/DetailLine.tsx';
import { describeFields } from './describeFields.ts';

interface ProposedImportRowProps {
  row: ImportRowChange;
  currency: string;
}

export function ProposedImportRow({ row, currency }: ProposedImportRowProps): ReactElement {
  const action = row.productId === null ? 'create' : 'update';
  const descriptions = describeFields(row.changes, action, { currency, nameById: {} });
  return (
    <CardBlock>
      <View accessible style={styles.row}>
        <Text variant="bodyMedium">{row.name}</Text>
        {descriptions.map(({ label, previousText, proposedText }) => (
          <DetailLine key={label} label={label}>
            {[previousText, proposedText].filter((text) => text !== null).join(' → ')}
          </DetailLine>
        ))}
      </View>
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
