import { screen, waitFor } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { sendCustomerMessages } from '../../../test/customer.ts';
import { fillField, openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openShopProfile() {
  const shop = await startOpenShop();
  const services = await renderApp(shop);
  await openTab('Shop');
  await pressButton(/Open to all/);
  return { shop, services };
}

async function saveUsername(username: string) {
  await pressButton('Edit');
  await fillField('Signal username', username);
  await pressButton('Save');
  await screen.findByText('Shop details saved');
}

async function addInvite() {
  await pressButton(/^Invites/);
  await pressButton('Add invite');
  await fillField('Who is it for?', 'Marta');
  await pressSheetButton('Create invite');
}

test('shares a PNG whose QR code holds the shop’s link', async () => {
  const { shop, services } = await openShopProfile();
  await saveUsername('test_shop');

  await pressButton(/Share your QR code/);
  await pressButton('Share QR code');

  await waitFor(() => expect(services.shareSheet.shareFiles).toHaveBeenCalled());
  const [[path]] = services.shareSheet.shareFiles.mock.lastCall;
  const { data, width, height } = PNG.sync.read(
    Buffer.from(await services.fileStore.readBytes(path)),
  );
  const { messengerProfile } = await shop.client.getProfile();
  expect(decodeQrCode(data, width, height).data).toBe(messengerProfile.link);
});

test('reports a taken username', async () => {
  await openShopProfile();

  await saveUsername('taken.01');

  expect(await screen.findByText(/taken.01 is taken/)).toBeOnTheScreen();
});

test('shows the QR code once a username is chosen on its screen', async () => {
  await openShopProfile();
  await pressButton(/Share your QR code/);

  await pressButton('Choose a username');
  await fillField('Signal username', 'test_shop');
  await pressSheetButton('Save username');

  expect(await screen.findByRole('button', { name: 'Share QR code' })).toBeOnTheScreen();
});

test('sends the saved welcome message to a customer', async () => {
  const { shop } = await openShopProfile();

  await pressButton(/Automatic replies/);
  await fillField('Welcome message', 'Fresh batch today!');
  await pressButton('Save');

  await screen.findByText('Automatic replies saved');
  expect(await sendCustomerMessages(shop, ['hi'])).toContain('Fresh batch today!');
});

test('hides the products from an uninvited sender in invite mode', async () => {
  const { shop } = await openShopProfile();

  await pressButton(/Who can order/);
  await pressButton(/Invited people only/);

  await screen.findByText('Your shop is invite only');
  expect(await sendCustomerMessages(shop, ['menu'])).not.toContain('Test Oil');
});

test('shows an invite as used once its shared text is sent to the shop', async () => {
  const { shop, services } = await openShopProfile();
  await addInvite();
  await pressButton('Share invite');

  await sendCustomerMessages(shop, services.shareSheet.shareText.mock.lastCall);

  expect(await screen.findByText(/They’ve joined your shop/)).toBeOnTheScreen();
});

test('revokes an invite after confirmation', async () => {
  const { shop } = await openShopProfile();
  await addInvite();

  await pressButton('Revoke invite');
  await pressSheetButton('Revoke invite');

  await screen.findByText('Invite revoked');
  expect((await shop.client.listInvites()).items).toEqual([]);
});
