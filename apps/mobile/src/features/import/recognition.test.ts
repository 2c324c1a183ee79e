import { parsePriceList } from '@shop/core/import/parsePriceList';
import { screen } from '@testing-library/react-native';
import { isMatch } from 'es-toolkit/compat';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import {
  createPickedFile,
  createTestPlatformServices,
} from '../../../test/createTestPlatformServices.tsx';
import { importFile, openImportMenu } from '../../../test/importFile.ts';
import { pressButton, pressSheetButton } from '../../../test/owner.ts';
import { PRICE_LIST_LAYOUTS, renderPriceList } from '../../../test/priceListLayouts.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';
import { readPriceList } from './readPriceList.ts';

const RECOGNITION_TIMEOUT_MS = 60_000;

async function readPdf(pdfBytes, options = {}) {
  const services = createTestPlatformServices();
  const file = await createPickedFile(services, 'prices.pdf', pdfBytes);
  return readPriceList(
    services,
    { kind: 'pdf', file },
    { signal: new AbortController().signal, onProgress: jest.fn(), ...options },
  );
}

async function createPdf(pageTexts: string[]) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage([595, 100]).drawText(text, { x: 50, y: 50, size: 12 });
  return pdf.save();
}

async function renderImage(services, text: string) {
  const pdfFile = await createPickedFile(services, 'page.pdf', await createPdf([text]));
  return services.pdfRenderer.renderPdfPage(pdfFile.path, 0, 2000);
}

const monospaceTable = {
  ...PRICE_LIST_LAYOUTS.table,
  fonts: [StandardFonts.Courier, StandardFonts.CourierBold],
};

test.each(Object.entries({ ...PRICE_LIST_LAYOUTS, monospaceTable }))(
  'reads at least 19 of the 20 rows in the %s layout',
  async (_name, layout) => {
    const { pdfBytes, expectedRows } = await renderPriceList(layout);

    const { rows } = parsePriceList(await readPdf(pdfBytes), 'USD');

    expect(rows).toHaveLength(20);
    expect(
      rows.filter((row, index) => isMatch(row, expectedRows[index])).length,
    ).toBeGreaterThanOrEqual(19);
  },
);

test('reports progress for each page of a PDF', async () => {
  const onProgress = jest.fn();

  await readPdf(await createPdf(['Balm 4.00', 'Soap 5.00']), { onProgress });

  expect(onProgress.mock.calls).toEqual([[{ index: 0, count: 2 }], [{ index: 1, count: 2 }]]);
});

test('reads no further page after it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(readPdf(await createPdf(['Balm 4.00', 'Soap 5.00']), options)).rejects.toThrow(
    'cancelled: pageIndex=1',
  );
});

test('refuses a PDF with more than 50 pages', async () => {
  await expect(readPdf(await createPdf(Array(51).fill('Balm 4.00')))).rejects.toThrow(
    'more than 50 pages',
  );
});

test('explains that a damaged PDF cannot be read', async () => {
  await importFile(await renderApp(await startTestShop()), /^PDF/, new Uint8Array([1, 2, 3]));

  expect(await screen.findByText(/damaged or needs a password/)).toBeOnTheScreen();
});

test('saves the products on a scanned page', async () => {
  const shop = await startTestShop();
  const services = await renderApp(shop);
  services.camera.capturePhoto.mockResolvedValue(await renderImage(services, 'Rose water $9.50'));

  await openImportMenu();
  await pressSheetButton(/^Scan/);
  await pressButton('Take photo');
  await pressButton('Read prices');
  await screen.findByText('Save 1 row', {}, { timeout: RECOGNITION_TIMEOUT_MS });
  await pressButton('Save 1 row');
  await screen.findAllByText('1 product added');

  expect((await shop.client.listProducts()).items).toMatchObject([
    { name: 'Rose water', priceMinor: 950 },
  ]);
});

test('reviews the rows in a photo from the library', async () => {
  const services = await renderApp(await startTestShop());
  const imagePath = await renderImage(services, 'Rose water $9.50');

  await importFile(services, /^Photo/, await services.fileStore.readBytes(imagePath));

  expect(
    await screen.findByText('Rose water', {}, { timeout: RECOGNITION_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});

test('offers only file import on a device without text recognition', async () => {
  await renderApp(await startTestShop(), {
    services: { ...createTestPlatformServices(), textRecognizer: null },
  });

  await openImportMenu();

  expect(await screen.findByText('CSV or JSON file')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^(PDF|Photo|Scan)$/)).toEqual([]);
});
