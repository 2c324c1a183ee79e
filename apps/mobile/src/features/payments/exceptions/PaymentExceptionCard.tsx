import type { CryptoInvoice } from '@shop/core/api/cryptoPayments';
import type { PaymentException } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { isUnpaidState } from '@shop/core/orders/transitions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../../connection/sessionContext.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { AcceptExceptionSheet } from './AcceptExceptionSheet.tsx';
import { describeException, EXCEPTION_TITLES } from './exceptionLabels.ts';
import { RefundExceptionSheet } from './RefundExceptionSheet.tsx';
import { WithdrawExceptionSheet } from './WithdrawExceptionSheet.tsx';

interface PaymentExceptionCardProps {
  order: Order;
  exception: PaymentException;
  invoice: CryptoInvoice | null;
}

export function PaymentExceptionCard({
  order,
  exception,
  invoice,
}: PaymentExceptionCardProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'accept' | 'refund' | 'withdraw' | null>(null);
  const isOffline = useIsOffline();
  const sheetProps = { order, exception, onClose: () => setOpenSheet(null) };
  const isRemainderExpected = exception.kind === 'partial' && isUnpaidState(order.state);
  const hint = isRemainderExpected ? ' The shop has asked for the rest, so you can also wait.' : '';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={TriangleAlert} tone="critical" />}
        title={EXCEPTION_TITLES[exception.kind]}
        subtitle={describeException(exception, invoice) + hint}
      />
      <CardBlock>
        <ButtonRow>
          <Button
            label="Refund it"
            variant="secondary"
            isDisabled={isOffline}
            onPress={() => setOpenSheet('refund')}
          />
          <Button
            label={order.paidAt ? 'Keep it' : 'Accept it'}
            variant={order.paidAt ? 'secondary' : 'primary'}
            isDisabled={isOffline}
            onPress={() => setOpenSheet('accept')}
          />
        </ButtonRow>
      </CardBlock>
      {exception.method === 'manual' && (
        <ListRow
          title="I recorded this by mistake"
          titleColor="accent"
          hasChevron
          isDisabled={isOffline}
          onPress={() => setOpenSheet('withdraw')}
        />
      )}
      {openSheet === 'accept' && <AcceptExceptionSheet {...sheetProps} />}
      {openSheet === 'refund' && <RefundExceptionSheet {...sheetProps} />}
      {openSheet === 'withdraw' && <WithdrawExceptionSheet {...sheetProps} />}
    </Card>
  );
}
