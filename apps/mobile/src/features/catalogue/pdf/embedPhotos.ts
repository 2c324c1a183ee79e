import type { PDFDocument, PDFImage } from 'pdf-lib';
import { getJpegRotation } from '../../documents/createScanPdf.ts';

// Keeps the PDF small enough to build in a phone's memory and to send in a message.
const MAX_TOTAL_PHOTO_BYTES = 30 * 1024 * 1024;
const JPEG_FIRST_BYTE = 0xff;

export interface EmbeddedPhoto {
  image: PDFImage;
  clockwiseDegrees: number;
}

export type PhotoLoader = (photoId: string) => Promise<Uint8Array>;

async function embedPhoto(pdf: PDFDocument, fileBytes: Uint8Array): Promise<EmbeddedPhoto> {
  // pdf-lib reads from the start of the underlying buffer, so it gets a copy without an offset.
  const bytes = new Uint8Array(fileBytes);
  if (bytes[0] === JPEG_FIRST_BYTE)
    return { image: await pdf.embedJpg(bytes), clockwiseDegrees: getJpegRotation(bytes) };
  const image = await pdf.embedPng(bytes);
  // Compresses the decoded pixels now, so that only one photo's are in memory.
  await image.embed();
  return { image, clockwiseDegrees: 0 };
}

/** Embeds photos in order up to a total size. The result lacks the rest, and any that failed to load. */
export async function embedPhotos(
  pdf: PDFDocument,
  photoIds: string[],
  loadPhoto: PhotoLoader,
): Promise<Map<string, EmbeddedPhoto>> {
  const photoById = new Map<string, EmbeddedPhoto>();
  let totalBytes = 0;
  async function addPhoto(photoId: string): Promise<void> {
    const bytes = await loadPhoto(photoId);
    totalBytes += bytes.length;
    photoById.set(photoId, await embedPhoto(pdf, bytes));
  }
  for (const photoId of photoIds) {
    if (totalBytes >= MAX_TOTAL_PHOTO_BYTES) break;
    await Promise.allSettled([addPhoto(photoId)]);
  }
  return photoById;
}
