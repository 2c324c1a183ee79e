import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxCountBadge } from '../features/inbox/InboxCountBadge.tsx';
import { ShopIdentity } from '../features/profile/ShopIdentity.tsx';
import { Text } from '../ui/Text.tsx';
import { createThemedStyles, PRESSED_OPACITY, radii, spacing, useColors } from '../ui/theme.ts';
import { TAB_NAMES, TABS, type TabName } from './tabs.ts';

function SidebarItem({ name, isSelected }: { name: TabName; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { icon: Icon } = TABS[name];
  const color = isSelected ? 'success' : 'text';
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={({ pressed }) => [
        styles.item,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon size={22} strokeWidth={1.8} color={useColors()[color]} />
      <Text variant="bodyMedium" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {name}
      </Text>
      {name === 'Inbox' && <InboxCountBadge />}
    </Pressable>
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
  pressed: { opacity: PRESSED_OPACITY },
}));
