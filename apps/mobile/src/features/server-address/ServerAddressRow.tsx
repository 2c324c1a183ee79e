import { useNavigation } from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { getActiveEndpoint } from '../../connection/serverLink.ts';
import { useSession } from '../../connection/sessionContext.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function ServerAddressRow(): ReactElement {
  const navigation = useNavigation();
  const link = useSnapshot(useSession().link);
  return (
    <ListRow
      leading={<IconTile icon={Wifi} />}
      title="Address"
      value={getActiveEndpoint(link).host}
      hasChevron
      onPress={() => navigation.navigate('ServerAddress')}
    />
  );
}
