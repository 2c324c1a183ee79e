import type { BackupStatus } from '@shop/core/api/backup';
import { describeBackupFailure } from '@shop/core/backup/describeBackupFailure';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { getButtonState } from '../../connection/useMutation.ts';
import { Button } from '../../ui/Button.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { CommandBlock } from '../../ui/CommandBlock.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatFileSize } from '../documents/documentLabels.ts';
import { formatLastBackupTime } from './formatLastBackupTime.ts';
import { useBackupStatusQuery, useCreateBackup } from './queries.ts';
import { RecoveryKeyCard } from './RecoveryKeyCard.tsx';

const BACKUPS_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={184} />
    <SkeletonBlock height={248} />
    <SkeletonBlock height={212} />
  </Skeleton>
);

function LastBackupCard({ status }: { status: BackupStatus }): ReactElement {
  const { lastBackup, failureCode } = status;
  const backup = useCreateBackup();
  const time = formatLastBackupTime(status);
  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={DatabaseBackup}
            tone={lastBackup && !failureCode ? 'success' : 'neutral'}
          />
        }
        title={failureCode ? 'Last good backup' : 'Last backup'}
        subtitle={lastBackup ? `${time} · ${formatFileSize(lastBackup.sizeBytes)}` : time}
      />
      <CardBlock>
        <Text variant="secondary" color="textSecondary">
          Your shop and its Signal account are backed up every day, encrypted.
        </Text>
        <Button
          label="Back up now"
          variant="secondary"
          onPress={backup.run}
          {...getButtonState(backup)}
        />
      </CardBlock>
    </Card>
  );
}

function DirectoryCard({ status }: { status: BackupStatus }): ReactElement {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={HardDrive} />}
        title="Backup folder"
        subtitle={status.directory}
      />
      <CardBlock>
        <Text variant="secondary" color="textSecondary">
          {status.isDefaultDirectory
            ? 'If your computer is lost, this folder is lost with it. Choose one on an external drive, or one that syncs elsewhere:'
            : 'To choose another folder, run this on your shop’s computer:'}
        </Text>
        <CommandBlock command="npm run admin -- backup --directory FOLDER" />
      </CardBlock>
    </Card>
  );
}

export function BackupsScreen(): ReactElement {
  const refreshQueries = useRefreshQueries();
  return (
    <Screen width="form">
      <ScreenHeader title="Backups" />
      <OfflineBanner />
      <QueryContent query={useBackupStatusQuery()} skeleton={BACKUPS_SKELETON}>
        {(status) => (
          <ScrollContent onRefresh={refreshQueries}>
            {status.failureCode && (
              <Notice
                tone="critical"
                icon={TriangleAlert}
                title="The latest backup failed"
                message={describeBackupFailure(status.failureCode)}
              />
            )}
            <LastBackupCard status={status} />
            <RecoveryKeyCard isStored={status.isRecoveryKeyStored} />
            <DirectoryCard status={status} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
