import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { addCleanup } from './cleanups.ts';

/** `refuse` answers 503 without forwarding; `drop_response` forwards and never answers. */
type ProxyAction = 'forward' | 'refuse' | 'drop_response' | { result: unknown };

/** Starts a loopback proxy to a local JSON-RPC node. Replace `getAction` to inject faults. */
export async function startRpcProxy(targetUrl: string) {
  const proxy = {
    url: '',
    requestBodies: [] as string[],
    getAction: (() => 'forward') as (method: string) => ProxyAction,
  };
  const headers = { 'content-type': 'application/json' };

  async function handleRequest(request, response) {
    const body = await text(request);
    proxy.requestBodies.push(body);
    const { id, method } = JSON.parse(body);
    const action = proxy.getAction(method);
    if (action === 'refuse') return response.writeHead(503).end();
    if (typeof action === 'object') {
      return response
        .writeHead(200, headers)
        .end(JSON.stringify({ jsonrpc: '2.0', id, ...action }));
    }
    const responseBody = await (await fetch(targetUrl, { method: 'POST', headers, body })).text();
    if (action === 'forward') response.writeHead(200, headers).end(responseBody);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}
