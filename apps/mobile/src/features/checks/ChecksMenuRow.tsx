import type { Check } from '@shop/core/api/checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { useCheckListQuery } from './queries.ts';

function formatEnabledCount(checks: Check[]): string {
  if (checks.length === 0) return 'None yet';
  return `${checks.filter((check) => check.enabled).length || 'None'} on`;
}

export function ChecksMenuRow(): ReactElement {
  const checks = useCheckListQuery().data?.items;
  return (
    <ShopMenuRow
      title="Checks"
      icon={ShieldCheck}
      tone="review"
      value={checks && formatEnabledCount(checks)}
      route={{ name: 'Checks' }}
    />
  );
}
