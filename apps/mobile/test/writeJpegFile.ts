// The segments of a 400 by 300 JPEG that precede its pixels.
const JPEG_HEX = 'ffd8 ffc00011 08 012c 0190 03 012200 021101 031101 ffd9'.replaceAll(' ', '');

/** Writes a minimal JPEG into the app's cache, and returns its path. */
export async function writeJpegFile(fileStore) {
  const path = fileStore.getCachePath(`${crypto.randomUUID()}.jpg`);
  await fileStore.writeBytes(path, Buffer.from(JPEG_HEX, 'hex'));
  return path;
}
