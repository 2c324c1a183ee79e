import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { LabelledValue } from '../../ui/LabelledValue.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ContentColumn } from '../../ui/Screen.tsx';
import { createThemedStyles, radii } from '../../ui/theme.ts';
import type { UploadStatus } from './useDocumentUpload.ts';

export function UploadStatusBanner({ status }: { status: UploadStatus }): ReactElement | null {
  const styles = useStyles();
  if (status.kind === 'idle') return null;
  return (
    <ContentColumn>
      {status.kind === 'failed' ? (
        <Notice tone="critical" icon={CircleAlert} title="Not added" message={status.message} />
      ) : (
        <Card>
          <CardBlock>
            <LabelledValue label="Uploading to your shop server" value={`${status.percent}%`} />
            <View
              accessible
              role="progressbar"
              aria-label="Upload"
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={status.percent}
              style={styles.track}
            >
              <View style={[styles.fill, { width: `${status.percent}%` }]} />
            </View>
          </CardBlock>
        </Card>
      )}
    </ContentColumn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { height: 6, backgroundColor: colors.accent },
}));
