import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { getButtonState } from '../../connection/useMutation.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible.ts';
import { DocumentList } from './DocumentList.tsx';
import { useDocumentListQuery } from './queries.ts';
import { UploadStatusBanner } from './UploadStatusBanner.tsx';
import { useDocumentUpload } from './useDocumentUpload.ts';

export function DocumentsScreen({ navigation }: DetailScreenProps<'Documents'>): ReactElement {
  const { filePicker } = usePlatformServices();
  const query = useDocumentListQuery();
  const isKeyboardVisible = useIsKeyboardVisible();
  const upload = useDocumentUpload({
    getFile: () => filePicker.pickFile(['pdf', 'image']),
    onUploaded: (file) => navigation.navigate('NewDocument', { file }),
  });
  return (
    <Screen width="form">
      <ScreenHeader title="Documents" />
      <OfflineBanner />
      <UploadStatusBanner status={upload.status} />
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={FileText}
              tone="attention"
              title="No documents yet"
              message="Add certificates and product sheets, and your shop sends them when customers ask. PDF, PNG or JPEG, up to 20 MB."
            />
          ) : (
            <DocumentList documents={items} />
          )
        }
      </QueryContent>
      {query.data && !isKeyboardVisible && (
        <ScreenFooter>
          <ButtonRow>
            <Button
              label="Scan"
              icon={ScanLine}
              variant="secondary"
              isDisabled={upload.isDisabled || upload.isPending}
              onPress={() => navigation.navigate('DocumentScanner')}
            />
            <Button label="Add file" icon={Plus} onPress={upload.run} {...getButtonState(upload)} />
          </ButtonRow>
        </ScreenFooter>
      )}
    </Screen>
  );
}
