import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

async function openProducts(app, expectedText = 'Arnica balm') {
  await app.openTab('Products');
  await app.waitForText(expectedText);
}

async function openEditor(app, productName = 'Arnica balm') {
  await openProducts(app, productName);
  await app.pressFirstRow(new RegExp(productName));
  await app.waitForText('Description');
}

export const scenes: Scene[] = [
  {
    name: 'products',
    async showState(app) {
      await openProducts(app);
      await app.page.getByTestId('product-photo').nth(3).waitFor();
    },
  },
  {
    name: 'products-empty',
    startShop: startTestShop,
    showState: (app) => openProducts(app, 'Add your first product'),
  },
  {
    name: 'products-long-content',
    startShop: startLongContentShop,
    showState: (app) => openProducts(app, 'Copper still'),
  },
  {
    name: 'products-no-results',
    async showState(app) {
      await openProducts(app);
      await app.fillField('Search products', 'zebra');
      await app.waitForText('No matching products');
    },
  },
  ...createQueryStateScenes({
    name: 'products',
    tabName: 'Products',
    buttonNames: [],
    request: /GET \/products$/,
  }),
  { name: 'product-editor', showState: (app) => openEditor(app) },
  {
    name: 'product-editor-category',
    async showState(app) {
      await openEditor(app);
      await app.fillField('Category', '');
      await app.scrollToText('Description');
    },
  },
  {
    name: 'product-editor-errors',
    async showState(app) {
      await openProducts(app);
      await app.pressButton('Add product');
      await app.fillField('Price (USD)', '4.9999');
      await app.pressButton('Save');
      await app.waitForText('Add a name.');
    },
  },
  {
    name: 'product-editor-saving',
    async showState(app) {
      await openEditor(app);
      await app.interceptRequests(/POST/, 'pending');
      await app.fillField('Stock', '30');
      await app.pressButton('Save');
    },
  },
  {
    name: 'product-editor-saved',
    isTransient: true,
    async showState(app) {
      await openEditor(app);
      await app.pressButtonAndWaitForToast('Save', 'Product saved');
    },
  },
  {
    name: 'product-editor-conflict',
    isTransient: true,
    // The scene changes the stock, and a function of its own gives it a shop of its own.
    startShop: () => startOpenShop(),
    async showState(app, { client, product }) {
      await openEditor(app, 'Test Oil');
      await app.fillField('Stock', '30');
      const { stock, version } = await client.getProduct(product.id);
      await client.updateProduct(product.id, { stock: stock + 1, version });
      await app.pressButton('Save');
      await app.waitForText('Save again to keep yours');
    },
  },
  {
    name: 'product-editor-delete',
    async showState(app) {
      await openEditor(app);
      await app.pressButton('Delete product');
      await app.waitForText('Keep product');
    },
  },
];
