import { TransportError } from '@shop/client';
import { createNativeTransport } from './createNativeTransport.ts';

const REQUEST = {
  url: 'https://127.0.0.1:8443/photos',
  certFingerprint: '0'.repeat(64),
  method: 'POST',
  headers: {},
  timeoutMs: 8_000,
};

function createFakeModule() {
  const listeners = new Set();
  return {
    listeners,
    sendRequest: jest.fn(),
    onUploadProgress(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitProgress: (progress) => listeners.forEach((listener) => listener(progress)),
  };
}

test.each(['pin_mismatch', 'timeout', 'unreachable'])(
  'converts the native rejection %s to a TransportError',
  async (code) => {
    const nativeModule = createFakeModule();
    nativeModule.sendRequest.mockRejectedValue({ code });

    const result = createNativeTransport(nativeModule).sendRequest(REQUEST);

    await expect(result).rejects.toBeInstanceOf(TransportError);
    await expect(result).rejects.toMatchObject({ code });
  },
);

test('rethrows an error that is not a network failure', async () => {
  const nativeModule = createFakeModule();
  const error = new TypeError('Invalid argument');
  nativeModule.sendRequest.mockRejectedValue(error);

  await expect(createNativeTransport(nativeModule).sendRequest(REQUEST)).rejects.toBe(error);
});

test('reports only the progress of its own request', async () => {
  const nativeModule = createFakeModule();
  nativeModule.sendRequest.mockImplementation(async (requestId) => {
    nativeModule.emitProgress({ requestId: 'other', fraction: 0.9 });
    nativeModule.emitProgress({ requestId, fraction: 0.5 });
  });
  const onUploadProgress = jest.fn();

  await createNativeTransport(nativeModule).sendRequest({ ...REQUEST, onUploadProgress });

  expect(onUploadProgress.mock.calls).toEqual([[0.5]]);
});

test('removes its progress listener when an upload fails', async () => {
  const nativeModule = createFakeModule();
  nativeModule.sendRequest.mockRejectedValue({ code: 'timeout' });
  const request = { ...REQUEST, onUploadProgress: jest.fn() };

  await expect(createNativeTransport(nativeModule).sendRequest(request)).rejects.toThrow();

  expect(nativeModule.listeners.size).toBe(0);
});
