import type { Device } from '@shop/core/api/pairing';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../connection/sessionContext.ts';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { formatShortDate, formatTimeOrDate } from '../../format/dates.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

function RevokeSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const revocation = useMutation({
    sendRequest: (client) => client.revokeDevice(device.id),
    successMessage: 'Device removed',
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={`Remove ${device.name}?`}
      message="It loses access to your shop at once, and needs a new pairing code to open it again."
      confirmButton={{
        label: 'Remove device',
        variant: 'destructive',
        onPress: revocation.run,
        ...getButtonState(revocation),
      }}
      dismissLabel="Keep device"
      onClose={onClose}
    />
  );
}

export function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  const isOffline = useIsOffline();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  return (
    <>
      <Card>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            leading={<IconTile icon={/ipad|tab/i.test(device.name) ? Tablet : Smartphone} />}
            title={device.name}
            subtitle={`Paired ${formatShortDate(device.pairedAt)}\nLast used ${formatTimeOrDate(device.lastSeenAt)}`}
            trailing={
              device.isCurrent ? (
                <Badge label="This device" tone="success" />
              ) : (
                <TextButton
                  label="Remove"
                  variant="secondaryStrong"
                  color="critical"
                  isDisabled={isOffline}
                  onPress={() => setSelectedDevice(device)}
                />
              )
            }
          />
        ))}
      </Card>
      {selectedDevice && (
        <RevokeSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </>
  );
}
