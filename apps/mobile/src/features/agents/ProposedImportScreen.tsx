import type { ImportRowChange } from '@shop/core/api/agentChanges';
import { useCallback, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { CardList } from '../../ui/CardList.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { describeFields } from './describeFields.ts';
import { useImportRowsQuery } from './queries.ts';

function getSectionTitle({ productId }: ImportRowChange): string {
  return productId === null ? 'New products' : 'Changed products';
}

function describeImportRow({ productId, changes }: ImportRowChange, currency: string): string {
  const action = productId === null ? 'create' : 'update';
  return describeFields(changes, action, { currency, nameById: {} })
    .map(({ label, previousText, proposedText }) =>
      previousText === null
        ? `${label}: ${proposedText}`
        : `${label}: ${previousText} → ${proposedText}`,
    )
    .join('\n');
}

/** Every row of an agent's import. The owner decides on the whole import in the Inbox. */
export function ProposedImportScreen({ route }: DetailScreenProps<'ProposedImport'>): ReactElement {
  const { approvalId, currency } = route.params;
  const query = useImportRowsQuery(approvalId);
  const renderRow = useCallback(
    (row: ImportRowChange) => (
      <ListRow title={row.name} subtitle={describeImportRow(row, currency)} />
    ),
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
            getSectionTitle={getSectionTitle}
            onLoadMore={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
