import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Address } from 'viem';
import { useIsLargeText } from '../../ui/layout.ts';
import { Text } from '../../ui/Text.tsx';

/** Every character of an address, on two lines in groups of four, for comparing by eye. */
export function FullAddress({
  address,
  align,
}: {
  address: Address;
  align?: 'center';
}): ReactElement {
  const groups = address.match(/(0x)?.{4}/g) ?? [];
  const lines = [groups.slice(0, 5).join(' '), groups.slice(5).join(' ')];
  // Large text needs more than two lines, so it wraps by itself.
  const separator = useIsLargeText() ? ' ' : '\n';
  return (
    <Text aria-label={address} align={align} style={styles.address}>
      {lines.join(separator)}
    </Text>
  );
}

const styles = StyleSheet.create({
  address: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 24 },
});
