import type { Invite } from '@shop/core/api/invites';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';

export function InviteBadge({ invite }: { invite: Invite }): ReactElement {
  if (invite.isRevoked) return <Badge label="Revoked" tone="critical" icon={X} />;
  if (invite.used) return <Badge label="Used" tone="success" icon={Check} />;
  return <Badge label="Not used" tone="neutral" />;
}
