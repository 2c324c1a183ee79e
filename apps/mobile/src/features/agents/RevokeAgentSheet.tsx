import type { AgentToken } from '@shop/core/api/agents';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

interface RevokeAgentSheetProps {
  token: AgentToken;
  onClose: () => void;
}

export function RevokeAgentSheet({ token, onClose }: RevokeAgentSheetProps): ReactElement {
  const revocation = useMutation({
    sendRequest: (client) => client.revokeAgentToken(token.id),
    successMessage: 'Access revoked',
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={`Revoke ${token.name}?`}
      message="Its token stops working, and its waiting changes are closed. Edits it already made stay."
      confirmButton={{
        label: 'Revoke access',
        variant: 'destructive',
        onPress: revocation.run,
        ...getButtonState(revocation),
      }}
      dismissLabel="Keep agent"
      onClose={onClose}
    />
  );
}
