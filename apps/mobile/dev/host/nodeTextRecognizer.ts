import englishData from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM } from 'tesseract.js';
import type { TextRecognizer } from '../../src/platform/onDeviceAi.ts';

// Specks and fragments of leaders are read as a few letters, with a confidence below this percentage.
const MIN_CONFIDENCE = 40;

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
      // The other modes read a dotted leader as part of the name before it, and garble both.
      await worker.setParameters({
        tessedit_pageseg_mode: PSM.SPARSE_TEXT,
        user_defined_dpi: '300',
      });
      const { data } = await worker.recognize(imagePath, {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .filter(({ text, confidence }) => confidence >= MIN_CONFIDENCE || !/^\D{1,3}$/.test(text))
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
