import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Notice } from '../../ui/Notice.tsx';
import { useServerStatusQuery } from './queries.ts';

/** Tells the owner on Home when messages are not reaching customers. */
export function ServerProblemNotice(): ReactElement | null {
  const { openDetail } = useDetailNavigation();
  const status = useServerStatusQuery().data;
  if (
    !status ||
    (status.messenger.state !== 'disconnected' && status.undeliveredMessageCount === 0)
  )
    return null;
  return (
    <Notice
      tone="attention"
      icon={TriangleAlert}
      message="Some messages aren’t reaching your customers."
      action={{ label: 'Review', onPress: () => openDetail({ name: 'ShopServer' }) }}
    />
  );
}
