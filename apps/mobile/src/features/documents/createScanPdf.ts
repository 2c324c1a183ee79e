import { PDFDocument } from 'pdf-lib';
import { embedJpeg } from './embedJpeg.ts';

// The long side of an A4 page.
const PAGE_SIZE_POINTS = 842;

/** Makes one PDF page from each upright JPEG. */
export async function createScanPdf(jpegPages: Uint8Array[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of jpegPages) {
    const image = await embedJpeg(pdf, jpeg);
    const size = image.scaleToFit(PAGE_SIZE_POINTS, PAGE_SIZE_POINTS);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save();
}
