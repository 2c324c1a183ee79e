import { MIME_TYPE_BY_FORMAT, type ShopDocument } from '@shop/core/api/documents';
import { getDocumentFileName } from '@shop/core/documents/getDocumentFileName';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { describeError } from '../../connection/describeError.ts';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useSession } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { DocumentPages } from './DocumentPages.tsx';
import { useTemporaryFile } from './useTemporaryFile.ts';

interface DownloadedDocument {
  path: string;
  /** Null for a PDF that this device cannot render. It can still be shared. */
  pageCount: number | null;
}

function useDownloadedDocument(document: ShopDocument): QueryState<DownloadedDocument> {
  const { client } = useSession();
  const { fileStore, pdfRenderer } = usePlatformServices();
  const downloadDocument = useCallback(async () => {
    const path = fileStore.getCachePath(getDocumentFileName(document));
    await client.downloadDocument(document.id, path);
    if (document.mime !== 'pdf') return { path, pageCount: 1 };
    return {
      path,
      pageCount: pdfRenderer && (await pdfRenderer.countPdfPages(path).catch(() => null)),
    };
  }, [client, document, fileStore, pdfRenderer]);
  return useTemporaryFile(downloadDocument);
}

interface DocumentViewerProps {
  document: ShopDocument;
  onRetry: () => void;
}

function DocumentViewer({ document, onRetry }: DocumentViewerProps): ReactElement {
  const { pdfRenderer, shareSheet } = usePlatformServices();
  const showToast = useShowToast();
  const { data: file, error } = useDownloadedDocument(document);
  const share = useAsyncAction(
    async () => file && shareSheet.shareFiles([file.path], MIME_TYPE_BY_FORMAT[document.mime]),
    () => showToast('error', 'The document couldn’t be shared. Try again.'),
  );

  function renderContent(): ReactElement {
    if (error) {
      return (
        <EmptyState
          icon={CloudAlert}
          tone="attention"
          title="We couldn’t load this"
          message={describeError(error)}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      );
    }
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
