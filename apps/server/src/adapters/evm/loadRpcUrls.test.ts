import { CHAINS } from '@shop/core/chains/chains';
import { expect, test } from 'vitest';
import { loadRpcUrls } from './loadRpcUrls.ts';

test('replaces the endpoints of one chain', () => {
  const urls = loadRpcUrls({ SHOP_RPC_URLS_BASE: 'http://127.0.0.1:1, http://127.0.0.1:2' });

  expect(urls).toMatchObject({
    base: ['http://127.0.0.1:1', 'http://127.0.0.1:2'],
    bsc: CHAINS.bsc.defaultRpcUrls,
  });
});

test('names the variable that holds an invalid URL', () => {
  expect(() => loadRpcUrls({ SHOP_RPC_URLS_BSC: 'localhost' })).toThrow(
    'SHOP_RPC_URLS_BSC must be',
  );
});
