import type { AgentToken } from '@shop/core/api/agents';
import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import { useIsOffline } from '../../connection/sessionContext.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { AgentPermissions } from './AgentPermissions.tsx';
import { AgentTokenRow } from './AgentTokenRow.tsx';
import { NewAgentSheet } from './NewAgentSheet.tsx';
import { useAgentTokenListQuery } from './queries.ts';

function renderRow(token: AgentToken): ReactElement {
  return <AgentTokenRow token={token} />;
}

export function AgentsScreen(): ReactElement {
  const query = useAgentTokenListQuery();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const addButton = { label: 'Add agent', isDisabled: isOffline, onPress: () => setIsAdding(true) };
  return (
    <Screen width="form">
      <ScreenHeader title="Agents">
        <IconButton {...addButton} icon={Plus} variant="plain" />
      </ScreenHeader>
      <OfflineBanner />
      <QueryList
        query={query}
        renderRow={renderRow}
        footer={<AgentPermissions />}
        emptyState={
          <EmptyState
            icon={Bot}
            tone="info"
            title="No agents yet"
            message="An AI agent on your computer can fill in products, policies and documents. Prices, payments and access wait for you."
          >
            <Button {...addButton} />
          </EmptyState>
        }
      />
      {isAdding && <NewAgentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
