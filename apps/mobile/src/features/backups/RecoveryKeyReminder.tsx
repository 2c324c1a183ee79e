import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function RecoveryKeyReminder(): ReactElement {
  const { openDetail } = useDetailNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={KeyRound} tone="attention" />}
        title="Store your recovery key"
        subtitle="You need it to restore a backup."
        hasChevron
        onPress={() => openDetail({ name: 'Backups' })}
      />
    </Card>
  );
}
