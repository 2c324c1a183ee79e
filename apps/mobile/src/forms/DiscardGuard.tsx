import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

/** While active, asks before Cancel, the back gesture or the Android back button leaves the screen. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const handleDiscard = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmButton={{ label: 'Discard changes', variant: 'destructive', onPress: handleDiscard }}
      dismissLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
