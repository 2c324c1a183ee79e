import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';

export function ConversationList(): ReactElement {
  return (
    <EmptyState
      icon={MessagesSquare}
      title="No chats yet"
      message="When someone writes to your shop on Signal, the chat appears here."
    />
  );
}
