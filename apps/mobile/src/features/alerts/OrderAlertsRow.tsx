import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useAlertSettingsQuery } from './queries.ts';

export function OrderAlertsRow(): ReactElement {
  const navigation = useNavigation();
  const settings = useAlertSettingsQuery().data;
  return (
    <ListRow
      leading={<IconTile icon={Bell} />}
      title="Order alerts"
      value={settings && (settings.linkedAccount ? 'On' : 'Off')}
      hasChevron
      onPress={() => navigation.navigate('OrderAlerts')}
    />
  );
}
