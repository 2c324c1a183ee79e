import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text.tsx';
import { spacing, useColors } from '../ui/theme.ts';
import { TABS, type TabName } from './tabs.ts';

/** Plainer than an `EmptyState`, since the list beside it may show one. */
export function EmptyDetailPane({ tabName }: { tabName: TabName }): ReactElement {
  const { icon: Icon, emptyPaneText } = TABS[tabName];
  return (
    <View style={styles.pane}>
      <Icon size={40} strokeWidth={1.4} color={useColors().outline} />
      <Text color="textSecondary" align="center">
        {emptyPaneText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
