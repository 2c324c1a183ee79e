import type { Customer } from '@shop/core/api/customers';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { useEraseCustomer, useSetCustomerBlocked } from './queries.ts';

interface CustomerProps {
  customer: Customer;
}

function BlockCustomerRow({ customer }: CustomerProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useSetCustomerBlocked(customer.id, () => setIsConfirming(false));
  return (
    <>
      <ListRow
        leading={<IconTile icon={Ban} />}
        title={customer.isBlocked ? 'Unblock customer' : 'Block customer'}
        isDisabled={update.isDisabled || update.isPending}
        onPress={() => (customer.isBlocked ? update.run(false) : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Block ${customer.displayName || 'this customer'}?`}
          message="The shop ignores their messages, so they can’t order. They aren’t told, and their orders stay as they are."
          confirmButton={{
            label: 'Block customer',
            variant: 'destructive',
            onPress: () => update.run(true),
            ...getButtonState(update),
          }}
          dismissLabel="Don’t block"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function EraseCustomerRow({ customer }: CustomerProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const erasure = useEraseCustomer(customer.id);
  const label = 'Erase personal data';
  return (
    <>
      <ListRow
        leading={<IconTile icon={UserRoundX} tone="critical" />}
        title={label}
        titleColor="critical"
        isDisabled={erasure.isDisabled || customer.hasUnsettledOrder}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Erase ${customer.displayName || 'this customer'}’s data?`}
          message="Their name, Signal contact, addresses, messages and checks are deleted for good, with your notes and tracking details. Their orders keep the items and totals. Earlier backups and exports aren’t changed."
          confirmButton={{
            label,
            variant: 'destructive',
            onPress: erasure.run,
            ...getButtonState(erasure),
          }}
          dismissLabel="Keep their data"
          onClose={() => setIsConfirming(false)}
        >
          {customer.isBlocked && (
            <Notice
              tone="attention"
              message="This also ends the block, because the shop can no longer recognise them."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}

export function CustomerPrivacySection({ customer }: CustomerProps): ReactElement {
  return (
    <>
      <Section title="Privacy">
        <Card>
          <BlockCustomerRow customer={customer} />
          <EraseCustomerRow customer={customer} />
        </Card>
      </Section>
      {customer.hasUnsettledOrder && (
        <Footnote>
          To erase their data, first fulfil or cancel their open orders and settle any payment
          problem or refund.
        </Footnote>
      )}
    </>
  );
}
