import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactElement } from 'react';
import { formatTimeOrDate } from '../format/dates.ts';
import { IsInDetailPaneContext, useIsShortWindow } from '../ui/layout.ts';
import { Notice } from '../ui/Notice.tsx';
import { ContentColumn } from '../ui/Screen.tsx';
import { useIsOffline, useSession } from './sessionContext.ts';
import { useRetryQueries } from './useRetryQueries.ts';

const TITLE = 'Shop server not reachable';

/** In a split layout only the list pane shows it. */
export function OfflineBanner(): ReactElement | null {
  const { lastResponseAt } = useSession().connection;
  const retry = useRetryQueries();
  const isCompact = useIsShortWindow();
  const isInDetailPane = useContext(IsInDetailPaneContext);
  if (!useIsOffline() || isInDetailPane) return null;

  const message = lastResponseAt
    ? `Showing your shop as of ${formatTimeOrDate(lastResponseAt)}.`
    : 'Check your computer and Wi-Fi.';
  return (
    <ContentColumn>
      <Notice
        tone="attention"
        icon={WifiOff}
        {...(isCompact ? { message: TITLE } : { title: TITLE, message })}
        action={{ label: 'Retry', onPress: retry.run, isBusy: retry.isPending }}
      />
    </ContentColumn>
  );
}
