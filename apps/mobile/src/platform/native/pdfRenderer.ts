import NativePdfRenderer from '@shop/native/NativePdfRenderer';
import { v4 as createUuid } from 'uuid';
import type { PdfRenderer } from '../onDeviceAi.ts';
import { fileStore } from './fileStore.ts';

// Bounds the bitmap's memory: a very tall page is rendered narrower than requested.
const MAX_HEIGHT_PIXELS = 8192;

export const pdfRenderer: PdfRenderer = {
  countPdfPages: (pdfPath) => NativePdfRenderer.countPages(pdfPath),
  async renderPdfPage(pdfPath, pageIndex, widthPixels) {
    const pngPath = fileStore.getCachePath(`page-${pageIndex + 1}-${createUuid()}.png`);
    await NativePdfRenderer.renderPage(pdfPath, pageIndex, widthPixels, MAX_HEIGHT_PIXELS, pngPath);
    return pngPath;
  },
};
