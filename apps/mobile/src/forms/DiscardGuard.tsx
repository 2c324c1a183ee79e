import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

const UNSAVED_CHANGES_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you changed here hasn’t been saved.',
  confirmLabel: 'Discard changes',
  dismissLabel: 'Keep editing',
};

interface DiscardGuardProps {
  isActive: boolean;
  prompt?: typeof UNSAVED_CHANGES_PROMPT;
}

/** While active, asks before Cancel, the back gesture or the Android back button leaves the screen. */
export function DiscardGuard({
  isActive,
  prompt = UNSAVED_CHANGES_PROMPT,
}: DiscardGuardProps): ReactElement | null {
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
      title={prompt.title}
      message={prompt.message}
      confirmButton={{ label: prompt.confirmLabel, variant: 'destructive', onPress: handleDiscard }}
      dismissLabel={prompt.dismissLabel}
      onClose={() => setBlockedAction(null)}
    />
  );
}
