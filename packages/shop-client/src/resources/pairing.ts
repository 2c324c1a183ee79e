import type { Health, PairRequest, PairResponse } from '@shop/core/api/pairing';
import type { HttpClient } from '../HttpClient.ts';

export interface PairingResource {
  getHealth(): Promise<Health>;
  pairDevice(request: PairRequest): Promise<PairResponse>;
  /** Revokes the token that this client sends. */
  unpairDevice(): Promise<void>;
}

export function createPairingResource(http: HttpClient): PairingResource {
  return {
    getHealth: () => http.get('/health'),
    pairDevice: (request) => http.post('/pair', request),
    unpairDevice: () => http.post('/unpair'),
  };
}
