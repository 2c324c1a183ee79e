import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Amount } from '../../../ui/Amount.tsx';
import { Badge } from '../../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Text } from '../../../ui/Text.tsx';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
  useColors,
} from '../../../ui/theme.ts';
import { useCopyText } from '../../../ui/useCopyText.ts';
import { formatShortAddress } from '../formatShortAddress.ts';
import { useWalletNavigation } from '../routes.ts';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import { formatBalance } from './formatBalance.ts';

function CopyAddressButton(): ReactElement {
  const styles = useStyles();
  const { address } = useWallet();
  const copyText = useCopyText();
  return (
    <Pressable
      role="button"
      aria-label="Copy your address"
      onPress={() => copyText(address, 'Address copied')}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
    >
      <View style={[styles.row, styles.chip]}>
        <Text variant="captionStrong" color="heroText">
          {formatShortAddress(address)}
        </Text>
        <Copy size={13} color={useColors().heroText} />
      </View>
    </Pressable>
  );
}

export function BalanceCard(): ReactElement {
  const styles = useStyles();
  const navigation = useWalletNavigation();
  const { record, isStale } = useWalletState();
  return (
    <View style={styles.card}>
      <View style={styles.balance}>
        <View style={styles.row}>
          <Text variant="secondary" color="heroTextSecondary">
            USDC on Base
          </Text>
          {isStale && record.refreshedAtMs !== null && (
            <Badge label="Stale" tone="attention" icon={Clock} />
          )}
        </View>
        <Amount text={formatBalance(record, 'USDC')} color="heroText" />
        <CopyAddressButton />
      </View>
      <ButtonRow>
        <Button
          label="Receive"
          icon={ArrowDownLeft}
          variant="heroSecondary"
          onPress={() => navigation.navigate('Receive')}
        />
        <Button
          label="Send"
          icon={ArrowUpRight}
          variant="heroPrimary"
          isDisabled={isStale}
          onPress={() => navigation.navigate('SendRecipient')}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  balance: { alignItems: 'center', paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24 },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  chip: { paddingHorizontal: 10, borderRadius: radii.full, backgroundColor: colors.heroMuted },
}));
