import type { Page } from '@shop/core/api/common';
import type { Device, Health, PairRequest, PairResponse, ServerName } from '@shop/core/api/pairing';
import type { HttpClient } from '../HttpClient.ts';

export interface PairingResource {
  getHealth(): Promise<Health>;
  getServerName(): Promise<ServerName>;
  pairDevice(request: PairRequest): Promise<PairResponse>;
  /** Revokes the token that this client sends. */
  unpairDevice(): Promise<void>;
  listDevices(): Promise<Page<Device>>;
  revokeDevice(deviceId: string): Promise<void>;
}

export function createPairingResource(http: HttpClient): PairingResource {
  return {
    getHealth: () => http.get('/health'),
    getServerName: () => http.get('/server-name'),
    pairDevice: (request) => http.post('/pair', request),
    unpairDevice: () => http.post('/unpair'),
    listDevices: () => http.get('/devices'),
    revokeDevice: (deviceId) => http.delete(`/devices/${deviceId}`),
  };
}
