import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Notice } from '../../ui/Notice.tsx';
import { useUpdateCustomer } from './queries.ts';

export function BlockedNotice({ customerId }: { customerId: string }): ReactElement {
  const unblock = useUpdateCustomer(customerId, { isBlocked: false });
  return (
    <Notice
      tone="neutral"
      icon={Ban}
      title="Blocked"
      message="The shop ignores their messages."
      action={{ label: 'Unblock', onPress: unblock.run, ...getButtonState(unblock) }}
    />
  );
}
