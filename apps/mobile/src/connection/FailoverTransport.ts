import {
  createShopClient,
  TransportError,
  type Transport,
  type TransportRequest,
  type TransportResponse,
} from '@shop/client';
import { compact } from 'es-toolkit/array';
import { formatEndpoint, type Endpoint } from './endpoints.ts';
import {
  getActiveEndpoint,
  getPairedEndpoint,
  isActiveEndpoint,
  type ServerLink,
} from './serverLink.ts';

/**
 * Sends each request to the link's active endpoint. When that fails, it activates another endpoint
 * of the link at which the server presents the same pinned certificate.
 */
export class FailoverTransport implements Transport {
  private readonly transport: Transport;
  private readonly link: ServerLink;
  private readonly timeoutMs: number;
  /** Shared by the requests that fail together. */
  private pendingFailover: Promise<boolean> | undefined;

  constructor(transport: Transport, link: ServerLink, timeoutMs: number) {
    this.transport = transport;
    this.link = link;
    this.timeoutMs = timeoutMs;
  }

  async sendRequest(request: TransportRequest): Promise<TransportResponse> {
    const endpoint = getActiveEndpoint(this.link);
    try {
      return await this.sendToActiveEndpoint(request);
    } catch (error) {
      if (!(error instanceof TransportError) || !(await this.replaceEndpoint(endpoint)))
        throw error;
      if (request.method === 'GET') return this.sendToActiveEndpoint(request);
      // The server may have applied the write before the connection failed.
      throw new TransportError('timeout', 'Write not repeated after a failover', {
        cause: error,
      });
    }
  }

  /** Rejects unless the pinned server answers at `endpoint`. The request carries no token. */
  async probeEndpoint(endpoint: Endpoint): Promise<Endpoint> {
    const { transport, link, timeoutMs } = this;
    const { certFingerprint } = link;
    await createShopClient(transport, { ...endpoint, certFingerprint, timeoutMs }).getHealth();
    return endpoint;
  }

  private sendToActiveEndpoint(request: TransportRequest): Promise<TransportResponse> {
    const origin = `https://${formatEndpoint(getActiveEndpoint(this.link))}`;
    return this.transport.sendRequest({
      ...request,
      url: request.url.replace(/^https:\/\/[^/]+/, origin),
    });
  }

  /** Resolves to true when an endpoint other than `failedEndpoint` is active afterwards. */
  private async replaceEndpoint(failedEndpoint: Endpoint): Promise<boolean> {
    if (!isActiveEndpoint(this.link, failedEndpoint)) return true;
    this.pendingFailover ??= this.activateAlternativeEndpoint().finally(() => {
      this.pendingFailover = undefined;
    });
    return this.pendingFailover;
  }

  private async activateAlternativeEndpoint(): Promise<boolean> {
    const { link } = this;
    const probes = compact([getPairedEndpoint(link), link.localEndpoint, link.customEndpoint])
      .filter((endpoint) => !isActiveEndpoint(link, endpoint))
      .map((endpoint) => this.probeEndpoint(endpoint));
    // When every probe fails, the caller reports the failure of the active endpoint.
    const endpoint = await Promise.any(probes).catch(() => null);
    if (endpoint) link.activeEndpoint = endpoint;
    return endpoint !== null;
  }
}
