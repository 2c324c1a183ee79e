import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { FormScreen } from '../../forms/FormScreen.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { DocumentFieldsCard } from './DocumentFieldsCard.tsx';
import { formatFileSize } from './documentLabels.ts';
import { useDocumentForm } from './useDocumentForm.ts';

export function NewDocumentScreen({ route }: DetailScreenProps<'NewDocument'>): ReactElement {
  const { file } = route.params;
  // Leaving discards the upload, so it counts as an unsaved change.
  const controller = { ...useDocumentForm(null, file), hasUnsavedChanges: true };
  return (
    <FormScreen title="New document" controller={controller}>
      <Card>
        <ListRow
          leading={<IconTile icon={FileCheck} tone="success" />}
          title={file.name || 'Scanned pages'}
          titleLineCount={2}
          subtitle={`Uploaded · ${formatFileSize(file.sizeBytes)}`}
        />
      </Card>
      <DocumentFieldsCard form={controller.form} />
    </FormScreen>
  );
}
