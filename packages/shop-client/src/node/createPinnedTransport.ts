import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import type { ClientRequest, IncomingMessage } from 'node:http';
import { request as createHttpsRequest } from 'node:https';
import { pipeline } from 'node:stream/promises';
import {
  TransportError,
  type Transport,
  type TransportRequest,
  type TransportResponse,
} from '../Transport.ts';
import { PinnedAgent } from './PinnedAgent.ts';

function writeRequestBody(clientRequest: ClientRequest, request: TransportRequest): void {
  if (request.uploadPath === undefined) {
    clientRequest.end(request.body);
    return;
  }
  const sizeBytes = statSync(request.uploadPath).size;
  clientRequest.setHeader('content-length', sizeBytes);
  const fileStream = createReadStream(request.uploadPath);
  fileStream.on('data', () => request.onUploadProgress?.(fileStream.bytesRead / sizeBytes));
  fileStream.on('error', (error) => clientRequest.destroy(error));
  fileStream.pipe(clientRequest);
}

async function saveResponseBody(response: IncomingMessage, downloadPath: string): Promise<void> {
  const temporaryPath = `${downloadPath}.${randomUUID()}.partial`;
  try {
    await pipeline(response, createWriteStream(temporaryPath));
    await rename(temporaryPath, downloadPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function performRequest(
  request: TransportRequest,
  agent: PinnedAgent,
  signal: AbortSignal,
): Promise<TransportResponse> {
  const { url, method, headers, downloadPath } = request;
  const clientRequest = createHttpsRequest(url, { method, headers, agent, signal });
  // An error after the response has begun also fails the response stream, which reports it.
  clientRequest.on('error', () => undefined);
  writeRequestBody(clientRequest, request);

  const [response] = (await once(clientRequest, 'response', { signal })) as [IncomingMessage];
  const status = response.statusCode ?? 0;
  if (downloadPath === undefined || status !== 200) {
    const body = Buffer.concat((await response.toArray()) as Buffer[]).toString();
    // The server has refused an upload before its end.
    if (!clientRequest.writableEnded) clientRequest.destroy();
    return { status, body };
  }
  await saveResponseBody(response, downloadPath);
  return { status, body: '' };
}

/** The Node `Transport`. It keeps connections alive, with one pool per fingerprint. */
export function createPinnedTransport(): Transport {
  const agentByFingerprint = new Map<string, PinnedAgent>();

  return {
    async sendRequest(request) {
      const { certFingerprint, timeoutMs } = request;
      const agent = agentByFingerprint.get(certFingerprint) ?? new PinnedAgent(certFingerprint);
      agentByFingerprint.set(certFingerprint, agent);

      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return await performRequest(request, agent, signal);
      } catch (error) {
        if (error instanceof TransportError) throw error;
        const { host } = new URL(request.url);
        throw signal.aborted
          ? new TransportError('timeout', `Request timed out: host=${host}, timeoutMs=${timeoutMs}`)
          : new TransportError('unreachable', `Request failed: host=${host}`, { cause: error });
      }
    },
  };
}
