import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { OfflineBanner } from '../connection/OfflineBanner.tsx';
import { getButtonState } from '../connection/useMutation.ts';
import { Screen, ScrollContent } from '../ui/Screen.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { TextButton } from '../ui/TextButton.tsx';
import { DiscardGuard } from './DiscardGuard.tsx';
import type { FormController } from './useRecordForm.ts';

interface FormScreenProps {
  title: string;
  controller: FormController;
  children: ReactNode;
}

/** An editor with Cancel and Save. It asks before discarding edits, and closes once saved. */
export function FormScreen({ title, controller, children }: FormScreenProps): ReactElement {
  const { save, hasUnsavedChanges, isFinished } = controller;
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen width="form">
      <ScreenHeader title={title} dismissal="cancel">
        <TextButton label="Save" onPress={save.run} {...getButtonState(save)} />
      </ScreenHeader>
      <OfflineBanner />
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isActive={hasUnsavedChanges && !isFinished} />
    </Screen>
  );
}
