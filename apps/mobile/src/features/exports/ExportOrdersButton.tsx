import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { ExportOrdersSheet } from './ExportOrdersSheet.tsx';

/** Hidden until the shop has an order. */
export function ExportOrdersButton(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const summary = useHomeSummaryQuery().data;
  const today = summary?.totals.days.at(-1)?.date;
  if (!today || summary.recentOrders.length === 0) return null;
  return (
    <>
      <IconButton icon={Share} label="Export orders" onPress={() => setIsOpen(true)} />
      {isOpen && <ExportOrdersSheet today={today} onClose={() => setIsOpen(false)} />}
    </>
  );
}
