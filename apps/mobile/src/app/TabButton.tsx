import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useInboxCount } from '../features/inbox/useInboxChoices.ts';
import { useDetailNavigation } from '../navigation/useDetailNavigation.ts';
import { PRESSED_OPACITY } from '../ui/theme.ts';
import type { TabName } from './tabs.ts';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens a tab, or returns to its first screen when it is already open. */
export function TabButton({ name, isSelected, style, children }: TabButtonProps): ReactElement {
  const navigation = useNavigation();
  const { closeDetail } = useDetailNavigation();
  const inboxCount = useInboxCount();
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      aria-valuetext={name === 'Inbox' && inboxCount > 0 ? `${inboxCount} waiting` : undefined}
      onPress={() => (isSelected ? closeDetail() : navigation.navigate(name))}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
