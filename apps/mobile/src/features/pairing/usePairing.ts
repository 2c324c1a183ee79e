import { TransportError } from '@shop/client';
import { pairingPayloadSchema, type PairingPayload } from '@shop/core/api/pairing';
import { useState } from 'react';
import { describeError } from '../../connection/describeError.ts';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from '../../ui/useAsyncAction.ts';
import { applyDeviceLocale } from './applyDeviceLocale.ts';

export interface Pairing extends AsyncAction<string> {
  errorMessage: string | undefined;
}

/** Accepts what copying adds to a payload: surrounding text, line breaks and curly quotes. */
function parsePairingPayload(text: string): PairingPayload | null {
  const json = /{.*}/.exec(text.replace(/\s/g, '').replace(/[“”]/g, '"'))?.[0] ?? '';
  try {
    return pairingPayloadSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function describePairingError(error: unknown): string {
  if (!(error instanceof TransportError)) return describeError(error);
  return error.code === 'pin_mismatch'
    ? 'The computer that answered isn’t the one that made this code, so nothing was sent. Get a new code.'
    : 'We can’t reach your computer. Check that both are on the same Wi-Fi and that this app may use the local network, then try again.';
}

/** Pairs with the server that a scanned or pasted text describes. */
export function usePairing(): Pairing {
  const sessionManager = useSessionManager();
  const { system, deviceInfo } = usePlatformServices();
  const showToast = useShowToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function initializeShop(): Promise<void> {
    const { session } = sessionManager.state;
    if (!session) return;
    await applyDeviceLocale(session.client, deviceInfo).catch(() =>
      showToast('error', 'Connected. Check your shop’s currency and time zone.'),
    );
    await session.cache.refreshObservedEntries();
  }

  async function pairWithText(text: string): Promise<void> {
    const payload = parsePairingPayload(text);
    setErrorMessage(undefined);
    if (!payload) {
      setErrorMessage('That isn’t a pairing code. Use the one that your shop server shows.');
    } else if (!(await system.requestLocalNetworkAccess())) {
      setErrorMessage(
        'Allow this app to find devices on your network in Settings, then try again.',
      );
    } else {
      await sessionManager.pairDevice(payload);
      showToast('success', 'Connected to your shop');
      await initializeShop();
    }
  }

  const action = useAsyncAction(pairWithText, (error) =>
    setErrorMessage(describePairingError(error)),
  );
  return { ...action, errorMessage };
}
