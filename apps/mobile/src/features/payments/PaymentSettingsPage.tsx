import type { PaymentSettings } from '@shop/core/api/payments';
import type { ReactElement, ReactNode } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { usePaymentSettingsQuery } from './queries.ts';

interface PaymentSettingsPageProps {
  title: string;
  children: (settings: PaymentSettings) => ReactNode;
}

/** The frame of a screen that opens from Payments and saves each of its actions at once. */
export function PaymentSettingsPage({ title, children }: PaymentSettingsPageProps): ReactElement {
  return (
    <Screen width="form">
      <ScreenHeader title={title} />
      <OfflineBanner />
      <QueryContent query={usePaymentSettingsQuery()}>
        {(settings) => <ScrollContent>{children(settings)}</ScrollContent>}
      </QueryContent>
    </Screen>
  );
}
