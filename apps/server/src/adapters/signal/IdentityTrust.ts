import { z } from 'zod';
import type { SignalCliSupervisor } from './SignalCliSupervisor.ts';

const identitiesSchema = z.array(z.object({ uuid: z.string().nullish(), trustLevel: z.string() }));

/** Trusts a changed safety number, but only after the shop has recorded the change. */
export class IdentityTrust {
  private readonly supervisor: SignalCliSupervisor;
  private readonly onIdentityChange: (messengerHandle: string) => void;
  private readonly pendingHandles = new Set<string>();
  private readonly pendingSendByHandle = new Map<string, Promise<unknown>>();

  constructor(
    supervisor: SignalCliSupervisor,
    onIdentityChange: (messengerHandle: string) => void,
  ) {
    this.supervisor = supervisor;
    this.onIdentityChange = onIdentityChange;
  }

  /** Postpones trust until `send` settles, because signal-cli runs requests concurrently. */
  async trackSend(messengerHandle: string, send: Promise<unknown>): Promise<void> {
    this.pendingSendByHandle.set(messengerHandle, send);
    await send.finally(() => this.pendingSendByHandle.delete(messengerHandle));
  }

  /** Once the key is trusted, signal-cli delivers the messages that it could not decrypt before. */
  async trustIdentity(messengerHandle: string): Promise<void> {
    if (this.pendingHandles.has(messengerHandle)) return;
    this.pendingHandles.add(messengerHandle);
    try {
      this.onIdentityChange(messengerHandle);
      await Promise.allSettled([this.pendingSendByHandle.get(messengerHandle)]);
      await this.supervisor.sendAccountRequest('trust', {
        recipient: messengerHandle,
        trustAllKnownKeys: true,
      });
    } finally {
      this.pendingHandles.delete(messengerHandle);
    }
  }

  /** Covers changes whose sender is unknown, and those that a crash interrupted. */
  async trustChangedIdentities(): Promise<void> {
    const identities = identitiesSchema.parse(
      await this.supervisor.sendAccountRequest('listIdentities'),
    );
    for (const { uuid, trustLevel } of identities) {
      if (uuid && trustLevel === 'UNTRUSTED') await this.trustIdentity(uuid);
    }
  }
}
