import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { once } from 'es-toolkit/function';
import { PNG } from 'pngjs';
import type { FileStore } from '../../src/platform/files.ts';
import type { PdfRenderer } from '../../src/platform/onDeviceAi.ts';

// Jest defines `window`, which stops the library from finding its own binary, and lacks `import.meta`.
const loadLibrary = once(async () => {
  const wasmPath = createRequire(path.resolve('package.json')).resolve(
    '@hyzyla/pdfium/pdfium.wasm',
  );
  return PDFiumLibrary.init({ wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer });
});

/** Renders PDFs with PDFium's WebAssembly build, for the tests and the browser preview. */
export function createNodePdfRenderer(fileStore: FileStore): PdfRenderer {
  async function readPdf<Result>(
    pdfPath: string,
    getResult: (pdf: PDFiumDocument) => Result | Promise<Result>,
  ): Promise<Result> {
    const library = await loadLibrary();
    const pdf = await library.loadDocument(await fileStore.readBytes(pdfPath));
    try {
      return await getResult(pdf);
    } finally {
      pdf.destroy();
    }
  }

  return {
    countPdfPages: (pdfPath) => readPdf(pdfPath, (pdf) => pdf.getPageCount()),

    async renderPdfPage(pdfPath, pageIndex, widthPixels) {
      const { width, height, data } = await readPdf(pdfPath, (pdf) => {
        const page = pdf.getPage(pageIndex);
        const { originalWidth, originalHeight } = page.getOriginalSize();
        const heightPixels = Math.round((widthPixels * originalHeight) / originalWidth);
        return page.render({ width: widthPixels, height: heightPixels, render: 'bitmap' });
      });
      const image = new PNG({ width, height });
      image.data.set(data);
      const imagePath = fileStore.getCachePath(`pdf-page-${randomUUID()}.png`);
      await fileStore.writeBytes(imagePath, PNG.sync.write(image, { filterType: 2 }));
      return imagePath;
    },
  };
}
