import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../connection/sessionContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { hasServerProblem } from './hasServerProblem.ts';
import { useServerStatusQuery } from './queries.ts';

export function ServerStatusBadge(): ReactElement | null {
  const status = useServerStatusQuery().data;
  if (useIsOffline()) return <Badge label="Not reachable" tone="attention" icon={WifiOff} />;
  if (!status) return null;
  return hasServerProblem(status) ? (
    <Badge label="Needs you" tone="attention" icon={TriangleAlert} />
  ) : (
    <Badge label="All working" tone="success" icon={Check} />
  );
}
