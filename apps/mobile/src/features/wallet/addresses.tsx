import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Address } from 'viem';
import { Text } from '../../ui/Text.tsx';

/** `0x9858…da94` */
export function formatShortAddress(address: Address): string {
  return `${address.slice(0, 6)}…${address.slice(-4)}`;
}

/** Every character of an address, on two lines in groups of four, for comparing by eye. */
export function FullAddress({
  address,
  align,
}: {
  address: Address;
  align?: 'center';
}): ReactElement {
  const groups = address.match(/(0x)?.{4}/g) ?? [];
  return (
    <Text aria-label={address} align={align} style={styles.address}>
      {`${groups.slice(0, 5).join(' ')}\n${groups.slice(5).join(' ')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  address: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 24 },
});
