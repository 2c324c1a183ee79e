import type { ImportRowChange } from '@shop/core/api/agentChanges';
import { useCallback, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { CardList } from '../../ui/CardList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ProposedImportRow } from './ProposedImportRow.tsx';
import { useImportRowsQuery } from './queries.ts';

function getSectionTitle({ productId }: ImportRowChange): string {
  return productId === null ? 'New products' : 'Changed products';
}

/** Every row of an agent's import. The owner decides on the whole import in the Inbox. */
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
      <QueryContent query={query}>
        {({ items }) => (
          <CardList
            items={items}
            renderRow={renderRow}
            hasCardPerItem
            getSectionTitle={getSectionTitle}
            onLoadMore={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
