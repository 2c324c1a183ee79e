import type { TextBox } from '@shop/core/import/layout/TextBox';
import englishData from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM, type Page, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../src/platform/onDeviceAi.ts';

// Specks and fragments of leaders are read as a few letters, with a confidence below this percentage.
const MIN_WORD_CONFIDENCE = 40;
const MIN_BLOCK_CONFIDENCE = 70;
const DECIMAL_AMOUNT_PATTERN = /\d[.,]\d\d/;

/**
 * `SPARSE_TEXT` is the only mode that separates a name from its dotted leader, but it drops every
 * decimal point in a monospace font. Such a page is read again as `SINGLE_BLOCK`.
 */
async function recognizePage(worker: Worker, imagePath: string): Promise<Page> {
  async function recognizeInMode(mode: PSM): Promise<Page> {
    await worker.setParameters({ tessedit_pageseg_mode: mode, user_defined_dpi: '300' });
    return (await worker.recognize(imagePath, {}, { blocks: true })).data;
  }
  const sparsePage = await recognizeInMode(PSM.SPARSE_TEXT);
  if (DECIMAL_AMOUNT_PATTERN.test(sparsePage.text)) return sparsePage;
  const blockPage = await recognizeInMode(PSM.SINGLE_BLOCK);
  const isUsable =
    blockPage.confidence >= MIN_BLOCK_CONFIDENCE && DECIMAL_AMOUNT_PATTERN.test(blockPage.text);
  return isUsable ? blockPage : sparsePage;
}

function listWords({ blocks }: Page): TextBox[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .filter(({ text, confidence }) => confidence >= MIN_WORD_CONFIDENCE || !/^\D{1,3}$/.test(text))
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      left: x0,
      top: y0,
      width: x1 - x0,
      height: y1 - y0,
    }));
}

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
      return listWords(await recognizePage(worker, imagePath));
    } finally {
      await worker.terminate();
    }
  },
};
