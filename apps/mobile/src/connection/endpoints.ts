import { serverAddressSchema } from '@shop/core/api/pairing';
import type { z } from 'zod';

export const endpointSchema = serverAddressSchema.pick({ host: true, port: true });
export type Endpoint = z.infer<typeof endpointSchema>;

/** Returns `host:port`, with an IPv6 address in brackets. */
export function formatEndpoint({ host, port }: Endpoint): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Parses a host, `host:port` or the URL that the server prints. Returns null for other text. */
export function parseEndpoint(text: string, defaultPort: number): Endpoint | null {
  const authority = text
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\/|\/$/g, '');
  const match = /^(?:\[([\da-f:]+)\]|([^:]+)|([\da-f]*(?::[\da-f]*){2,}))(?::(\d+))?$/.exec(
    authority,
  );
  if (!match) return null;
  const [, bracketedIpv6, nameOrIpv4, bareIpv6, port = defaultPort] = match;
  const host = bracketedIpv6 ?? nameOrIpv4 ?? bareIpv6;
  return endpointSchema.safeParse({ host, port: Number(port) }).data ?? null;
}
