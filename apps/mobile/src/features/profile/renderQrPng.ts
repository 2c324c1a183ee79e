import UPNG from '@pdf-lib/upng';
import { encode } from 'uqr';

const MODULE_SIZE_PIXELS = 16;
const QUIET_ZONE_MODULE_COUNT = 4;
const WHITE = 255;
const BLACK = 0;
const GREYSCALE_FORMAT: [colorChannelCount: number, alphaChannelCount: number, bitDepth: number] = [
  1, 0, 8,
];

export function renderQrPng(text: string): Uint8Array {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const sizePixels = size * MODULE_SIZE_PIXELS;
  const pixels = new Uint8Array(sizePixels * sizePixels);
  data.forEach((modules, moduleRowIndex) => {
    const scanline = modules.flatMap((isDark) =>
      Array<number>(MODULE_SIZE_PIXELS).fill(isDark ? BLACK : WHITE),
    );
    for (let offset = 0; offset < MODULE_SIZE_PIXELS; offset++) {
      pixels.set(scanline, (moduleRowIndex * MODULE_SIZE_PIXELS + offset) * sizePixels);
    }
  });
  return new Uint8Array(
    UPNG.encodeLL([pixels.buffer], sizePixels, sizePixels, ...GREYSCALE_FORMAT),
  );
}
