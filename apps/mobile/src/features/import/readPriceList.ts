import { readPriceListFile } from '@shop/core/import/files/readPriceListFile';
import { readRecognizedPages } from '@shop/core/import/layout/readRecognizedPages';
import type { TextBox } from '@shop/core/import/layout/TextBox';
import { MAX_IMPORT_PAGE_COUNT } from '@shop/core/import/limits';
import { assertImportSize, PriceListError } from '@shop/core/import/PriceListError';
import type { Table } from '@shop/core/import/Table';
import type { PickedFile } from '../../platform/files.ts';
import type { PlatformServices } from '../../platform/PlatformServices.ts';
import type { TaskOptions } from '../../ui/useTask.ts';

// About 240 dots per inch on an A4 page, at which small print is still recognized.
const PAGE_WIDTH_PIXELS = 2000;

export type PriceListInput =
  { kind: 'table' | 'pdf'; file: PickedFile } | { kind: 'images'; paths: string[] };

function requireService<Service>(service: Service | null, name: keyof PlatformServices): Service {
  if (service === null) throw new Error(`Platform service is unavailable: name=${name}`);
  return service;
}

async function recognizePages(
  pageTasks: (() => Promise<TextBox[]>)[],
  { signal, onProgress }: TaskOptions,
): Promise<Table> {
  const pages: TextBox[][] = [];
  for (const [pageIndex, recognizePage] of pageTasks.entries()) {
    if (signal.aborted) throw new Error(`Text recognition was cancelled: pageIndex=${pageIndex}`);
    onProgress({ index: pageIndex, count: pageTasks.length });
    pages.push(await recognizePage());
  }
  return readRecognizedPages(pages);
}

async function readPdf(
  services: PlatformServices,
  pdfPath: string,
  options: TaskOptions,
): Promise<Table> {
  const pdfRenderer = requireService(services.pdfRenderer, 'pdfRenderer');
  const textRecognizer = requireService(services.textRecognizer, 'textRecognizer');
  const pageCount = await pdfRenderer.countPdfPages(pdfPath).catch((cause: unknown) => {
    throw new PriceListError(
      'This PDF is damaged or needs a password. Save a copy without one and try again.',
      { cause },
    );
  });
  if (pageCount > MAX_IMPORT_PAGE_COUNT) {
    throw new PriceListError(
      `This PDF has more than ${MAX_IMPORT_PAGE_COUNT} pages. Split it into smaller files.`,
    );
  }
  const pageTasks = Array.from({ length: pageCount }, (_, pageIndex) => async () => {
    const imagePath = await pdfRenderer.renderPdfPage(pdfPath, pageIndex, PAGE_WIDTH_PIXELS);
    return textRecognizer
      .recognizeText(imagePath)
      .finally(() => services.fileStore.deleteFile(imagePath));
  });
  return recognizePages(pageTasks, options);
}

/** Reads a file, or recognizes the text of its pages, on this device. */
export async function readPriceList(
  services: PlatformServices,
  input: PriceListInput,
  options: TaskOptions,
): Promise<Table> {
  if (input.kind === 'images') {
    const textRecognizer = requireService(services.textRecognizer, 'textRecognizer');
    return recognizePages(
      input.paths.map((path) => () => textRecognizer.recognizeText(path)),
      options,
    );
  }
  assertImportSize(input.file.sizeBytes);
  if (input.kind === 'pdf') return readPdf(services, input.file.path, options);
  return readPriceListFile(await services.fileStore.readBytes(input.file.path));
}
