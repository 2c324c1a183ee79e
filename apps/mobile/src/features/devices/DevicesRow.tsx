import { useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useDeviceListQuery } from './queries.ts';

export function DevicesRow(): ReactElement {
  const navigation = useNavigation();
  const devices = useDeviceListQuery().data?.items;
  return (
    <ListRow
      leading={<IconTile icon={TabletSmartphone} />}
      title="Devices"
      value={devices && `${devices.length} paired`}
      hasChevron
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
