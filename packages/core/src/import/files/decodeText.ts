import { analyse } from 'chardet';

const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const MIN_CONFIDENCE = 80;
const SAMPLE_SIZE_BYTES = 1024;

/** Decodes the encodings that spreadsheets save: UTF-8, UTF-16 and Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  // Detection is slow, and ASCII tells it nothing, so it starts at the first other byte.
  const sampleOffset = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const match = analyse(bytes.subarray(sampleOffset, sampleOffset + SAMPLE_SIZE_BYTES)).find(
    ({ name, confidence }) => UNICODE_ENCODINGS.includes(name) && confidence >= MIN_CONFIDENCE,
  );
  // Without `stream`, Node 20 and 22 decode Windows-1252 as Latin-1, which has no euro sign.
  return new TextDecoder(match?.name ?? 'windows-1252').decode(bytes, { stream: true });
}
