import NativeImageResizer from '@shop/native/NativeImageResizer';
import { v4 as createUuid } from 'uuid';
import type { ImageResizer } from '../files.ts';
import { fileStore } from './fileStore.ts';

export const imageResizer: ImageResizer = {
  async resizeImage(imagePath, maxSizePixels) {
    const jpegPath = fileStore.getCachePath(`${createUuid()}.jpg`);
    await NativeImageResizer.resizeImage(imagePath, maxSizePixels, jpegPath);
    return jpegPath;
  },
};
