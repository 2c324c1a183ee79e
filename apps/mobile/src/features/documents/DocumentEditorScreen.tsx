import { useNavigation } from '@react-navigation/native';
import type { ShopDocument } from '@shop/core/api/documents';
import type { ReactElement } from 'react';
import { DeleteButton } from '../../forms/DeleteButton.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useEditedRecord } from '../../forms/useEditedRecord.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { DocumentFieldsCard } from './DocumentFieldsCard.tsx';
import { describeDocumentFile, getDocumentIcon } from './documentLabels.ts';
import { useDeleteDocument, useDocumentListQuery } from './queries.ts';
import { useDocumentForm } from './useDocumentForm.ts';

const TITLE = 'Edit document';

function DocumentForm({ document }: { document: ShopDocument }): ReactElement {
  const navigation = useNavigation();
  const controller = useDocumentForm(document);
  const deletion = useDeleteDocument(document.id, controller.finishEditing);
  return (
    <FormScreen title={TITLE} controller={controller}>
      <Card>
        <ListRow
          leading={<IconTile icon={getDocumentIcon(document)} tone="attention" />}
          title="View document"
          subtitle={describeDocumentFile(document)}
          hasChevron
          onPress={() => navigation.navigate('DocumentViewer', { document })}
        />
      </Card>
      <DocumentFieldsCard form={controller.form} />
      <DeleteButton
        recordType="document"
        recordName={document.label}
        consequence="Customers can no longer ask for it. Copies that were already sent stay in their chats."
        deletion={deletion}
      />
    </FormScreen>
  );
}

export function DocumentEditorScreen({ route }: DetailScreenProps<'DocumentEditor'>): ReactElement {
  const { data, error } = useEditedRecord(useDocumentListQuery(), route.params.documentId);
  return (
    <FormLoader title={TITLE} query={{ data: data ?? undefined, error }}>
      {(document) => <DocumentForm document={document} />}
    </FormLoader>
  );
}
