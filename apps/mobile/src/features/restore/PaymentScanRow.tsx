import { useNavigation } from '@react-navigation/native';
import type { Restore } from '@shop/core/api/backup';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import type { Tone } from '../../ui/theme.ts';

interface ScanContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
}

const CONTENT_BY_SCAN_STATE: Record<Restore['scanState'], ScanContent> = {
  pending: {
    icon: Search,
    tone: 'info',
    title: 'Looking for unmatched payments',
    subtitle: 'The search is still running.',
  },
  incomplete: {
    icon: TriangleAlert,
    tone: 'attention',
    title: 'Not everything could be checked',
    subtitle: 'Stripe or a crypto network didn’t answer. The shop will try again.',
  },
  complete: {
    icon: Check,
    tone: 'success',
    title: 'No unmatched payments',
    subtitle: 'The shop keeps looking for 30 days.',
  },
};

interface PaymentScanRowProps {
  scanState: Restore['scanState'];
  paymentCount: number;
}

export function PaymentScanRow({ scanState, paymentCount }: PaymentScanRowProps): ReactElement {
  const navigation = useNavigation();
  const { icon, tone, title, subtitle } = CONTENT_BY_SCAN_STATE[scanState];
  if (paymentCount === 0) {
    return (
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={subtitle} />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={TriangleAlert} tone="critical" />}
      title={formatCount(paymentCount, 'unmatched payment')}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('UnmatchedPayments')}
    />
  );
}
