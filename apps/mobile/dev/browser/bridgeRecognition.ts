import type { PdfRenderer, TextRecognizer } from '../../src/platform/onDeviceAi.ts';
import { fetchBridgeJson } from './bridgeClient.ts';

export const bridgePdfRenderer: PdfRenderer = {
  countPdfPages: (fileName) => fetchBridgeJson('/pdf-page-counts', { fileName }),
  async renderPdfPage(fileName, pageIndex, widthPixels) {
    const body = { fileName, pageIndex, widthPixels };
    return (await fetchBridgeJson<{ fileName: string }>('/pdf-pages', body)).fileName;
  },
};

export const bridgeTextRecognizer: TextRecognizer = {
  recognizeText: (fileName) => fetchBridgeJson('/text-boxes', { fileName }),
};
