import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { formatTimeOrDate } from '../format/dates.ts';
import { usePlatformServices } from '../platform/usePlatformServices.ts';
import { Notice } from '../ui/Notice.tsx';
import { ContentColumn } from '../ui/Screen.tsx';
import { useAsyncAction } from '../ui/useAsyncAction.ts';
import { useIsOffline, useRefreshQueries, useSession } from './sessionContext.ts';

export function OfflineBanner(): ReactElement | null {
  const { lastResponseAt } = useSession().connection;
  const { system } = usePlatformServices();
  const refreshQueries = useRefreshQueries();
  const retry = useAsyncAction(async () => {
    // Android can revoke this permission after pairing.
    await system.requestLocalNetworkAccess();
    await refreshQueries();
  });
  if (!useIsOffline()) return null;
  return (
    <ContentColumn>
      <Notice
        tone="attention"
        icon={WifiOff}
        title="Shop server not reachable"
        message={
          lastResponseAt
            ? `Showing your shop as of ${formatTimeOrDate(lastResponseAt)}.`
            : 'Check your computer and Wi-Fi.'
        }
        action={{ label: 'Retry', onPress: retry.run, isBusy: retry.isPending }}
      />
    </ContentColumn>
  );
}
