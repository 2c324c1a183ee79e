import { uniqBy } from 'es-toolkit/array';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import type { Address } from 'viem';
import { formatDay } from '../../../format/dates.ts';
import { Card } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';
import { formatLocalTimestamp } from '../formatLocalTimestamp.ts';
import { formatShortAddress } from '../formatShortAddress.ts';
import { useWalletState } from '../state/walletContext.ts';

const MAX_RECIPIENT_COUNT = 5;

/** Lists only addresses that this device has sent to, so nobody else can add a look-alike. */
export function RecentRecipients({
  onSelect,
}: {
  onSelect: (address: Address) => void;
}): ReactElement | null {
  const sends = useWalletState().record.transactions.flatMap(({ summary, outcome, timestampMs }) =>
    summary?.counterparty && outcome.status === 'confirmed'
      ? { address: summary.counterparty, timestampMs }
      : [],
  );
  const recipients = uniqBy(sends, ({ address }) => address).slice(0, MAX_RECIPIENT_COUNT);
  if (recipients.length === 0) return null;
  return (
    <Section title="Recent">
      <Card>
        {recipients.map(({ address, timestampMs }) => (
          <ListRow
            key={address}
            title={formatShortAddress(address)}
            value={formatDay(formatLocalTimestamp(timestampMs))}
            leading={<IconTile icon={ArrowUpRight} />}
            hasChevron
            onPress={() => onSelect(address)}
          />
        ))}
      </Card>
    </Section>
  );
}
