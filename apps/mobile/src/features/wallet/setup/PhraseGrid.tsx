import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/Card.tsx';
import { useIsLargeText } from '../../../ui/layout.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles, radii, spacing } from '../../../ui/theme.ts';

export function PhraseGrid({ words }: { words: string[] }): ReactElement {
  const styles = useStyles();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Card isPadded>
      <View style={styles.grid}>
        {words.map((word, index) => (
          <View
            key={index}
            accessible
            aria-label={`Word ${index + 1}: ${word}`}
            style={[styles.cell, { flexBasis }]}
          >
            <Text variant="secondary" color="textSecondary" isTabular style={styles.number}>
              {index + 1}
            </Text>
            <Text variant="bodyMedium">{word}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  number: { minWidth: 22, textAlign: 'right' },
}));
