import { createShopClient, TransportError, type ShopClient, type Transport } from '@shop/client';
import { DateTime } from 'luxon';
import { proxy } from 'valtio';
import type { ServerLink } from './serverLink.ts';
import { SessionCache } from './SessionCache.ts';

export interface ConnectionState {
  status: 'online' | 'offline' | 'pin_mismatch';
  /** When the server last answered, on the phone's clock. */
  lastResponseAt: string | null;
}

/** The app's connection to one paired server. */
export interface ShopSession {
  link: ServerLink;
  client: ShopClient;
  connection: ConnectionState;
  cache: SessionCache;
}

interface SessionOptions {
  transport: Transport;
  link: ServerLink;
  timeoutMs: number;
  onUnauthorized: () => void;
}

/** Wraps the transport so that the outcome of every request updates `connection`. */
function monitorTransport(
  { transport, onUnauthorized }: SessionOptions,
  connection: ConnectionState,
): Transport {
  let latestRequestId = 0;
  let answeredRequestId = 0;

  function setStatus(status: ConnectionState['status']): void {
    // Only the owner's "Try again" or a new pairing ends a mismatch.
    if (connection.status !== 'pin_mismatch') connection.status = status;
  }

  return {
    async sendRequest(request) {
      if (connection.status === 'pin_mismatch') {
        throw new TransportError('pin_mismatch', 'Request blocked after a certificate mismatch');
      }
      const requestId = ++latestRequestId;
      try {
        const response = await transport.sendRequest(request);
        answeredRequestId = Math.max(answeredRequestId, requestId);
        setStatus('online');
        connection.lastResponseAt = DateTime.now().toISO();
        if (response.status === 401) onUnauthorized();
        return response;
      } catch (error) {
        if (error instanceof TransportError) {
          if (error.code === 'pin_mismatch') setStatus('pin_mismatch');
          else if (requestId > answeredRequestId) setStatus('offline');
        }
        throw error;
      }
    },
  };
}

export function createShopSession(options: SessionOptions): ShopSession {
  const { link, timeoutMs } = options;
  const connection = proxy<ConnectionState>({ status: 'online', lastResponseAt: null });
  const client = createShopClient(monitorTransport(options, connection), {
    ...link,
    token: link.deviceToken,
    timeoutMs,
  });
  return { link, client, connection, cache: new SessionCache(client) };
}
