import { startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';

async function openDocuments(app, expectedText = 'batch 2041') {
  await app.openTab('Shop');
  await app.pressButton(/^Documents/);
  await app.waitForText(expectedText);
}

async function addFile(app, content, expectedText) {
  await openDocuments(app);
  await app.chooseFile('Add file', {
    name: 'Sage_lab_report.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
  });
  await app.waitForText(expectedText);
}

async function openEditor(app) {
  await openDocuments(app);
  await app.pressButton(/batch 2041/);
  await app.waitForText('View document');
}

async function openViewer(app) {
  await openEditor(app);
  await app.pressButton(/^View document/);
  await app.page.getByRole('img', { name: 'Page 1' }).waitFor({ state: 'attached' });
}

async function openScanner(app, expectedText) {
  await openDocuments(app);
  await app.pressButton('Scan');
  await app.waitForText(expectedText);
}

export const scenes: Scene[] = [
  { name: 'documents', showState: (app) => openDocuments(app) },
  {
    name: 'documents-empty',
    startShop: startTestShop,
    showState: (app) => openDocuments(app, 'No documents yet'),
  },
  {
    name: 'documents-no-results',
    async showState(app) {
      await openDocuments(app);
      await app.fillField('Search documents', 'zzz');
      await app.waitForText('No matching documents');
    },
  },
  {
    name: 'documents-uploading',
    preparePage: (app) => app.interceptRequests(/^POST \/document-files/, 'pending'),
    showState: (app) => addFile(app, '%PDF-1.4', 'Uploading'),
  },
  { name: 'documents-refused', showState: (app) => addFile(app, 'name,price', 'Not added') },
  { name: 'document-new', showState: (app) => addFile(app, '%PDF-1.4', 'Uploaded ·') },
  { name: 'document-editor', showState: openEditor },
  { name: 'document-viewer', showState: openViewer },
  {
    name: 'document-viewer-zoomed',
    async showState(app) {
      await openViewer(app);
      await app.pressButton('Zoom in');
    },
  },
  {
    name: 'document-viewer-error',
    preparePage: (app) => app.interceptRequests(/^GET \/documents\/.*\/file/, 'timeout'),
    async showState(app) {
      await openEditor(app);
      await app.pressButton(/^View document/);
      await app.waitForText('We couldn’t load this');
    },
  },
  {
    name: 'document-scanner',
    async showState(app) {
      await openScanner(app, 'Fit page 1');
      const buffer = await app.page.screenshot({ type: 'jpeg' });
      await app.chooseFile('Take photo', { name: 'page.jpg', mimeType: 'image/jpeg', buffer });
      await app.waitForText('Use 1 page');
    },
  },
  {
    name: 'document-scanner-denied',
    search: 'camera-denied',
    showState: (app) => openScanner(app, 'Camera access is off'),
  },
  ...createQueryStateScenes({
    name: 'documents',
    buttonNames: [/^Documents/],
    request: /^GET \/documents$/,
  }),
];
