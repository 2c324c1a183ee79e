import type { ReactElement } from 'react';
import type { Address } from 'viem';
import { CardBlock } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { FullAddress } from './FullAddress.tsx';

/** A block of a `Card`. */
export function LabelledAddress({
  label,
  address,
}: {
  label: string;
  address: Address;
}): ReactElement {
  return (
    <CardBlock>
      <Text variant="secondaryStrong">{label}</Text>
      <FullAddress address={address} />
    </CardBlock>
  );
}
