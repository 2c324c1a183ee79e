import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { MIN_TOUCH_SIZE, spacing } from './theme.ts';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

/** An explanation under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
