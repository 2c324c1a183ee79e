import type { ComponentType } from 'react';
import { DeliveryOptionEditorScreen } from '../features/delivery/DeliveryOptionEditorScreen.tsx';
import { DeliveryOptionsScreen } from '../features/delivery/DeliveryOptionsScreen.tsx';
import { OrderDetailScreen } from '../features/orders/OrderDetailScreen.tsx';
import { PaymentsScreen } from '../features/payments/PaymentsScreen.tsx';
import { ProductEditorScreen } from '../features/products/ProductEditorScreen.tsx';
import { ShopDetailsScreen } from '../features/profile/ShopDetailsScreen.tsx';
import { ShopServerScreen } from '../features/server/ShopServerScreen.tsx';
import { SettingsScreen } from '../features/settings/SettingsScreen.tsx';
import type { DetailParamList, DetailScreenProps } from '../navigation/routes.ts';

interface DetailScreenDefinition<Name extends keyof DetailParamList> {
  component: ComponentType<DetailScreenProps<Name>>;
  /** An editor is presented modally on a phone. */
  isEditor?: boolean;
}

export const DETAIL_SCREENS: { [Name in keyof DetailParamList]: DetailScreenDefinition<Name> } = {
  OrderDetail: { component: OrderDetailScreen },
  ProductEditor: { component: ProductEditorScreen, isEditor: true },
  DeliveryOptions: { component: DeliveryOptionsScreen },
  DeliveryOptionEditor: { component: DeliveryOptionEditorScreen, isEditor: true },
  Payments: { component: PaymentsScreen, isEditor: true },
  ShopDetails: { component: ShopDetailsScreen, isEditor: true },
  ShopServer: { component: ShopServerScreen },
  Settings: { component: SettingsScreen },
};
