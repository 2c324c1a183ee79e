import type { PairingPayload } from '@shop/core/api/pairing';
import { proxy, ref, subscribe } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import type { PlatformServices } from '../platform/PlatformServices.ts';
import type { AppConfig } from './AppConfig.ts';
import { createShopSession, type ShopSession } from './createShopSession.ts';
import {
  deleteServerLink,
  getActiveEndpoint,
  loadServerLink,
  requestServerLink,
  saveLinkSettings,
  saveServerLink,
  type ServerLink,
} from './serverLink.ts';

const WALLET_ONLY_KEY = 'isWalletOnly';

interface SessionState {
  isRestoring: boolean;
  session: ShopSession | null;
  /** True when the server ended the last session by rejecting its token. */
  wasRevoked: boolean;
  /** True from when the owner skips pairing until the device is paired. */
  isWalletOnly: boolean;
}

async function refreshLocalEndpoint({ client, connection, link }: ShopSession): Promise<void> {
  if (connection.status !== 'online') return;
  // After a failure the stored name stays in use, and the next reconnection asks again.
  const serverName = await client.getServerName().catch(() => null);
  if (serverName?.localHostName) {
    link.localEndpoint = { host: serverName.localHostName, port: getActiveEndpoint(link).port };
  }
}

/** Starts and ends the session as the device is paired, unpaired or revoked. */
export class SessionManager {
  readonly state = proxy<SessionState>({
    isRestoring: true,
    session: null,
    wasRevoked: false,
    isWalletOnly: false,
  });
  readonly config: AppConfig;
  private readonly services: PlatformServices;
  /** Called before the stored link is replaced or deleted, which a late failover must not undo. */
  private stopSavingLink: (() => void) | undefined;

  constructor(services: PlatformServices, config: AppConfig) {
    this.services = services;
    this.config = config;
  }

  async restoreSession(): Promise<void> {
    // An unreadable link leads to the pairing screen, where a new one replaces it.
    const link = await loadServerLink(this.services).catch(() => null);
    if (link) this.startSession(link);
    else
      this.state.isWalletOnly =
        (await this.services.settingsStore.getItem(WALLET_ONLY_KEY).catch(() => null)) !== null;
    this.state.isRestoring = false;
  }

  async enableWalletOnly(): Promise<void> {
    await this.services.settingsStore.setItem(WALLET_ONLY_KEY, 'true');
    this.state.isWalletOnly = true;
  }

  async pairDevice(payload: PairingPayload): Promise<void> {
    const link = await requestServerLink(this.services, payload, this.config.requestTimeoutMs);
    this.stopSavingLink?.();
    await saveServerLink(this.services, link);
    await this.services.settingsStore.removeItem(WALLET_ONLY_KEY);
    this.revokeCurrentToken();
    this.startSession(link);
  }

  async unpairDevice(): Promise<void> {
    this.revokeCurrentToken();
    await this.endSession();
  }

  /** The server may be unreachable, which must not stop the owner from leaving it. */
  private revokeCurrentToken(): void {
    this.state.session?.client.unpairDevice().catch(() => undefined);
  }

  private startSession(link: ServerLink): void {
    const session = createShopSession({
      transport: this.services.transport,
      link,
      timeoutMs: this.config.requestTimeoutMs,
      onUnauthorized: () => {
        if (this.state.session !== session) return;
        this.state.wasRevoked = true;
        void this.endSession();
      },
    });
    this.state.session = ref(session);
    this.state.wasRevoked = false;
    this.state.isWalletOnly = false;
    this.trackEndpoints(session);
  }

  /** Keeps the computer's name current, and stores each change of the link's endpoints. */
  private trackEndpoints(session: ShopSession): void {
    const { link } = session;
    this.stopSavingLink = subscribe(link, () => void saveLinkSettings(this.services, link));
    subscribeKey(session.connection, 'status', () => void refreshLocalEndpoint(session));
    void refreshLocalEndpoint(session);
  }

  private async endSession(): Promise<void> {
    this.stopSavingLink?.();
    this.state.session = null;
    await deleteServerLink(this.services);
    await this.services.fileStore.clearCache();
  }
}
