import { createShopClient, TransportError, type ShopClient, type Transport } from '@shop/client';
import { DateTime } from 'luxon';
import { proxy } from 'valtio';
import type { Endpoint } from './endpoints.ts';
import { FailoverTransport } from './FailoverTransport.ts';
import type { ServerLink } from './serverLink.ts';
import { SessionCache } from './SessionCache.ts';

export interface ConnectionState {
  status: 'online' | 'offline' | 'pin_mismatch';
  /** When the server last answered, on the phone's clock. */
  lastResponseAt: string | null;
}

/** The app's connection to one paired server. */
export interface ShopSession {
  /** A valtio proxy: its endpoints change during the session. */
  link: ServerLink;
  client: ShopClient;
  connection: ConnectionState;
  cache: SessionCache;
  /** Looks for the pinned server at every endpoint, and ends a mismatch when it answers. */
  verifyServer: () => Promise<void>;
  /** Rejects, and changes nothing, unless the pinned server answers at `endpoint`. */
  setCustomEndpoint: (endpoint: Endpoint) => Promise<void>;
  removeCustomEndpoint: () => void;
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
    // Only an action of the owner ends a mismatch.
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
  const { timeoutMs } = options;
  const link = proxy({ ...options.link });
  const connection = proxy<ConnectionState>({ status: 'online', lastResponseAt: null });
  const transport = new FailoverTransport(options.transport, link, timeoutMs);
  const client = createShopClient(monitorTransport({ ...options, transport }, connection), {
    ...link,
    token: link.deviceToken,
    timeoutMs,
  });
  return {
    link,
    client,
    connection,
    cache: new SessionCache(client),
    async verifyServer() {
      // A mismatch blocks `client`, so this request bypasses it and carries no token.
      await createShopClient(transport, { ...link, timeoutMs }).getHealth();
      connection.status = 'online';
    },
    async setCustomEndpoint(endpoint) {
      await transport.probeEndpoint(endpoint);
      link.customEndpoint = endpoint;
      link.activeEndpoint = endpoint;
      connection.status = 'online';
    },
    removeCustomEndpoint() {
      delete link.customEndpoint;
      delete link.activeEndpoint;
    },
  };
}
