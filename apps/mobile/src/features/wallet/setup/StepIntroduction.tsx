import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';

export function StepIntroduction({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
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
