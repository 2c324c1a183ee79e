import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../../format/dates.ts';
import { Notice } from '../../../ui/Notice.tsx';
import { useAsyncAction } from '../../../ui/useAsyncAction.ts';
import { formatLocalTimestamp } from '../formatLocalTimestamp.ts';
import { useWalletState } from '../state/walletContext.ts';

export function StaleNotice({ onRetry }: { onRetry: () => Promise<void> }): ReactElement | null {
  const { isStale, record } = useWalletState();
  const retry = useAsyncAction(onRetry);
  if (!isStale) return null;
  return (
    <Notice
      tone="attention"
      icon={WifiOff}
      title="Base network not reachable"
      message={
        record.refreshedAtMs === null
          ? 'Check your internet connection.'
          : `Last updated: ${formatDayAndTime(formatLocalTimestamp(record.refreshedAtMs))}`
      }
      action={{ label: 'Retry', onPress: retry.run, isBusy: retry.isPending }}
    />
  );
}
