import { useNavigation } from '@react-navigation/native';
import Bot from 'lucide-react-native/icons/bot';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** Links to the other records in which a restore may have reverted the owner's changes. */
export function RevertedChangesCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Tag} />}
        title="Stock"
        subtitle="Later sales aren’t counted."
        hasChevron
        onPress={() => navigation.navigate('Products')}
      />
      <ListRow
        leading={<IconTile icon={Users} />}
        title="Customers"
        subtitle="Anyone you blocked or erased later is back."
        hasChevron
        onPress={() => navigation.navigate('Customers')}
      />
      <ListRow
        leading={<IconTile icon={Bot} />}
        title="Agents"
        subtitle="Any agent you removed later has access again."
        hasChevron
        onPress={() => navigation.navigate('Agents')}
      />
    </Card>
  );
}
