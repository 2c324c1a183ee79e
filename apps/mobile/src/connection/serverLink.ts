import { createShopClient } from '@shop/client';
import { serverAddressSchema, type PairingPayload } from '@shop/core/api/pairing';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { PlatformServices } from '../platform/PlatformServices.ts';
import { endpointSchema, formatEndpoint, type Endpoint } from './endpoints.ts';

const SERVER_LINK_KEY = 'serverLink';

const storedLinkSchema = serverAddressSchema.extend({
  pairedAt: z.string(),
  /** The computer's `.local` name, as the server last reported it. */
  localEndpoint: endpointSchema.optional(),
  /** Entered by the owner. */
  customEndpoint: endpointSchema.optional(),
  /** Where the server last answered. Absent until it was another endpoint than the paired one. */
  activeEndpoint: endpointSchema.optional(),
});

export interface ServerLink extends z.infer<typeof storedLinkSchema> {
  deviceToken: string;
}

export function getPairedEndpoint({ host, port }: ServerLink): Endpoint {
  return { host, port };
}

export function getActiveEndpoint(link: ServerLink): Endpoint {
  return link.activeEndpoint ?? getPairedEndpoint(link);
}

export function isActiveEndpoint(link: ServerLink, endpoint: Endpoint): boolean {
  return formatEndpoint(endpoint) === formatEndpoint(getActiveEndpoint(link));
}

/** Exchanges a pairing code for a device token. */
export async function requestServerLink(
  { transport, deviceInfo }: Pick<PlatformServices, 'transport' | 'deviceInfo'>,
  { code, ...address }: PairingPayload,
  timeoutMs?: number,
): Promise<ServerLink> {
  const client = createShopClient(transport, { ...address, timeoutMs });
  // The first request can fail while iOS shows its local network alert. It must not use up the code.
  await client.getHealth();
  const { deviceToken } = await client.pairDevice({ code, deviceName: deviceInfo.name });
  return { ...address, deviceToken, pairedAt: DateTime.now().toISO() };
}

/** Saves everything but the token, which the schema strips. */
export function saveLinkSettings(services: PlatformServices, link: ServerLink): Promise<void> {
  return services.settingsStore.setItem(
    SERVER_LINK_KEY,
    JSON.stringify(storedLinkSchema.parse(link)),
  );
}

export async function saveServerLink(services: PlatformServices, link: ServerLink): Promise<void> {
  await services.tokenKeychain.saveToken(link.deviceToken);
  await saveLinkSettings(services, link);
}

export async function deleteServerLink(services: PlatformServices): Promise<void> {
  await services.settingsStore.removeItem(SERVER_LINK_KEY);
  await services.tokenKeychain.deleteToken();
}

export async function loadServerLink(services: PlatformServices): Promise<ServerLink | null> {
  const storedJson = await services.settingsStore.getItem(SERVER_LINK_KEY);
  if (storedJson === null) {
    // The iOS keychain outlives the app, so it can hold the token of an earlier installation.
    await services.tokenKeychain.deleteToken();
    return null;
  }
  const deviceToken = await services.tokenKeychain.readToken();
  return deviceToken === null
    ? null
    : { ...storedLinkSchema.parse(JSON.parse(storedJson)), deviceToken };
}
