import { PDFDocument } from 'pdf-lib';
import { createJpegHeader } from '../../../test/createJpegHeader.ts';
import { createScanPdf } from './createScanPdf.ts';

test('rotates each page by its EXIF orientation', async () => {
  const pdfBytes = await createScanPdf([1, 6, 3, 8].map(createJpegHeader));

  const pages = (await PDFDocument.load(pdfBytes)).getPages();
  expect(pages.map((page) => page.getRotation().angle)).toEqual([0, 90, 180, 270]);
});
