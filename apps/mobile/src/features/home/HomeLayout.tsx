import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../ui/layout.ts';
import { spacing } from '../../ui/theme.ts';

interface HomeLayoutProps {
  totals: ReactElement;
  tasks: ReactNode;
  orders: ReactElement;
}

/** One column on a phone and two on a tablet, where the totals span both in portrait. */
export function HomeLayout({ totals, tasks, orders }: HomeLayoutProps): ReactElement {
  const { isSplit, hasSidebar } = useWindowLayout();
  const columnStyle = [styles.stack, isSplit && styles.column];
  return (
    <>
      {!hasSidebar && totals}
      <View style={isSplit ? styles.columns : styles.stack}>
        <View style={columnStyle}>
          {hasSidebar && totals}
          {tasks}
        </View>
        <View style={columnStyle}>{orders}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
