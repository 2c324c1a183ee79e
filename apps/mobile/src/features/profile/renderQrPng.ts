import UPNG from '@pdf-lib/upng';
import { encode } from 'uqr';

const MODULE_SIZE_PIXELS = 12;
const QUIET_ZONE_MODULE_COUNT = 4;
const LOSSLESS_COLOR_COUNT = 0;

// Opaque RGBA pixels as little-endian integers.
const WHITE = 0xffffffff;
const BLACK = 0xff000000;

export function renderQrPng(text: string): Uint8Array {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const sizePixels = size * MODULE_SIZE_PIXELS;
  const pixels = new Uint32Array(sizePixels * sizePixels);
  data.forEach((modules, moduleRowIndex) => {
    const scanline = modules.flatMap((isDark) =>
      Array<number>(MODULE_SIZE_PIXELS).fill(isDark ? BLACK : WHITE),
    );
    for (let offset = 0; offset < MODULE_SIZE_PIXELS; offset++) {
      pixels.set(scanline, (moduleRowIndex * MODULE_SIZE_PIXELS + offset) * sizePixels);
    }
  });
  return new Uint8Array(UPNG.encode([pixels.buffer], sizePixels, sizePixels, LOSSLESS_COLOR_COUNT));
}
