import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { ImportMenuSheet } from '../import/ImportMenuSheet.tsx';
import { ProductBrowser } from './ProductBrowser.tsx';
import { useProductListQuery } from './queries.ts';

const PRODUCTS_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={44} />
    <SkeletonBlock width="75%" height={36} />
    <SkeletonRows rowCount={6} />
  </Skeleton>
);

export function ProductsScreen(): ReactElement {
  const { openDetail } = useDetailNavigation();
  const isOffline = useIsOffline();
  const query = useProductListQuery();
  const [isImportMenuOpen, setIsImportMenuOpen] = useState(false);
  const hasProducts = (query.data?.items.length ?? 0) > 0;
  const addButton = {
    label: 'Add product',
    isDisabled: isOffline,
    onPress: () => openDetail({ name: 'ProductEditor', params: {} }),
  };
  const importButton = {
    label: 'Import a price list',
    isDisabled: isOffline,
    onPress: () => setIsImportMenuOpen(true),
  };
  return (
    <Screen>
      <LargeHeader title="Products">
        {hasProducts && (
          <IconButton
            label="Share catalogue"
            icon={Share}
            onPress={() => openDetail({ name: 'CatalogueShare' })}
          />
        )}
        <IconButton {...importButton} icon={Download} />
        <IconButton {...addButton} icon={Plus} variant="primary" />
      </LargeHeader>
      <OfflineBanner />
      <QueryContent query={query} skeleton={PRODUCTS_SKELETON}>
        {({ items }) =>
          hasProducts ? (
            <ProductBrowser products={items} />
          ) : (
            <EmptyState
              icon={Tag}
              title="Add your first product"
              message="Customers see your products when they chat with the shop."
            >
              <Button {...addButton} />
              <Button {...importButton} variant="secondary" />
            </EmptyState>
          )
        }
      </QueryContent>
      {isImportMenuOpen && (
        <ImportMenuSheet hasProducts={hasProducts} onClose={() => setIsImportMenuOpen(false)} />
      )}
    </Screen>
  );
}
