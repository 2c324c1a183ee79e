import { MAX_DOCUMENT_SIZE_BYTES } from '@shop/core/api/documents';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/createTestPlatformServices.tsx';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressSheetButton,
} from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';
import { writeJpegFile } from '../../../test/writeJpegFile.ts';

const CORRUPT_PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

async function openDocuments() {
  const shop = await startOpenShop();
  const services = await renderApp(shop);
  await openTab('Shop');
  await pressButton(/^Documents/);
  return { shop, services };
}

async function pickFile(services, name, bytes) {
  services.filePicker.pickFile.mockResolvedValueOnce(await createPickedFile(services, name, bytes));
  await pressButton('Add file');
}

async function openSavedDocument() {
  const { services } = await openDocuments();
  await pickFile(services, 'Source note.pdf', CORRUPT_PDF);
  await pressButton('Save');
  await pressButton(/^Source note/);
  return services;
}

async function addLinkedDocument(services) {
  await pickFile(services, 'Lab_report.pdf', CORRUPT_PDF);
  await pressButton(/^Linked products/);
  await pressControl('checkbox', 'Test Oil');
  await pressSheetButton('Done');
  await pressButton('Save');
  await screen.findByRole('button', { name: /^Lab report/ });
}

async function viewTwoScannedPages() {
  const { services } = await openDocuments();
  services.camera.capturePhoto.mockImplementation(() => writeJpegFile(services.fileStore));
  await pressButton('Scan');
  await pressButton('Take photo');
  await pressButton('Add page');
  await pressButton('Use 2 pages');
  await fillField('Label', 'Source note');
  await pressButton('Save');
  await pressButton(/^Source note/);
  await pressButton(/^View document/);
}

test('adds a file with its label and product', async () => {
  const { shop, services } = await openDocuments();

  await addLinkedDocument(services);

  expect((await shop.client.listDocuments()).items).toMatchObject([
    { label: 'Lab report', mime: 'pdf', productIds: [shop.product.id] },
  ]);
});

test('finds a document by the name of its product', async () => {
  const { services } = await openDocuments();
  await addLinkedDocument(services);

  await fillField('Search documents', 'test oil');

  expect(await screen.findByRole('button', { name: /^Lab report/ })).toBeOnTheScreen();
});

test('updates the progress bar as the transport reports progress', async () => {
  const { services } = await openDocuments();
  await screen.findByText('No documents yet');
  const { sendRequest } = services.transport;
  sendRequest.mockReturnValue(new Promise(() => {}));
  await pickFile(services, 'report.pdf', CORRUPT_PDF);
  const progressBar = await screen.findByRole('progressbar', { name: 'Upload', value: { now: 0 } });
  const [upload] = sendRequest.mock.calls.find(([request]) => request.onUploadProgress);

  await act(() => upload.onUploadProgress(0.4));

  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
});

test.each([
  ['another type', Buffer.from('name,price'), /isn’t a PDF, PNG or JPEG/],
  ['over 20 MB', Buffer.alloc(MAX_DOCUMENT_SIZE_BYTES + 1), /20\.1 MB, and the limit is 20 MB/],
])(
  'shows the rejection reason for a file that is %s',
  async (_description, bytes, expectedText) => {
    const { services } = await openDocuments();

    await pickFile(services, 'report.pdf', bytes);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('merges scanned pages into one PDF', async () => {
  await viewTwoScannedPages();

  expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
});

test('doubles the width of the pages when the zoom button is pressed', async () => {
  await viewTwoScannedPages();
  await screen.findByLabelText('Page 2');

  await pressButton('Zoom in');

  expect(screen.getByTestId('document-pages')).toHaveProp('contentContainerStyle', {
    width: '200%',
  });
});

test('shares a PDF that cannot be rendered', async () => {
  const { shareSheet, fileStore } = await openSavedDocument();

  await pressButton(/^View document/);
  await pressButton('Share PDF');

  expect(shareSheet.shareFiles).toHaveBeenCalledWith(
    [fileStore.getCachePath('source-note.pdf')],
    'application/pdf',
  );
});

test('removes the downloaded copy when the viewer closes', async () => {
  const { fileStore } = await openSavedDocument();
  await pressButton(/^View document/);
  await screen.findByText('Share PDF');

  await pressButton('Back');

  await waitFor(async () =>
    expect(await fileStore.hasFile(fileStore.getCachePath('source-note.pdf'))).toBe(false),
  );
});

test('deletes a document after confirmation', async () => {
  await openSavedDocument();

  await pressButton('Delete document');
  await pressSheetButton('Delete document');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
