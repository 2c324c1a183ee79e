/** The segments of a 400 by 300 JPEG that precede its pixels, with the given EXIF orientation. */
export function createJpegHeader(orientation = 1) {
  const exifSegment = `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const frameSegment = 'ffc00011 08 012c 0190 03 012200 021101 031101';
  return new Uint8Array(
    Buffer.from(`ffd8 ${exifSegment} ${frameSegment} ffd9`.replaceAll(' ', ''), 'hex'),
  );
}
