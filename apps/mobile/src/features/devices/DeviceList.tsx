import type { Device } from '@shop/core/api/pairing';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { formatShortDate, formatTimeOrDate } from '../../format/dates.ts';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

// The server stores only a device's model name, such as "iPad" or "Pixel Tablet".
const TABLET_NAME_PATTERN = /ipad|tab/i;

function describeDevice({ pairedAt, lastSeenAt, isCurrent }: Device): string {
  const pairedText = `Paired ${formatShortDate(pairedAt)}`;
  return isCurrent ? pairedText : `${pairedText}\nLast used ${formatTimeOrDate(lastSeenAt)}`;
}

function RevokeDeviceButton({ device }: { device: Device }): ReactElement {
  const revocation = useMutation({
    sendRequest: (client) => client.revokeDevice(device.id),
    successMessage: 'Device removed',
  });
  return (
    <ConfirmedAction
      confirmation={{
        title: `Remove ${device.name}?`,
        message:
          'It loses access to your shop at once, and needs a new pairing code to open it again.',
        confirmLabel: 'Remove device',
        dismissLabel: 'Keep device',
      }}
      isDestructive
      onConfirm={revocation.run}
    >
      {(openSheet) => (
        <TextButton
          label="Remove"
          accessibilityLabel={`Remove ${device.name}`}
          variant="secondaryStrong"
          color="critical"
          onPress={openSheet}
          {...getButtonState(revocation)}
        />
      )}
    </ConfirmedAction>
  );
}

export function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  return (
    <Card>
      {devices.map((device) => (
        <ListRow
          key={device.id}
          leading={<IconTile icon={TABLET_NAME_PATTERN.test(device.name) ? Tablet : Smartphone} />}
          title={device.name}
          subtitle={describeDevice(device)}
          trailing={
            device.isCurrent ? (
              <Badge label="This device" tone="success" />
            ) : (
              <RevokeDeviceButton device={device} />
            )
          }
        />
      ))}
    </Card>
  );
}
