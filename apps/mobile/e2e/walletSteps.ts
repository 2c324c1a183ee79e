import { FakeKeychain } from '../dev/fakes/FakeKeychain.ts';
import { createWalletRecord, saveWalletRecord } from '../src/features/wallet/state/WalletRecord.ts';
import type { KeyValueStore } from '../src/platform/storage.ts';
import type { TestShop } from '../test/startTestShop.ts';
import { TEST_ADDRESS, TEST_PHRASE, TEST_RECEIVING_KEY } from '../test/walletFixtures.ts';
import type { AppPage } from './AppPage.ts';

function createPageStore({ page }: AppPage): KeyValueStore {
  return {
    getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
    setItem: (...entry) => page.evaluate(([key, value]) => localStorage.setItem(key, value), entry),
    removeItem: (key) => page.evaluate((name) => localStorage.removeItem(name), key),
  };
}

export function storeTestPhrase(app: AppPage) {
  return new FakeKeychain(createPageStore(app)).savePhrase(TEST_PHRASE);
}

export function storeTestRecord(app: AppPage, changes = {}) {
  const record = createWalletRecord(TEST_ADDRESS, TEST_RECEIVING_KEY);
  return saveWalletRecord(createPageStore(app), { ...record, ...changes });
}

/** Stores the demo shop's funded wallet in the preview, and opens it. */
export async function openTestWallet(app: AppPage, recordChanges = {}) {
  await storeTestPhrase(app);
  await storeTestRecord(app, recordChanges);
  await app.pressButton('Wallet');
  await app.waitForText('USDC on Base');
}

/** Aborts the JSON-RPC requests whose body matches `methodPattern`. */
export function abortRpcRequests(app: AppPage, shop: TestShop, methodPattern: RegExp) {
  return app.page.route(`${shop.baseRpcUrls[0]}/`, (route) =>
    methodPattern.test(route.request().postData() ?? '') ? route.abort() : route.fallback(),
  );
}
