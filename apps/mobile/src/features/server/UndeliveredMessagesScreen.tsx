import type { UndeliveredMessage } from '@shop/core/api/messenger';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { usePagedQuery } from '../../connection/usePagedQuery.ts';
import { Button } from '../../ui/Button.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { UndeliveredMessageRow } from './UndeliveredMessageRow.tsx';

// The key stops a recycled row from keeping an open confirmation for another message.
function renderRow(message: UndeliveredMessage): ReactElement {
  return <UndeliveredMessageRow key={message.id} message={message} />;
}

export function UndeliveredMessagesScreen(): ReactElement {
  const refreshQueries = useRefreshQueries();
  const query = usePagedQuery('undelivered-messages', (client, cursor) =>
    client.listUndeliveredMessages({ cursor }),
  );
  const retryAll = useMutation({
    sendRequest: (client) => client.retryUndeliveredMessages(),
    successMessage: 'Trying again',
  });
  const hasRetryableMessage = query.data?.items.some(
    ({ failureCode }) => failureCode !== 'identity_changed',
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Not delivered" />
      <OfflineBanner />
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CheckCheck}
              title="Nothing is held up"
              message="Messages that Signal can’t deliver show up here."
            />
          ) : (
            <CardList
              items={items}
              renderRow={renderRow}
              onRefresh={refreshQueries}
              onLoadMore={query.loadNextPage}
            />
          )
        }
      </QueryContent>
      {hasRetryableMessage && (
        <ScreenFooter>
          <Button label="Try all again" onPress={retryAll.run} {...getButtonState(retryAll)} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
