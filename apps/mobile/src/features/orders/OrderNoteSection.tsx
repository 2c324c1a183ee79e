import { useNavigation } from '@react-navigation/native';
import type { Order } from '@shop/core/api/orders';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

export function OrderNoteSection({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const handleEdit = (): void => navigation.navigate('OrderNote', { orderId: order.id });
  const hasNote = order.privateNote !== '';
  const editButton = (
    <TextButton label="Edit note" variant="secondaryStrong" onPress={handleEdit} />
  );
  return (
    <Section title="Private note" action={hasNote && editButton}>
      <Card isPadded={hasNote}>
        {hasNote ? (
          <Text selectable>{order.privateNote}</Text>
        ) : (
          <ListRow
            leading={<IconTile icon={StickyNote} />}
            title="Add a note"
            hasChevron
            onPress={handleEdit}
          />
        )}
      </Card>
    </Section>
  );
}
