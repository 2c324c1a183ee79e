import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { spacing } from './theme.ts';

interface StepIntroductionProps {
  title: string;
  message: string;
}

export function StepIntroduction({ title, message }: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs, padding: spacing.xs } });
