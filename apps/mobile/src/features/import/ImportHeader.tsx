import type { ReactElement } from 'react';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

export function ImportHeader({ isScanning = false }: { isScanning?: boolean }): ReactElement {
  return (
    <ScreenHeader title={isScanning ? 'Scan a price list' : 'Review import'} dismissal="cancel" />
  );
}
