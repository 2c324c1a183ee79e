import { useNavigation } from '@react-navigation/native';
import type { ShopDocument } from '@shop/core/api/documents';
import { filterByWords } from '@shop/core/text/filterByWords';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { describeSelection } from '../../forms/MultiSelectRow.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import type { SelectOption } from '../../ui/MultiSelectSheet.tsx';
import { NoMatches } from '../../ui/NoMatches.tsx';
import { ContentColumn } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useProductOptions } from '../products/useProductOptions.ts';
import { getDocumentIcon } from './documentLabels.ts';

/** Matches `searchText` against each document's label and the names of its products. */
function searchDocuments(
  documents: ShopDocument[],
  searchText: string,
  productOptions: SelectOption[] = [],
): readonly ShopDocument[] {
  const productNameById = new Map(productOptions.map(({ id, label }) => [id, label]));
  return filterByWords(documents, searchText, ({ label, productIds }) =>
    [label, ...productIds.map((id) => productNameById.get(id))].join(' '),
  );
}

export function DocumentList({ documents }: { documents: ShopDocument[] }): ReactElement {
  const navigation = useNavigation();
  const refreshQueries = useRefreshQueries();
  const productOptions = useProductOptions();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => searchDocuments(documents, searchText, productOptions),
    [documents, searchText, productOptions],
  );
  const renderRow = useCallback(
    (document: ShopDocument) => (
      <ListRow
        leading={<IconTile icon={getDocumentIcon(document)} tone="attention" />}
        title={document.label}
        titleLineCount={2}
        subtitle={
          document.productIds.length === 0
            ? 'No linked product'
            : describeSelection({
                recordType: 'product',
                options: productOptions,
                selectedIds: document.productIds,
              })
        }
        hasChevron
        onPress={() => navigation.navigate('DocumentEditor', { documentId: document.id })}
      />
    ),
    [navigation, productOptions],
  );

  return (
    <>
      <ContentColumn>
        <SearchField placeholder="Search documents" value={searchText} onChange={setSearchText} />
      </ContentColumn>
      {matches.length === 0 ? (
        <NoMatches
          pluralName="documents"
          message="Try a label or a product name."
          onShowAll={() => setSearchText('')}
        />
      ) : (
        <CardList
          items={matches}
          renderRow={renderRow}
          scrollResetKey={searchText}
          onRefresh={refreshQueries}
        />
      )}
    </>
  );
}
