import type { Customer } from '@shop/core/api/customers';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { ConfirmedAction } from '../../forms/ConfirmedAction.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { useEraseCustomer, useUpdateCustomer } from './queries.ts';

const ERASURE_MESSAGE =
  'Their name, Signal contact, addresses, messages and checks are deleted for good, with your notes and tracking details.\n\nTheir orders keep the items and totals. Earlier backups and exports aren’t changed.';
const UNBLOCK_WARNING = 'This also ends the block, because the shop can no longer recognise them.';

interface CustomerProps {
  customer: Customer;
}

function BlockCustomerRow({ customer }: CustomerProps): ReactElement {
  const update = useUpdateCustomer(customer.id, { isBlocked: true });
  const confirmation = {
    title: `Block ${customer.displayName || 'this customer'}?`,
    message:
      'The shop ignores their messages, so they can’t order. They aren’t told, and their orders stay as they are.',
    confirmLabel: 'Block customer',
    dismissLabel: 'Don’t block',
  };
  return (
    <ConfirmedAction confirmation={confirmation} isDestructive onConfirm={update.run}>
      {(openSheet) => (
        <ListRow
          leading={<IconTile icon={Ban} />}
          title={confirmation.confirmLabel}
          isDisabled={update.isDisabled || update.isPending}
          onPress={openSheet}
        />
      )}
    </ConfirmedAction>
  );
}

function EraseCustomerRow({ customer }: CustomerProps): ReactElement {
  const erasure = useEraseCustomer(customer.id);
  const confirmation = {
    title: `Erase ${customer.displayName || 'this customer'}’s data?`,
    message: customer.isBlocked ? `${ERASURE_MESSAGE}\n\n${UNBLOCK_WARNING}` : ERASURE_MESSAGE,
    confirmLabel: 'Erase personal data',
    dismissLabel: 'Keep their data',
  };
  return (
    <ConfirmedAction confirmation={confirmation} isDestructive onConfirm={erasure.run}>
      {(openSheet) => (
        <ListRow
          leading={<IconTile icon={UserRoundX} tone="critical" />}
          title={confirmation.confirmLabel}
          titleColor="critical"
          isDisabled={erasure.isDisabled || erasure.isPending || customer.hasUnsettledOrder}
          onPress={openSheet}
        />
      )}
    </ConfirmedAction>
  );
}

export function CustomerPrivacySection({ customer }: CustomerProps): ReactElement {
  return (
    <>
      <Section title="Privacy">
        <Card>
          {!customer.isBlocked && <BlockCustomerRow customer={customer} />}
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
