export { ApiError } from './ApiError.ts';
export { createShopClient, type ShopClient } from './createShopClient.ts';
export type { ShopClientOptions } from './HttpClient.ts';
export * from './Transport.ts';
