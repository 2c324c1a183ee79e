import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxCountBadge } from '../features/inbox/InboxCountBadge.tsx';
import { ShopIdentity } from '../features/profile/ShopIdentity.tsx';
import { Text } from '../ui/Text.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../ui/theme.ts';
import { TabButton } from './TabButton.tsx';
import { TAB_NAMES, TABS, type TabName } from './tabs.ts';

function SidebarItem({ name, isSelected }: { name: TabName; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { icon: Icon } = TABS[name];
  const color = isSelected ? 'success' : 'text';
  return (
    <TabButton
      name={name}
      isSelected={isSelected}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon size={22} strokeWidth={1.8} color={useColors()[color]} />
      <Text variant="bodyMedium" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {name}
      </Text>
      {name === 'Inbox' && <InboxCountBadge />}
    </TabButton>
  );
}

export function Sidebar({ tabName }: { tabName: TabName }): ReactElement {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;
  return (
    <View style={[styles.sidebar, { paddingTop }]}>
      <ShopIdentity nameVariant="button" />
      <View role="tablist" style={styles.items}>
        {TAB_NAMES.map((name) => (
          <SidebarItem key={name} name={name} isSelected={name === tabName} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: {
    width: 220,
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
    backgroundColor: colors.surface,
  },
  items: { gap: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
  selected: { backgroundColor: colors.successFill },
}));
