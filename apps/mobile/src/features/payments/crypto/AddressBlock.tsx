import type { EvmAddress } from '@shop/core/chains/chains';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardBlock } from '../../../ui/Card.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useCopyText } from '../../../ui/useCopyText.ts';
import { FullAddress } from '../../wallet/FullAddress.tsx';

interface AddressBlockProps {
  title: string;
  address: EvmAddress;
  derivationPath: string;
}

/** A part of a `Card` with a derived address in full. */
export function AddressBlock({ title, address, derivationPath }: AddressBlockProps): ReactElement {
  const copyText = useCopyText();
  return (
    <CardBlock>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="secondary" color="textSecondary" selectable>
            {`Path ${derivationPath}`}
          </Text>
        </View>
        <IconButton
          icon={Copy}
          label={`Copy ${title.toLowerCase()}`}
          variant="plain"
          onPress={() => copyText(address, 'Address copied')}
        />
      </View>
      <FullAddress address={address} />
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding of the button's touch target.
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  titles: { flex: 1 },
});
