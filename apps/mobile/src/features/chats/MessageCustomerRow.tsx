import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { getCustomerFirstName } from '../orders/orderLabels.ts';

interface MessageCustomerRowProps {
  customerId: string;
  customerName: string;
}

export function MessageCustomerRow({
  customerId,
  customerName,
}: MessageCustomerRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={MessageCircle} />}
      title={`Message ${getCustomerFirstName({ customerName })}`}
      titleLineCount={1}
      hasChevron
      // `pop` returns to a conversation that is already in the stack, which keeps its draft.
      onPress={() => navigation.navigate('Conversation', { customerId }, { pop: true })}
    />
  );
}
