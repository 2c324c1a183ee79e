import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Monitor from 'lucide-react-native/icons/monitor';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { formatEndpoint, type Endpoint } from '../../connection/endpoints.ts';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { getPairedEndpoint, isActiveEndpoint } from '../../connection/serverLink.ts';
import { useIsOffline, useSession } from '../../connection/sessionContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { EnterAddressButton } from './EnterAddressButton.tsx';

interface EndpointRowProps {
  title: string;
  icon: LucideIcon;
  endpoint: Endpoint;
}

function EndpointRow({ title, icon, endpoint }: EndpointRowProps): ReactElement {
  const link = useSnapshot(useSession().link);
  const isInUse = !useIsOffline() && isActiveEndpoint(link, endpoint);
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={formatEndpoint(endpoint)}
      trailing={isInUse && <Badge label="In use" tone="success" />}
    />
  );
}

export function ServerAddressScreen(): ReactElement {
  const session = useSession();
  const link = useSnapshot(session.link);
  const { localEndpoint, customEndpoint } = link;
  const showToast = useShowToast();

  function handleRemove(): void {
    session.removeCustomEndpoint();
    showToast('success', 'Address removed');
  }

  return (
    <Screen width="form">
      <ScreenHeader title="Address" />
      <OfflineBanner />
      <ScrollContent>
        <Card>
          <EndpointRow title="Paired address" icon={Wifi} endpoint={getPairedEndpoint(link)} />
          {localEndpoint && (
            <EndpointRow title="Computer name" icon={Monitor} endpoint={localEndpoint} />
          )}
          {customEndpoint && (
            <EndpointRow title="Added address" icon={Globe} endpoint={customEndpoint} />
          )}
        </Card>
        <Footnote>
          The app uses whichever address reaches your shop. Add one if your shop has moved to
          another computer, or to reach it through a VPN.
        </Footnote>
        <EnterAddressButton label={customEndpoint ? 'Change added address' : 'Add an address'} />
        {customEndpoint && (
          <Button label="Remove added address" variant="secondary" onPress={handleRemove} />
        )}
      </ScrollContent>
    </Screen>
  );
}
