import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { FieldError } from '../../../ui/TextField.tsx';
import { spacing } from '../../../ui/theme.ts';
import { AssetIcon } from '../AssetIcon.tsx';
import { ASSETS } from '../chain/assets.ts';
import { formatShortAddress } from '../formatShortAddress.ts';
import { formatBalance } from '../overview/formatBalance.ts';
import type { WalletScreenProps } from '../routes.ts';
import { useWalletState } from '../state/walletContext.ts';
import { AmountInput } from './AmountInput.tsx';
import { useAmountInput } from './useAmountInput.ts';

const ASSET_CHOICES = ASSETS.map((asset) => ({ value: asset, label: asset }));

export function SendAmountScreen({
  navigation,
  route,
}: WalletScreenProps<'SendAmount'>): ReactElement {
  const { record } = useWalletState();
  const { asset, text, errorMessage, reviewParams, setAsset, setText, fillMax } = useAmountInput(
    route.params,
  );
  const label = `Amount in ${asset}`;
  return (
    <Screen width="form">
      <ScreenHeader title={`To ${formatShortAddress(route.params.recipient)}`} />
      <ScrollContent>
        <SegmentedControl choices={ASSET_CHOICES} value={asset} onChange={setAsset} />
        <Card>
          <View style={styles.amount}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <AmountInput
              label={label}
              value={text}
              isInvalid={errorMessage !== undefined}
              onChangeText={setText}
            />
          </View>
          <ListRow
            leading={<AssetIcon asset={asset} />}
            title={`${formatBalance(record, asset)} ${asset}`}
            subtitle="Your balance"
            accessory={<TextButton label="Max" onPress={fillMax.run} isBusy={fillMax.isPending} />}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
        <Button
          label="Review"
          isDisabled={!reviewParams}
          onPress={() => reviewParams && navigation.navigate('SendReview', reviewParams)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
