import type { ReactElement } from 'react';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

export function ImportHeader({ isScanning = false }: { isScanning?: boolean }): ReactElement {
  return <ScreenHeader title={isScanning ? 'Scan pages' : 'Review import'} dismissal="cancel" />;
}
