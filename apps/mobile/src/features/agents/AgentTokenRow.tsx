import type { AgentToken } from '@shop/core/api/agents';
import Bot from 'lucide-react-native/icons/bot';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useMutation } from '../../connection/useMutation.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

function RevokeTokenButton({ token }: { token: AgentToken }): ReactElement {
  const revocation = useMutation({
    sendRequest: (client) => client.revokeAgentToken(token.id),
    successMessage: 'Access revoked',
  });
  const confirmation = {
    title: `Revoke ${token.name}?`,
    message:
      'Its token stops working, and its waiting changes are closed. Edits it already made stay.',
    confirmLabel: 'Revoke access',
    dismissLabel: 'Keep agent',
  };
  return (
    <ConfirmedAction confirmation={confirmation} isDestructive onConfirm={revocation.run}>
      {(openSheet) => (
        <IconButton
          icon={Trash}
          label={`Revoke ${token.name}`}
          isDisabled={revocation.isDisabled || revocation.isPending}
          onPress={openSheet}
        />
      )}
    </ConfirmedAction>
  );
}

export function AgentTokenRow({ token }: { token: AgentToken }): ReactElement {
  const { name, lastUsedAt } = token;
  return (
    <ListRow
      leading={<IconTile icon={Bot} tone="info" />}
      title={name}
      subtitle={lastUsedAt ? `Last used: ${formatDayAndTime(lastUsedAt)}` : 'Not used yet'}
      accessory={<RevokeTokenButton token={token} />}
    />
  );
}
