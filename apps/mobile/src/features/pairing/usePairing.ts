import { TransportError } from '@shop/client';
import { useState } from 'react';
import { describeError, isApiError } from '../../connection/describeError.ts';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from '../../ui/useAsyncAction.ts';
import { applyDeviceLocale } from './applyDeviceLocale.ts';
import { parsePairingPayload } from './parsePairingPayload.ts';

interface PairingFailure {
  message: string;
  /** What the owner can do about it in the app. Without one, they need another code. */
  remedy?: 'retry' | 'openSettings';
}

export interface Pairing extends AsyncAction<string> {
  failure: PairingFailure | null;
}

const INVALID_PAYLOAD_FAILURE: PairingFailure = {
  message: 'That isn’t a pairing code. Use the one that your shop server shows.',
};

const PERMISSION_DENIED_FAILURE: PairingFailure = {
  message: 'Allow this app to find devices on your network in Settings, then try again.',
  remedy: 'openSettings',
};

const PIN_MISMATCH_FAILURE: PairingFailure = {
  message:
    'The computer that answered isn’t the one that made this code, so nothing was sent. Get a new code.',
};

const UNREACHABLE_FAILURE: PairingFailure = {
  message: 'We can’t reach your computer. Join its Wi-Fi, and let this app use the local network.',
  remedy: 'retry',
};

function describePairingError(error: unknown): PairingFailure {
  if (error instanceof TransportError) {
    return error.code === 'pin_mismatch' ? PIN_MISMATCH_FAILURE : UNREACHABLE_FAILURE;
  }
  const remedy = isApiError(error, 'pairing_code_invalid') ? undefined : 'retry';
  return { message: describeError(error), remedy };
}

/** Pairs with the server that a scanned or pasted text describes. */
export function usePairing(): Pairing {
  const sessionManager = useSessionManager();
  const { system, deviceInfo } = usePlatformServices();
  const showToast = useShowToast();
  const [failure, setFailure] = useState<PairingFailure | null>(null);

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
    setFailure(null);
    if (!payload) {
      setFailure(INVALID_PAYLOAD_FAILURE);
    } else if (!(await system.requestLocalNetworkAccess())) {
      setFailure(PERMISSION_DENIED_FAILURE);
    } else {
      await sessionManager.pairDevice(payload);
      showToast('success', 'Connected to your shop');
      await initializeShop();
    }
  }

  const action = useAsyncAction(pairWithText, (error) => setFailure(describePairingError(error)));
  return { ...action, failure };
}
