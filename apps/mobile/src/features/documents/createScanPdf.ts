import { JPG } from 'image-size/types/jpg';
import { degrees, PDFDocument } from 'pdf-lib';

// The long side of an A4 page, in points.
const PAGE_LONG_SIDE = 842;

// A camera stores pixels as its sensor saw them, and a PDF reader ignores the EXIF orientation.
const CLOCKWISE_DEGREES_BY_ORIENTATION: Partial<Record<number, number>> = { 3: 180, 6: 90, 8: 270 };

/** Returns the clockwise rotation, in degrees, that makes a JPEG upright. */
export function getJpegRotation(jpeg: Uint8Array): number {
  return CLOCKWISE_DEGREES_BY_ORIENTATION[JPG.calculate(jpeg).orientation ?? 1] ?? 0;
}

/** Makes one upright PDF page from each JPEG, without decoding or recompressing it. */
export async function createScanPdf(jpegPages: Uint8Array[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of jpegPages) {
    // pdf-lib reads from the start of the underlying buffer, so it gets a copy without an offset.
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const size = image.scaleToFit(PAGE_LONG_SIDE, PAGE_LONG_SIDE);
    const page = pdf.addPage([size.width, size.height]);
    page.drawImage(image, size);
    page.setRotation(degrees(getJpegRotation(jpeg)));
  }
  return pdf.save();
}
