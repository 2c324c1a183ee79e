import { once } from 'node:events';
import { createServer, request as createRequest, type ServerResponse } from 'node:http';
import { onTestFinished } from 'vitest';

const JSON_HEADERS = { 'content-type': 'application/json' };

function createResponder(statusCode: number, body: string) {
  return (response: ServerResponse) => response.writeHead(statusCode, JSON_HEADERS).end(body);
}

/** The ways in which an HTTP service can hang, fail or answer nonsense. */
export const HTTP_FAULTS = {
  noResponse: () => {},
  stalledBody: (response) => response.writeHead(200, JSON_HEADERS).write('{'),
  endlessBody(response) {
    response.writeHead(200, JSON_HEADERS);
    const timer = setInterval(() => response.write(' '), 50);
    response.on('close', () => clearInterval(timer));
  },
  connectionReset: (response) => response.destroy(),
  serverError: createResponder(500, '{}'),
  htmlPage: createResponder(200, '<html>Sign in to this network</html>'),
  jsonNull: createResponder(200, 'null'),
  jsonString: createResponder(200, '"ok"'),
  unrelatedObject: createResponder(200, '{"result":"0x","data":7,"results":[1],"choices":[]}'),
};

/** Forwards to a loopback server, or answers with `fault` while that is set. */
export async function startFaultyProxy(targetUrl?: string) {
  const proxy = { url: '', fault: null as ((response: ServerResponse) => unknown) | null };
  const server = createServer((request, response) => {
    if (proxy.fault) return void proxy.fault(response);
    const { method, headers } = request;
    const targetRequest = createRequest(
      targetUrl + request.url,
      { method, headers, agent: false },
      (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(targetRequest.on('error', () => response.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}
