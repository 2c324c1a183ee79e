import type { ImageResizer } from '../../src/platform/files.ts';
import { bridgeFileStore } from './bridgeClient.ts';

function encodeJpeg(bitmap: ImageBitmap, maxSizePixels: number): Promise<Blob> {
  const scale = Math.min(1, maxSizePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export const browserImageResizer: ImageResizer = {
  async resizeImage(imagePath, maxSizePixels) {
    const response = await fetch(bridgeFileStore.getFileUri(imagePath));
    const jpeg = await encodeJpeg(await createImageBitmap(await response.blob()), maxSizePixels);
    const jpegPath = bridgeFileStore.getCachePath(`${crypto.randomUUID()}.jpg`);
    await bridgeFileStore.writeBytes(jpegPath, new Uint8Array(await jpeg.arrayBuffer()));
    return jpegPath;
  },
};
