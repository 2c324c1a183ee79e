import { createShopClient } from '@shop/client';
import { serverAddressSchema, type PairingPayload } from '@shop/core/api/pairing';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { PlatformServices } from '../platform/PlatformServices.ts';

const SERVER_LINK_KEY = 'serverLink';

const storedLinkSchema = serverAddressSchema.extend({ pairedAt: z.string() });

export interface ServerLink extends z.infer<typeof storedLinkSchema> {
  deviceToken: string;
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

export async function saveServerLink(
  services: PlatformServices,
  { deviceToken, ...storedLink }: ServerLink,
): Promise<void> {
  await services.tokenKeychain.saveToken(deviceToken);
  await services.settingsStore.setItem(SERVER_LINK_KEY, JSON.stringify(storedLink));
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
