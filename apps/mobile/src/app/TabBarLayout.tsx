import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxCountBadge } from '../features/inbox/InboxCountBadge.tsx';
import { HasTabBarContext } from '../ui/Screen.tsx';
import { Text } from '../ui/Text.tsx';
import { createThemedStyles, spacing, useColors } from '../ui/theme.ts';
import { TabButton } from './TabButton.tsx';
import { TAB_NAMES, TABS, type TabName } from './tabs.ts';

function TabBarItem({ name, isSelected }: { name: TabName; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { icon: Icon } = TABS[name];
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <TabButton name={name} isSelected={isSelected} style={styles.item}>
      <Icon size={24} strokeWidth={isSelected ? 2.3 : 1.8} color={useColors()[color]} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
      {name === 'Inbox' && <InboxCountBadge style={styles.badge} />}
    </TabButton>
  );
}

interface TabBarLayoutProps {
  tabName: TabName;
  isTabBarVisible?: boolean;
  children: ReactNode;
}

export function TabBarLayout({
  tabName,
  isTabBarVisible = true,
  children,
}: TabBarLayoutProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={styles.container}>
      <HasTabBarContext value={isTabBarVisible}>{children}</HasTabBarContext>
      {isTabBarVisible && (
        <View role="tablist" style={[styles.tabBar, { paddingBottom }]}>
          {TAB_NAMES.map((name) => (
            <TabBarItem key={name} name={name} isSelected={name === tabName} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: spacing.xs },
}));
