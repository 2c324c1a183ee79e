import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createNodePdfRenderer } from './createNodePdfRenderer.ts';
import type { NodeFileStore } from './NodeFileStore.ts';
import { nodeTextRecognizer } from './nodeTextRecognizer.ts';

interface FileBody {
  fileName: string;
}

/** Gives the browser preview PDF rendering and text recognition for the files in its cache. */
export function registerRecognitionRoutes(bridge: FastifyInstance, fileStore: NodeFileStore): void {
  const pdfRenderer = createNodePdfRenderer(fileStore);

  bridge.post<{ Body: FileBody }>('/pdf-page-counts', ({ body }) =>
    pdfRenderer.countPdfPages(fileStore.getCachePath(body.fileName)),
  );
  bridge.post<{ Body: FileBody & { pageIndex: number; widthPixels: number } }>(
    '/pdf-pages',
    async ({ body }): Promise<FileBody> => {
      const pdfPath = fileStore.getCachePath(body.fileName);
      const imagePath = await pdfRenderer.renderPdfPage(pdfPath, body.pageIndex, body.widthPixels);
      return { fileName: path.basename(imagePath) };
    },
  );
  bridge.post<{ Body: FileBody }>('/text-boxes', ({ body }) =>
    nodeTextRecognizer.recognizeText(fileStore.getCachePath(body.fileName)),
  );
}
