import { TransportError } from '@shop/client';
import { createTestPlatformServices } from '../../../test/createTestPlatformServices.tsx';
import { loadThumbnails } from './loadThumbnails.ts';

function createServices() {
  return { ...createTestPlatformServices(), client: { downloadPhoto: jest.fn() } };
}

function loadTwoThumbnails(services, options = {}) {
  return loadThumbnails(services, ['first', 'second'], {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...options,
  });
}

test('omits a damaged photo and keeps the next one', async () => {
  const services = createServices();
  services.imageResizer.resizeImage.mockRejectedValueOnce(new Error('Cannot resize the image'));

  expect([...(await loadTwoThumbnails(services)).keys()]).toEqual(['second']);
});

test('downloads no further photo once the server is unreachable', async () => {
  const services = createServices();
  services.client.downloadPhoto.mockRejectedValue(new TransportError('timeout', 'Timed out'));

  await loadTwoThumbnails(services);

  expect(services.client.downloadPhoto).toHaveBeenCalledTimes(1);
});

test('loads no further photo after it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(loadTwoThumbnails(createServices(), options)).rejects.toThrow('cancelled: index=1');
});
