import type { AgentToken } from '@shop/core/api/agents';
import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline, useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { Button } from '../../ui/Button.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { AgentPermissions } from './AgentPermissions.tsx';
import { NewAgentSheet } from './NewAgentSheet.tsx';
import { useAgentTokenListQuery } from './queries.ts';
import { RevokeAgentSheet } from './RevokeAgentSheet.tsx';

export function AgentsScreen(): ReactElement {
  const refreshQueries = useRefreshQueries();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const [tokenToRevoke, setTokenToRevoke] = useState<AgentToken | null>(null);
  const addButton = { label: 'Add agent', isDisabled: isOffline, onPress: () => setIsAdding(true) };
  const renderRow = useCallback(
    (token: AgentToken) => (
      <ListRow
        leading={<IconTile icon={Bot} tone="info" />}
        title={token.name}
        subtitle={
          token.lastUsedAt ? `Last used: ${formatDayAndTime(token.lastUsedAt)}` : 'Not used yet'
        }
        accessory={
          <IconButton
            icon={Trash}
            label={`Revoke ${token.name}`}
            isDisabled={isOffline}
            onPress={() => setTokenToRevoke(token)}
          />
        }
      />
    ),
    [isOffline],
  );

  return (
    <Screen width="form">
      <ScreenHeader title="Agents">
        <IconButton {...addButton} icon={Plus} variant="plain" />
      </ScreenHeader>
      <OfflineBanner />
      <QueryContent query={useAgentTokenListQuery()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Bot}
              tone="info"
              title="No agents yet"
              message="An AI agent on your computer can fill in products, policies and documents. Prices, payments and access wait for you."
            >
              <Button {...addButton} />
            </EmptyState>
          ) : (
            <CardList
              items={items}
              renderRow={renderRow}
              footer={<AgentPermissions />}
              onRefresh={refreshQueries}
            />
          )
        }
      </QueryContent>
      {isAdding && <NewAgentSheet onClose={() => setIsAdding(false)} />}
      {tokenToRevoke && (
        <RevokeAgentSheet token={tokenToRevoke} onClose={() => setTokenToRevoke(null)} />
      )}
    </Screen>
  );
}
