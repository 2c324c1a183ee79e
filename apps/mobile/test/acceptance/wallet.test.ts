import { screen } from '@testing-library/react-native';
import { mnemonicToAccount } from 'viem/accounts';
import { WITH_CHAIN } from '../chain.ts';
import { pressButton } from '../owner.ts';
import { renderApp } from '../renderApp.tsx';
import { startRpcProxy } from '../startRpcProxy.ts';
import { startTestShop } from '../startTestShop.ts';
import { createWallet } from '../wallet.ts';

test('acceptance check 10: creating a wallet shows its address and never sends the phrase', async () => {
  const shop = await startTestShop(WITH_CHAIN);
  const rpcProxy = await startRpcProxy(shop.baseRpcUrls[0]);
  const { transport, settingsStore, clipboard } = await renderApp(shop, {
    config: { baseRpcUrls: [rpcProxy.url] },
  });

  await pressButton('Wallet');
  const words = await createWallet();
  await pressButton('Show my address');

  const { address } = mnemonicToAccount(words.join(' '));
  expect(await screen.findByLabelText(address)).toBeOnTheScreen();
  const outputs = JSON.stringify([
    transport.sendRequest.mock.calls,
    rpcProxy.requestBodies,
    [...settingsStore.valueByKey],
    clipboard.writeText.mock.calls,
  ]);
  expect(outputs).toContain(address);
  expect(outputs).not.toMatch(new RegExp(words.slice(0, 3).join('(\\W|%20)+')));
});
