import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text.tsx';
import { TABS, type TabName } from './tabs.ts';

/** Has no illustration, since the list beside it may show an `EmptyState`. */
export function EmptyDetailPane({ tabName }: { tabName: TabName }): ReactElement {
  return (
    <View style={styles.pane}>
      <Text color="textSecondary" align="center">
        {TABS[tabName].emptyPaneText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
