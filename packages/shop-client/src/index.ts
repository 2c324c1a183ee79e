export { ApiError } from './ApiError.ts';
export { createShopClient, type ShopClient } from './createShopClient.ts';
export { HttpClient, type ShopClientOptions } from './HttpClient.ts';
export * from './Transport.ts';
