import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { LabelledValue } from '../../ui/LabelledValue.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { ContentColumn } from '../../ui/Screen.tsx';
import type { UploadStatus } from './useDocumentUpload.ts';

export function UploadStatusBanner({ status }: { status: UploadStatus }): ReactElement | null {
  if (status.kind === 'idle') return null;
  return (
    <ContentColumn>
      {status.kind === 'failed' ? (
        <Notice tone="critical" icon={CircleAlert} title="Not added" message={status.message} />
      ) : (
        <Card>
          <CardBlock>
            <LabelledValue label="Uploading…" value={`${status.percent}%`} />
            <ProgressBar label="Upload" percent={status.percent} />
          </CardBlock>
        </Card>
      )}
    </ContentColumn>
  );
}
