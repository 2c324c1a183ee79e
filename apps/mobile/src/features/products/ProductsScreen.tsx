import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { ProductBrowser } from './ProductBrowser.tsx';
import { useProductListQuery } from './queries.ts';

export function ProductsScreen(): ReactElement {
  const { openDetail } = useDetailNavigation();
  const addButton = {
    label: 'Add product',
    isDisabled: useIsOffline(),
    onPress: () => openDetail({ name: 'ProductEditor', params: {} }),
  };
  return (
    <Screen>
      <LargeHeader title="Products">
        <IconButton {...addButton} icon={Plus} variant="primary" />
      </LargeHeader>
      <OfflineBanner />
      <QueryContent query={useProductListQuery()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Tag}
              title="Add your first product"
              message="Customers see your products when they chat with the shop."
            >
              <Button {...addButton} />
            </EmptyState>
          ) : (
            <ProductBrowser products={items} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
