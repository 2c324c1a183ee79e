import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme.ts';

/** The part of a card below its heading row. */
export function ApprovalCardBody({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
