import { MIME_TYPE_BY_FORMAT, type ShopDocument } from '@shop/core/api/documents';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { LoadError } from '../../connection/QueryContent.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { useShareAction } from '../../ui/useShareAction.ts';
import { DocumentPages } from './DocumentPages.tsx';
import { useDownloadedDocument } from './useDownloadedDocument.ts';

interface DocumentViewerProps {
  document: ShopDocument;
  onRetry: () => void;
}

function DocumentViewer({ document, onRetry }: DocumentViewerProps): ReactElement {
  const { pdfRenderer, shareSheet } = usePlatformServices();
  const { data: file, error } = useDownloadedDocument(document);
  const share = useShareAction(async () => {
    if (file) await shareSheet.shareFiles([file.path], MIME_TYPE_BY_FORMAT[document.mime]);
  });

  function renderContent(): ReactElement {
    if (error) return <LoadError error={error} onRetry={onRetry} />;
    if (!file) {
      return (
        <Skeleton>
          <SkeletonBlock height={480} />
        </Skeleton>
      );
    }
    if (!file.pageCount) {
      return (
        <EmptyState
          icon={FileLock}
          tone="neutral"
          title="This PDF can’t be shown here"
          message="It may need a password. Share it to open it in another app."
        >
          <Button label="Share PDF" onPress={share.run} />
        </EmptyState>
      );
    }
    return (
      <DocumentPages
        path={file.path}
        pageCount={file.pageCount}
        pdfRenderer={document.mime === 'pdf' ? pdfRenderer : null}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={document.label}>
        <IconButton
          icon={Share}
          label="Share"
          variant="plain"
          isDisabled={!file}
          onPress={share.run}
        />
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}

export function DocumentViewerScreen({ route }: DetailScreenProps<'DocumentViewer'>): ReactElement {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <DocumentViewer
      key={attemptIndex}
      document={route.params.document}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
