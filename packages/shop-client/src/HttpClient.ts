import type { ErrorResponse } from '@shop/core/api/errors';
import type { ServerAddress } from '@shop/core/api/pairing';
import { ApiError } from './ApiError.ts';
import type { Transport, TransportRequest } from './Transport.ts';

const DEFAULT_TIMEOUT_MS = 8_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export interface ShopClientOptions extends ServerAddress {
  /** A device or agent token. Health and pairing need none. */
  token?: string;
  timeoutMs?: number;
}

type QueryParameters = Record<string, string | number | boolean | undefined>;

type RequestOptions = Pick<TransportRequest, 'method'> &
  Partial<Omit<TransportRequest, 'url' | 'certFingerprint'>>;

function formatQueryString(parameters: QueryParameters): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}

/**
 * Sends JSON and files to one shop server. Responses are not validated again: the pinned server
 * has serialized them with the schemas that their types come from.
 */
export class HttpClient {
  private readonly transport: Transport;
  private readonly options: ShopClientOptions;

  constructor(transport: Transport, options: ShopClientOptions) {
    this.transport = transport;
    this.options = options;
  }

  get<Result>(path: string, query: QueryParameters = {}): Promise<Result> {
    return this.sendRequest(path + formatQueryString(query), { method: 'GET' });
  }

  post<Result>(path: string, body: object = {}, timeoutMs?: number): Promise<Result> {
    return this.sendRequest(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      timeoutMs,
    });
  }

  delete<Result = void>(path: string): Promise<Result> {
    return this.sendRequest(path, { method: 'DELETE' });
  }

  uploadFile<Result>(
    path: string,
    uploadPath: string,
    onUploadProgress?: (fraction: number) => void,
  ): Promise<Result> {
    return this.sendRequest(path, {
      method: 'POST',
      headers: { 'content-type': 'application/octet-stream' },
      uploadPath,
      onUploadProgress,
      timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
    });
  }

  downloadFile(
    path: string,
    downloadPath: string,
    query: QueryParameters = {},
    timeoutMs = FILE_TRANSFER_TIMEOUT_MS,
  ): Promise<void> {
    return this.sendRequest(path + formatQueryString(query), {
      method: 'GET',
      downloadPath,
      timeoutMs,
    });
  }

  private async sendRequest<Result>(path: string, request: RequestOptions): Promise<Result> {
    const { host, port, certFingerprint, token, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const urlHost = host.includes(':') ? `[${host}]` : host;
    const response = await this.transport.sendRequest({
      ...request,
      url: `https://${urlHost}:${port}${path}`,
      certFingerprint,
      headers: { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) },
      timeoutMs: request.timeoutMs ?? timeoutMs,
    });
    const body: unknown = response.body === '' ? undefined : JSON.parse(response.body);
    if (response.status >= 300) throw new ApiError(response.status, body as ErrorResponse);
    return body as Result;
  }
}
