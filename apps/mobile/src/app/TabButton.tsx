import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useInboxCount } from '../features/inbox/useInboxChoices.ts';
import { PRESSED_OPACITY } from '../ui/theme.ts';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { TabName } from './tabs.ts';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Closes the detail screens of the current tab. */
export const PopToTabRootContext = createContext<(() => void) | null>(null);

/** Opens a tab, or returns to its first screen when it is already open. */
export function TabButton({ name, isSelected, style, children }: TabButtonProps): ReactElement {
  const navigation = useNavigation();
  const popToTabRoot = useRequiredContext(PopToTabRootContext, 'PopToTabRootContext');
  const inboxCount = useInboxCount();
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      aria-valuetext={name === 'Inbox' && inboxCount > 0 ? `${inboxCount} waiting` : undefined}
      onPress={() => (isSelected ? popToTabRoot() : navigation.navigate(name))}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
