import { screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';
import {
  createPickedFile,
  createTestPlatformServices,
} from '../../../test/createTestPlatformServices.tsx';
import { openTab, pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openCatalogue(shop) {
  const services = await renderApp(shop);
  await openTab('Products');
  await pressButton('Share catalogue');
  return services;
}

async function shareFiles({ shareSheet }, buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(shareSheet.shareFiles).toHaveBeenCalled());
  const [[path], mimeType] = shareSheet.shareFiles.mock.calls[0];
  return { path, mimeType };
}

test('shares a PDF that is named after the shop', async () => {
  const services = await openCatalogue(await startOpenShop());

  const file = await shareFiles(services, 'Share PDF');

  expect(file).toEqual({
    path: expect.stringMatching(/test-shop\.pdf$/),
    mimeType: 'application/pdf',
  });
  expect((await PDFDocument.load(await services.fileStore.readBytes(file.path))).getTitle()).toBe(
    'Test Shop',
  );
});

test('shares a page image on which the products, prices and delivery options are legible', async () => {
  const shop = await startOpenShop();
  await shop.client.createProduct({ name: 'Rose water', priceMinor: 950 });
  const services = await openCatalogue(shop);
  await openTab('Images');

  const { path } = await shareFiles(services, 'Share 1 image');

  const words = (await services.textRecognizer.recognizeText(path)).map(({ text }) => text);
  expect(words).toEqual(expect.arrayContaining(['Rose', 'water', '$9.50', 'Post', '$5.00']));
});

test('embeds a PNG photo as a JPEG thumbnail', async () => {
  const shop = await startOpenShop();
  const png = PNG.sync.write(new PNG({ width: 2, height: 2 }));
  const pngFile = await createPickedFile(createTestPlatformServices(), 'photo.png', png);
  const photo = await shop.client.uploadPhoto(pngFile.path);
  await shop.client.createProduct({ name: 'Rose water', priceMinor: 950, photoId: photo.id });
  const services = await openCatalogue(shop);

  const { path } = await shareFiles(services, 'Share PDF');

  expect(Buffer.from(await services.fileStore.readBytes(path)).includes('/DCTDecode')).toBe(true);
});

test('tells the owner which characters the pages cannot show', async () => {
  const shop = await startOpenShop();
  await shop.client.createProduct({ name: 'Mydło', priceMinor: 450 });

  await openCatalogue(shop);

  expect(await screen.findByText(/The pages can’t show ł/)).toBeOnTheScreen();
});
