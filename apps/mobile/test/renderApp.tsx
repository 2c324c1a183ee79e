import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../src/app/App.tsx';
import { requestServerLink, saveServerLink } from '../src/connection/serverLink.ts';
import { createTestPlatformServices } from './createTestPlatformServices.tsx';
import type { TestShop } from './startTestShop.ts';

const TEST_CONFIG = { pollIntervalMs: 300, requestTimeoutMs: 20_000 };

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** Renders the whole app: paired with `shop`, or as a fresh installation when `shop` is null. */
export async function renderApp(
  shop: TestShop | null,
  { services = createTestPlatformServices(), config = {}, window = PHONE_WINDOW } = {},
) {
  Dimensions.set({ window, screen: window });
  if (shop)
    await saveServerLink(
      services,
      await requestServerLink(services, await shop.createPairingPayload()),
    );
  const baseRpcUrls = shop?.baseRpcUrls ?? [];
  await render(
    <App platformServices={services} config={{ ...TEST_CONFIG, baseRpcUrls, ...config }} />,
  );
  return services;
}
