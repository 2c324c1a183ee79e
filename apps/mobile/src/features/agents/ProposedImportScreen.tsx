import type { ImportRowChange } from '@shop/core/api/agentChanges';
import { useCallback, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ProposedImportFooter } from './ProposedImportFooter.tsx';
import { ProposedImportRow } from './ProposedImportRow.tsx';
import { useImportRowsQuery } from './queries.ts';

function getSectionTitle({ productId }: ImportRowChange): string {
  return productId === null ? 'New products' : 'Changed products';
}

/** Every row of an agent's import, which is approved or declined as a whole. */
export function ProposedImportScreen({ route }: DetailScreenProps<'ProposedImport'>): ReactElement {
  const { approvalId, currency } = route.params;
  const query = useImportRowsQuery(approvalId);
  const renderRow = useCallback(
    (row: ImportRowChange) => <ProposedImportRow row={row} currency={currency} />,
    [currency],
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Price list import" />
      <OfflineBanner />
      <QueryList query={query} renderRow={renderRow} getSectionTitle={getSectionTitle} />
      <ProposedImportFooter approvalId={approvalId} />
    </Screen>
  );
}
