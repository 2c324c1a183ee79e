import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { IsPaneRootContext, ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

export function ImportHeader({ isScanning = false }: { isScanning?: boolean }): ReactElement {
  const navigation = useNavigation();
  // The header of a tablet's detail pane has no Cancel of its own.
  const isPaneRoot = useContext(IsPaneRootContext);
  return (
    <ScreenHeader title={isScanning ? 'Scan pages' : 'Review import'} dismissal="cancel">
      {isPaneRoot && (
        <TextButton label="Cancel" variant="body" onPress={() => navigation.goBack()} />
      )}
    </ScreenHeader>
  );
}
