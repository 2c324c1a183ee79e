import {
  TransportError,
  type Transport,
  type TransportErrorCode,
  type TransportResponse,
} from '@shop/client';
import type { FileStore } from '../../src/platform/files.ts';
import { BRIDGE_PATH } from '../bridgeContract.ts';

async function fetchBridge(url: string, request?: RequestInit): Promise<Response> {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`Bridge request failed: url=${url}, status=${response.status}`);
  return response;
}

/** Gets `path` from the preview's host, or posts `body` to it. */
export async function fetchBridgeJson<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetchBridge(
    BRIDGE_PATH + path,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  return (await response.json()) as Result;
}

type TransportResult = TransportResponse | { errorCode: TransportErrorCode };

export const bridgeTransport: Transport = {
  async sendRequest(request) {
    const result = await fetchBridgeJson<TransportResult>('/requests', request).catch(
      (): TransportResult => ({ errorCode: 'unreachable' }),
    );
    if ('errorCode' in result)
      throw new TransportError(result.errorCode, `Request failed: url=${request.url}`);
    request.onUploadProgress?.(1);
    return result;
  },
};

function getFileUri(path: string): string {
  return `${BRIDGE_PATH}/files/${encodeURIComponent(path)}`;
}

export const bridgeFileStore: FileStore = {
  getCachePath: (fileName) => fileName,
  getFileUri,
  async hasFile(path) {
    return (await fetchBridge(getFileUri(path), { method: 'HEAD' })).status === 200;
  },
  async readBytes(path) {
    return new Uint8Array(await (await fetchBridge(getFileUri(path))).arrayBuffer());
  },
  async writeBytes(path, bytes) {
    await fetchBridge(getFileUri(path), {
      method: 'PUT',
      headers: { 'content-type': 'application/octet-stream' },
      body: bytes.slice(),
    });
  },
  async deleteFile(path) {
    await fetchBridge(getFileUri(path), { method: 'DELETE' });
  },
  async clearCache() {
    await fetchBridge(`${BRIDGE_PATH}/files`, { method: 'DELETE' });
  },
};
