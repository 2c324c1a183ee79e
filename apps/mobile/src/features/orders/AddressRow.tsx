import type { Address } from '@shop/core/api/orders';
import { formatAddress, formatAddressLines } from '@shop/core/orders/formatAddress';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useCopyText } from '../../ui/useCopyText.ts';

export function AddressRow({ address }: { address: Address }): ReactElement {
  const copyText = useCopyText();
  return (
    <ListRow
      leading={<IconTile icon={MapPin} />}
      title={address.name}
      subtitle={formatAddressLines(address).join('\n')}
      accessory={
        <IconButton
          icon={Copy}
          label="Copy address"
          variant="plain"
          onPress={() => copyText(formatAddress(address), 'Address copied')}
        />
      }
    />
  );
}
