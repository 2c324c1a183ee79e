import { useNavigation } from '@react-navigation/native';
import type { BackupStatus } from '@shop/core/api/backup';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../format/dates.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useBackupStatusQuery } from './queries.ts';

export function formatLastBackupTime({ lastBackup }: BackupStatus): string {
  return lastBackup ? formatDayAndTime(lastBackup.createdAt) : 'None yet';
}

export function BackupsRow(): ReactElement {
  const navigation = useNavigation();
  const status = useBackupStatusQuery().data;
  return (
    <ListRow
      leading={<IconTile icon={DatabaseBackup} />}
      title="Backups"
      value={status?.failureCode === null ? formatLastBackupTime(status) : undefined}
      trailing={status?.failureCode && <Badge label="Failed" tone="critical" />}
      hasChevron
      onPress={() => navigation.navigate('Backups')}
    />
  );
}
