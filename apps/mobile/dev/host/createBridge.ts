import { createReadStream } from 'node:fs';
import { TransportError, type TransportRequest } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import fastify, { type FastifyInstance } from 'fastify';
import type { PreviewSetup } from '../bridgeContract.ts';
import type { NodeFileStore } from './NodeFileStore.ts';
import { registerRecognitionRoutes } from './registerRecognitionRoutes.ts';
import type { ServerProcess } from './startServerProcess.ts';

const BODY_LIMIT_BYTES = 64 * 1024 * 1024;

interface FileRoute {
  Params: { fileName: string };
}

function registerTransportRoute(
  bridge: FastifyInstance,
  server: ServerProcess,
  fileStore: NodeFileStore,
): void {
  const transport = createPinnedTransport();
  const serverHost = `${server.address.host}:${server.address.port}`;

  bridge.post<{ Body: TransportRequest }>('/requests', async ({ body: request }) => {
    // The bridge reaches only the dev server, so that a page cannot use it as a proxy.
    if (new URL(request.url).host !== serverHost) return { errorCode: 'unreachable' };
    try {
      return await transport.sendRequest({
        ...request,
        uploadPath: request.uploadPath && fileStore.getCachePath(request.uploadPath),
        downloadPath: request.downloadPath && fileStore.getCachePath(request.downloadPath),
      });
    } catch (error) {
      if (error instanceof TransportError) return { errorCode: error.code };
      throw error;
    }
  });
}

function registerFileRoutes(bridge: FastifyInstance, fileStore: NodeFileStore): void {
  bridge.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  bridge.get<FileRoute>('/files/:fileName', async ({ params }, reply) => {
    const path = fileStore.getCachePath(params.fileName);
    return (await fileStore.hasFile(path))
      ? reply.send(createReadStream(path))
      : reply.code(204).send();
  });
  bridge.put<FileRoute & { Body: Buffer }>('/files/:fileName', ({ params, body }) =>
    fileStore.writeBytes(fileStore.getCachePath(params.fileName), body),
  );
  bridge.delete<FileRoute>('/files/:fileName', ({ params }) =>
    fileStore.deleteFile(fileStore.getCachePath(params.fileName)),
  );
  bridge.delete('/files', () => fileStore.clearCache());
}

/** Gives the browser preview pinned HTTPS and a file cache. Its file paths are names in that cache. */
export async function createBridge(
  server: ServerProcess,
  setup: PreviewSetup,
  fileStore: NodeFileStore,
): Promise<FastifyInstance> {
  const bridge = fastify({ bodyLimit: BODY_LIMIT_BYTES, routerOptions: { maxParamLength: 1000 } });
  bridge.get('/setup', () => setup);
  bridge.get('/simulator', (_request, reply) => reply.redirect(server.simulatorUrl));
  bridge.get('/faucet', (_request, reply) =>
    server.faucetUrl ? reply.redirect(server.faucetUrl) : 'Start with --chain to get test funds.',
  );
  bridge.post('/pairing-payloads', () => server.createPairingPayload());
  registerTransportRoute(bridge, server, fileStore);
  registerFileRoutes(bridge, fileStore);
  registerRecognitionRoutes(bridge, fileStore);
  await bridge.ready();
  return bridge;
}
