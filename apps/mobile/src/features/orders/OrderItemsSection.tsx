import type { Order, OrderLine } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import { calculateSubtotal } from '@shop/core/orders/calculateSubtotal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { ICON_TILE_SIZE } from '../../ui/IconTile.tsx';
import { LabelledValue } from '../../ui/LabelledValue.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';

/** A longer name takes the row's full width, with its price below it. */
const MAX_INLINE_NAME_LENGTH = 60;

function OrderLineRow({ line, currency }: { line: OrderLine; currency: string }): ReactElement {
  const styles = useStyles();
  const unitPrice = `${formatMoney(line.unitPriceMinor, currency)} each`;
  const hasShortage = line.shortageQty > 0;
  return (
    <ListRow
      leading={
        <View style={styles.qty}>
          <Text variant="secondaryStrong" color="neutral">{`${line.qty}×`}</Text>
        </View>
      }
      title={line.nameSnapshot}
      subtitle={hasShortage ? `${unitPrice} · ${line.shortageQty} short in stock` : unitPrice}
      subtitleColor={hasShortage ? 'critical' : 'textSecondary'}
      isStacked={line.nameSnapshot.length > MAX_INLINE_NAME_LENGTH}
      trailing={<Text isTabular>{formatMoney(calculateSubtotal([line]), currency)}</Text>}
    />
  );
}

export function OrderItemsSection({ order }: { order: Order }): ReactElement {
  const { lines, currency } = order;
  return (
    <Section title="Items">
      <Card>
        {lines.map((line) => (
          <OrderLineRow key={line.productId} line={line} currency={currency} />
        ))}
        <CardBlock>
          <LabelledValue label="Subtotal" value={formatMoney(calculateSubtotal(lines), currency)} />
          <LabelledValue
            label={order.deliveryName}
            value={formatMoney(order.deliveryPriceMinor, currency)}
          />
          <LabelledValue label="Total" value={formatMoney(order.totalMinor, currency)} isStrong />
        </CardBlock>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  qty: {
    minWidth: ICON_TILE_SIZE,
    minHeight: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.neutralFill,
  },
}));
