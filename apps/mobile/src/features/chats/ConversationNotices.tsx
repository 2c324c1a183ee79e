import type { Conversation } from '@shop/core/api/conversations';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ContentColumn } from '../../ui/Screen.tsx';
import { BlockedNotice } from '../customers/BlockedNotice.tsx';
import { getCustomerName } from '../orders/orderLabels.ts';
import { useConfirmIdentity, useMarkHandled } from './queries.ts';

interface ConversationProps {
  conversation: Conversation;
}

function IdentityChangeNotice({ conversation }: ConversationProps): ReactElement {
  const update = useConfirmIdentity(conversation.id);
  const confirmation = {
    title: `Is this still ${getCustomerName(conversation)}?`,
    message:
      'They may have a new phone, or their number may have a new owner. Ask something only they would know, such as what they last ordered.\n\nUntil you confirm, the shop holds back their saved address, earlier orders and passed checks.',
    confirmLabel: 'It’s the same person',
    dismissLabel: 'Not sure yet',
  };
  return (
    <ConfirmedAction confirmation={confirmation} onConfirm={update.run}>
      {(openSheet) => (
        <Notice
          tone="attention"
          icon={ShieldAlert}
          title="Safety number changed"
          message="This may be someone else."
          action={{ label: 'Review', onPress: openSheet, ...getButtonState(update) }}
        />
      )}
    </ConfirmedAction>
  );
}

export function ConversationNotices({ conversation }: ConversationProps): ReactElement | null {
  const { id, isBlocked, hasIdentityChanged, isEscalated } = conversation;
  const markHandled = useMarkHandled(id);
  if (!isBlocked && !hasIdentityChanged && !isEscalated) return null;
  return (
    <ContentColumn>
      {isBlocked && <BlockedNotice customerId={id} />}
      {hasIdentityChanged && <IdentityChangeNotice conversation={conversation} />}
      {isEscalated && (
        <Notice
          tone="info"
          icon={MessageCircle}
          message="Needs a reply"
          action={{
            label: 'Mark handled',
            onPress: markHandled.run,
            ...getButtonState(markHandled),
          }}
        />
      )}
    </ContentColumn>
  );
}
