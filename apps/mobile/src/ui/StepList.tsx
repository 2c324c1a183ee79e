import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card.tsx';
import { ListRow } from './ListRow.tsx';
import { Text } from './Text.tsx';
import { createThemedStyles, radii } from './theme.ts';

/** Numbered instructions. */
export function StepList({
  steps,
}: {
  steps: readonly { title: string; subtitle?: string }[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
            <View style={styles.number}>
              <Text variant="secondaryStrong" color="success" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.successFill,
  },
}));
