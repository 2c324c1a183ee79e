import { isPlainObject } from 'es-toolkit/predicate';

/**
 * A `fetch` that rejects any body but a JSON object. On a JSON string or number, Stripe's SDK
 * raises an unhandled rejection, which would end the server.
 */
export async function fetchJsonObject(...parameters: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...parameters);
  const body: unknown = await response.json();
  if (!isPlainObject(body))
    throw new TypeError(`Response is not a JSON object: status=${response.status}`);
  return Response.json(body, response);
}
