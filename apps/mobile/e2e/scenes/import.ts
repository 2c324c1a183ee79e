import { PRICE_LIST_LAYOUTS, renderPriceList } from '../../test/priceListLayouts.ts';
import type { Scene } from '../Scene.ts';

const RECOGNITION_TIMEOUT_MS = 120_000;

const SPRING_PRICES = `Name;Price;Stock;Wholesale price
Lavender oil, 10 ml;13,00;40;7,00
Neroli water, 100 ml;14,00;20;8,00
Blue tansy oil, 5 ml;;12;
Comfrey salve, 30 g;15,50;;9,00
Gift wrap;3,00;;1,00
Peppermint oil, 10 ml;9,90;;5,00
Sage oil, 10 ml;10,50;-2;6,00
Neroli water, 100 ml;14,50;5;8,00`;

async function openImportMenu(app) {
  await app.openTab('Products');
  await app.pressButton('Import a price list');
  await app.waitForText('Printed pages');
}

async function chooseCsv(app, text = SPRING_PRICES, name = 'spring-prices.csv') {
  await openImportMenu(app);
  await app.chooseFile(/CSV or JSON file/, {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

async function choosePdf(app) {
  const { pdfBytes } = await renderPriceList(PRICE_LIST_LAYOUTS.skewedSections);
  await openImportMenu(app);
  await app.chooseFile(/^PDF/, {
    name: 'market-list.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(pdfBytes),
  });
}

/** Creates a scene that imports `text`, presses the buttons in turn and waits for `expectedText`. */
function createReviewScene(name, expectedText, buttonNames = [], text = SPRING_PRICES): Scene {
  return {
    name,
    async showState(app) {
      await chooseCsv(app, text);
      for (const buttonName of buttonNames) await app.pressButton(buttonName);
      await app.waitForText(expectedText);
    },
  };
}

const LONG_LIST = [
  'Name,Price,Stock',
  `${'Hand-hammered copper still with a water-cooled condenser '.repeat(2)},1234567.89,1`,
  ...Array.from({ length: 4999 }, (_, index) => `Blend no. ${index + 1},9.50,${index % 50}`),
].join('\n');

export const scenes: Scene[] = [
  { name: 'import-menu', showState: openImportMenu },
  {
    name: 'import-review',
    async showState(app) {
      await chooseCsv(app);
      await app.pressControl('checkbox', 'Include Gift wrap');
      await app.waitForText('Left out');
    },
  },
  createReviewScene('import-row-editor', 'Use this row', [/Blue tansy/]),
  createReviewScene('import-duplicate', 'is the same product', [/same name as row/]),
  createReviewScene('import-match', 'Match to a product', [/Comfrey/, 'Match']),
  createReviewScene('import-columns', 'Size or variant', ['Columns']),
  createReviewScene('import-column-choice', 'Price column', ['Columns', /^Price/]),
  createReviewScene(
    'import-ambiguous',
    'two ways',
    [],
    'Name;Price\nStill;1.250\nPress;2.400\nJar;4',
  ),
  createReviewScene(
    'import-stock-only',
    'keep their prices',
    [],
    'Name;Stock\nArnica balm, 50 g;7',
  ),
  createReviewScene('import-5000-rows', 'Save 5,000 rows', [], LONG_LIST),
  createReviewScene('import-refused', 'save it as CSV', [], 'PK\u0003\u0004'),
  {
    name: 'import-skipped',
    async showState(app) {
      await chooseCsv(app, `Spring prices\n\n${SPRING_PRICES}\nTotal;80,40;75`);
      await app.pressControl('radio', /Skipped/);
      await app.waitForText('A total');
    },
  },
  {
    name: 'import-conflict',
    isTransient: true,
    async showState(app) {
      await chooseCsv(app);
      await app.interceptRequests(/POST/, {
        status: 409,
        body: { code: 'version_conflict', message: '' },
      });
      await app.pressButton(/^Save/);
      await app.waitForText('nothing was saved');
    },
  },
  {
    name: 'import-scan',
    async showState(app) {
      await openImportMenu(app);
      await app.pressButton(/^Scan/);
      await app.waitForText('Take photo');
    },
  },
  {
    name: 'import-scan-denied',
    search: 'camera-denied',
    async showState(app) {
      await openImportMenu(app);
      await app.pressButton(/^Scan/);
      await app.waitForText('Camera access is off');
    },
  },
  {
    name: 'import-offline',
    async showState(app) {
      await chooseCsv(app);
      await app.waitForText('nothing saved yet');
      await app.interceptRequests(/./, 'unreachable');
      await app.waitForText('Shop server not reachable');
    },
  },
  {
    name: 'import-reading',
    async showState(app) {
      await app.page.route('**/bridge/text-boxes', () => undefined);
      await choosePdf(app);
      await app.waitForText('Reading page 1 of 1');
    },
  },
  {
    name: 'import-recognized',
    async showState(app) {
      await choosePdf(app);
      await app.getText('Text can be misread').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
    },
  },
];
