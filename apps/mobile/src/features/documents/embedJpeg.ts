import type { PDFDocument, PDFImage } from 'pdf-lib';

/** Adds `jpeg` to `pdf` without decoding or recompressing it. */
export function embedJpeg(pdf: PDFDocument, jpeg: Uint8Array): Promise<PDFImage> {
  // pdf-lib reads from the start of the underlying buffer, so it gets a copy without an offset.
  return pdf.embedJpg(new Uint8Array(jpeg));
}
