import type { TestServer } from './createTestServer.ts';

/** Sends a request that the typed client cannot express. `body` is sent as JSON text. */
export async function sendRawRequest(
  server: TestServer,
  method,
  path,
  { token = server.deviceToken, body = undefined } = {},
) {
  const { host, port, certFingerprint } = server.address;
  const response = await server.transport.sendRequest({
    url: `https://${host}:${port}${path}`,
    certFingerprint,
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body,
    timeoutMs: 20_000,
  });
  const isJson = response.body.startsWith('{');
  return { status: response.status, body: isJson ? JSON.parse(response.body) : response.body };
}

/** Lists every route in the OpenAPI document. Parameters in `path` are written as `{id}`. */
export async function listApiRoutes(server: TestServer) {
  const { body } = await sendRawRequest(server, 'GET', '/openapi.json');
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({ method: method.toUpperCase(), path })),
  );
}
