import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { formatLastBackupTime } from './formatLastBackupTime.ts';
import { useBackupStatusQuery } from './queries.ts';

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
