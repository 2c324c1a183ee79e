import type { Conversation } from '@shop/core/api/conversations';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ContentColumn } from '../../ui/Screen.tsx';
import { getCustomerName } from '../orders/orderLabels.ts';
import { useConfirmIdentity, useMarkHandled } from './queries.ts';

interface ConversationProps {
  conversation: Conversation;
}

function IdentityChangeNotice({ conversation }: ConversationProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useConfirmIdentity(conversation.id);
  return (
    <>
      <Notice
        tone="attention"
        icon={ShieldAlert}
        title="Safety number changed"
        message="This may be someone else."
        action={{ label: 'Review', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Is this still ${getCustomerName(conversation)}?`}
          message={
            'They may have a new phone, or their number may have a new owner. Ask something only they would know, such as what they last ordered.\n\nUntil you confirm, the shop holds back their saved address, earlier orders and passed checks.'
          }
          confirmButton={{
            label: 'It’s the same person',
            onPress: confirmation.run,
            ...getButtonState(confirmation),
          }}
          dismissLabel="Not sure yet"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ConversationNotices({ conversation }: ConversationProps): ReactElement {
  const handling = useMarkHandled(conversation.id);
  return (
    <ContentColumn>
      {conversation.isBlocked && (
        <Notice tone="neutral" icon={Ban} message="Blocked. The shop ignores their messages." />
      )}
      {conversation.hasIdentityChanged && <IdentityChangeNotice conversation={conversation} />}
      {conversation.isEscalated && (
        <Notice
          tone="info"
          icon={MessageCircle}
          message="Waiting for your reply"
          action={{ label: 'Mark handled', onPress: handling.run, ...getButtonState(handling) }}
        />
      )}
    </ContentColumn>
  );
}
