import type { ServerStatus } from '@shop/core/api/status';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Notice } from '../../ui/Notice.tsx';
import { hasPaymentServiceProblem } from '../payments/hasPaymentServiceProblem.ts';
import { isMessengerSetUp } from './messengerStatus.ts';
import { useServerStatusQuery } from './queries.ts';
import { STORAGE_PROBLEMS } from './storageStatus.ts';

function describeProblem({ messenger, undeliveredMessageCount }: ServerStatus): string | null {
  // The set-up checklist covers a shop that was never connected.
  if (!isMessengerSetUp(messenger) || messenger.state === 'connecting') return null;
  if (messenger.state !== 'connected') return 'Customers can’t reach your shop on Signal.';
  if (undeliveredMessageCount > 0 || messenger.isCaptchaRequired)
    return 'Some messages aren’t reaching your customers.';
  return messenger.isOutdated ? 'Your Signal connection needs an update.' : null;
}

function describePaymentProblem(status: ServerStatus): string | null {
  return hasPaymentServiceProblem(status) ? 'The shop can’t check some payments right now.' : null;
}

/** Tells the owner on Home when the shop and its customers cannot reach each other. */
export function ServerProblemNotice(): ReactElement | null {
  const { openDetail } = useDetailNavigation();
  const status = useServerStatusQuery().data;
  const message =
    status &&
    (STORAGE_PROBLEMS[status.storage]?.summary ??
      describeProblem(status) ??
      describePaymentProblem(status));
  if (!message) return null;
  return (
    <Notice
      tone="attention"
      icon={TriangleAlert}
      message={message}
      action={{ label: 'Review', onPress: () => openDetail({ name: 'ShopServer' }) }}
    />
  );
}
