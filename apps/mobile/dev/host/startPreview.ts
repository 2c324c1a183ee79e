import { createShopClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { createServer, mergeConfig, preview, type Connect, type InlineConfig } from 'vite';
import { requestServerLink, type ServerLink } from '../../src/connection/serverLink.ts';
import { BRIDGE_PATH } from '../bridgeContract.ts';
import { createBridge } from './createBridge.ts';
import { NodeFileStore } from './NodeFileStore.ts';
import type { ServerProcess } from './startServerProcess.ts';
import { createViteConfig } from './viteConfig.ts';

const DEVICE_INFO = { name: 'Browser preview', currency: null, timeZone: 'UTC' };

export interface Preview {
  url: string;
  link: ServerLink;
  stop(): Promise<void>;
}

interface PreviewOptions {
  port: number;
  /** Serves this finished build instead of the sources. */
  buildDirectory?: string;
}

/** Pairs with the dev server and serves the app's browser preview on loopback. */
export async function startPreview(
  server: ServerProcess,
  { port, buildDirectory }: PreviewOptions,
): Promise<Preview> {
  const transport = createPinnedTransport();
  const link = await requestServerLink(
    { transport, deviceInfo: DEVICE_INFO },
    await server.createPairingPayload(),
  );
  const fileStore = new NodeFileStore();
  const { simulatorUrl, baseRpcUrls } = server;
  const bridge = await createBridge(server, { link, simulatorUrl, baseRpcUrls }, fileStore);

  function mountBridge({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(BRIDGE_PATH, (request, response) => bridge.routing(request, response));
  }

  const listenOptions = { host: '127.0.0.1', port, cors: false };
  const config: InlineConfig = mergeConfig(createViteConfig(), {
    server: listenOptions,
    preview: listenOptions,
    build: { outDir: buildDirectory },
    plugins: [
      { name: 'bridge', configureServer: mountBridge, configurePreviewServer: mountBridge },
    ],
  });
  const vite = buildDirectory ? await preview(config) : await (await createServer(config)).listen();

  return {
    url: vite.resolvedUrls?.local[0] ?? '',
    link,
    async stop() {
      // After Ctrl+C the server may have stopped first.
      await createShopClient(transport, { ...link, token: link.deviceToken })
        .unpairDevice()
        .catch(() => undefined);
      await vite.close();
      await fileStore.deleteDirectory();
    },
  };
}
