import type { OrderLine } from '@shop/core/api/orders';
import type { CartItem } from '@shop/core/orders/OrderQuote';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { Text } from '../../../ui/Text.tsx';

interface QtyRowProps {
  name: string;
  qty: number;
  maxQty: number;
  onChange: (qty: number) => void;
}

function QtyRow({ name, qty, maxQty, onChange }: QtyRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            variant="plain"
            label={`Put back fewer ${name}`}
            isDisabled={qty === 0}
            onPress={() => onChange(qty - 1)}
          />
          <Text aria-live="polite">{`${qty} of ${maxQty}`}</Text>
          <IconButton
            icon={Plus}
            variant="plain"
            label={`Put back more ${name}`}
            isDisabled={qty >= maxQty}
            onPress={() => onChange(qty + 1)}
          />
        </View>
      }
    />
  );
}

interface RestockRowsProps {
  lines: OrderLine[];
  restockableItems: CartItem[];
  /** Empty while the switch is off. Otherwise it has an entry, possibly of 0, for each product. */
  value: CartItem[];
  onChange: (value: CartItem[]) => void;
}

export function RestockRows({
  lines,
  restockableItems,
  value,
  onChange,
}: RestockRowsProps): ReactElement {
  return (
    <>
      <SwitchRow
        title="Put items back in stock"
        value={value.length > 0}
        onChange={(isOn) => onChange(isOn ? restockableItems : [])}
      />
      {value.map(({ productId, qty }) => {
        const isProduct = (item: CartItem): boolean => item.productId === productId;
        return (
          <QtyRow
            key={productId}
            name={lines.find(isProduct)?.nameSnapshot ?? ''}
            qty={qty}
            maxQty={restockableItems.find(isProduct)?.qty ?? 0}
            onChange={(newQty) =>
              onChange(value.map((item) => (isProduct(item) ? { productId, qty: newQty } : item)))
            }
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' } });
