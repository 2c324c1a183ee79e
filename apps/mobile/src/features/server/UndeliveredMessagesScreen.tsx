import type { UndeliveredMessage } from '@shop/core/api/messenger';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { usePagedQuery } from '../../connection/usePagedQuery.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { UndeliveredMessageRow } from './UndeliveredMessageRow.tsx';

function renderRow(message: UndeliveredMessage): ReactElement {
  return <UndeliveredMessageRow message={message} />;
}

export function UndeliveredMessagesScreen(): ReactElement {
  const query = usePagedQuery('undelivered-messages', (client, cursor) =>
    client.listUndeliveredMessages({ cursor }),
  );
  const retryAll = useMutation({
    sendRequest: (client) => client.retryUndeliveredMessages(),
    successMessage: 'Trying again',
  });
  const retryableMessages = (query.data?.items ?? []).filter(
    ({ failureCode }) => failureCode !== 'identity_changed',
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Not delivered" />
      <OfflineBanner />
      <QueryList
        query={query}
        renderRow={renderRow}
        hasCardPerItem
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="Nothing is held up"
            message="Messages that Signal can’t deliver show up here."
          />
        }
      />
      {retryableMessages.length > 1 && (
        <ScreenFooter>
          <Button label="Try all again" onPress={retryAll.run} {...getButtonState(retryAll)} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
