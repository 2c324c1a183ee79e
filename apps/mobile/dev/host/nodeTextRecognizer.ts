import englishData from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM } from 'tesseract.js';
import type { TextRecognizer } from '../../src/platform/onDeviceAi.ts';

/** Recognizes English text offline with Tesseract, for the tests and the browser preview. */
export const nodeTextRecognizer: TextRecognizer = {
  async recognizeText(imagePath) {
    const worker = await createWorker(englishData.code, OEM.LSTM_ONLY, {
      langPath: englishData.langPath,
      cacheMethod: 'none',
      // A failed job rejects its promise. Without a handler the worker also throws it uncaught.
      errorHandler: () => undefined,
    });
    try {
      await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
      const { data } = await worker.recognize(imagePath, {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          left: x0,
          top: y0,
          width: x1 - x0,
          height: y1 - y0,
        }));
    } finally {
      await worker.terminate();
    }
  },
};
