import type { ShopClient } from '@shop/client';
import { MAX_DOCUMENT_SIZE_BYTES } from '@shop/core/api/documents';
import { useState } from 'react';
import { describeError, isApiError } from '../../connection/describeError.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import type { PickedFile } from '../../platform/files.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { formatFileSize } from './documentLabels.ts';
import type { UploadedFile } from './UploadedFile.ts';

const UNSUPPORTED_TYPE_MESSAGE =
  'That file isn’t a PDF, PNG or JPEG. Save it as one of those first.';

export type UploadStatus =
  { kind: 'idle' } | { kind: 'uploading'; percent: number } | { kind: 'failed'; message: string };

interface DocumentUploadOptions {
  /** Resolves to a cache file, which is deleted afterwards, or to null when the owner cancels. */
  getFile: () => Promise<PickedFile | null>;
  onUploaded: (file: UploadedFile) => void;
}

export function useDocumentUpload({
  getFile,
  onUploaded,
}: DocumentUploadOptions): Mutation & { status: UploadStatus } {
  const { fileStore, haptics } = usePlatformServices();
  const [status, setStatus] = useState<UploadStatus>({ kind: 'idle' });

  function reportFailure(message: string): void {
    haptics.playFeedback('error');
    setStatus({ kind: 'failed', message });
  }

  function reportProgress(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    setStatus((current) =>
      current.kind === 'uploading' && current.percent < percent ? { ...current, percent } : current,
    );
  }

  async function uploadFile(
    client: ShopClient,
    { path, name, sizeBytes }: PickedFile,
  ): Promise<void> {
    if (sizeBytes === 0) return reportFailure('That file is empty. Choose another one.');
    if (sizeBytes > MAX_DOCUMENT_SIZE_BYTES) {
      return reportFailure(
        `This is ${formatFileSize(sizeBytes)}, and the limit is ${formatFileSize(MAX_DOCUMENT_SIZE_BYTES)}. Use fewer pages or a smaller file.`,
      );
    }
    setStatus({ kind: 'uploading', percent: 0 });
    const { id } = await client.uploadDocumentFile(path, reportProgress);
    setStatus({ kind: 'idle' });
    onUploaded({ id, name, sizeBytes });
  }

  const mutation = useMutation({
    async sendRequest(client) {
      setStatus({ kind: 'idle' });
      const file = await getFile();
      if (file) await uploadFile(client, file).finally(() => fileStore.deleteFile(file.path));
    },
    onError: (error) =>
      reportFailure(
        isApiError(error, 'unsupported_file_type')
          ? UNSUPPORTED_TYPE_MESSAGE
          : describeError(error),
      ),
  });
  return { ...mutation, status };
}
