import type { Page } from '@shop/core/api/common';
import type { HomeSummary } from '@shop/core/api/home';
import type { ShopProfile, UpdateProfileInput } from '@shop/core/api/profile';
import type { ServerStatus } from '@shop/core/api/status';
import type { HttpClient } from '../HttpClient.ts';

export interface ShopResource {
  getHomeSummary(): Promise<HomeSummary>;
  getServerStatus(): Promise<ServerStatus>;
  getProfile(): Promise<ShopProfile>;
  updateProfile(input: UpdateProfileInput): Promise<ShopProfile>;
  listTimeZones(): Promise<Page<string>>;
}

export function createShopResource(http: HttpClient): ShopResource {
  return {
    getHomeSummary: () => http.get('/home'),
    getServerStatus: () => http.get('/status'),
    getProfile: () => http.get('/profile'),
    updateProfile: (input) => http.post('/profile', input),
    listTimeZones: () => http.get('/time-zones'),
  };
}
