import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { useCheckListQuery } from './queries.ts';

export function ChecksMenuRow(): ReactElement {
  const enabledChecks = useCheckListQuery().data?.items.filter((check) => check.enabled);
  return (
    <ShopMenuRow
      title="Checks"
      icon={ShieldCheck}
      tone="review"
      value={enabledChecks && `${enabledChecks.length || 'None'} on`}
      route={{ name: 'Checks' }}
    />
  );
}
