import { TransportError, type Transport, type TransportErrorCode } from '@shop/client';
import type { Spec as PinnedHttpsModule } from '@shop/native/NativePinnedHttps';
import { v4 as createUuid } from 'uuid';
import { hasErrorCode } from './hasErrorCode.ts';

const ERROR_CODES: TransportErrorCode[] = ['pin_mismatch', 'timeout', 'unreachable'];

export function createNativeTransport(pinnedHttps: PinnedHttpsModule): Transport {
  return {
    async sendRequest({ onUploadProgress, ...request }) {
      const requestId = createUuid();
      const subscription =
        onUploadProgress &&
        pinnedHttps.onUploadProgress((progress) => {
          if (progress.requestId === requestId) onUploadProgress(progress.fraction);
        });
      try {
        return await pinnedHttps.sendRequest(requestId, request);
      } catch (error) {
        const code = ERROR_CODES.find((errorCode) => hasErrorCode(error, errorCode));
        if (code === undefined) throw error;
        throw new TransportError(code, `Request failed: code=${code}`, { cause: error });
      } finally {
        subscription?.remove();
      }
    },
  };
}
