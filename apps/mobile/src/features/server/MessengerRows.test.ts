import { screen } from '@testing-library/react-native';
import { getLastChatText } from '../../../test/customer.ts';
import { fillField, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startRateLimitedShop } from '../../../test/signalShops.ts';

async function openRateLimitedStatus() {
  const shop = await startRateLimitedShop();
  const services = await renderApp(shop);
  await pressButton('Review');
  return { shop, services };
}

test('opens the challenge captcha instead of the registration captcha', async () => {
  const { services } = await openRateLimitedStatus();

  await pressButton('Solve captcha');
  await pressButton('Open captcha');

  expect(services.system.openUrl).toHaveBeenCalledWith(
    'https://signalcaptchas.org/challenge/generate.html',
  );
});

test('delivers the waiting reply after the captcha', async () => {
  const { shop } = await openRateLimitedStatus();

  await pressButton('Solve captcha');
  await fillField('Captcha link', 'signalcaptcha://solved');
  await pressButton('Send to Signal');

  await screen.findByText('Signal accepted it');
  expect(await getLastChatText(shop)).toContain('Test Oil');
});

test('cancels an undelivered message', async () => {
  await openRateLimitedStatus();

  await pressButton('Review messages');
  await pressButton('Don’t send');
  await pressSheetButton('Cancel message');

  expect(await screen.findByText('Nothing is held up')).toBeOnTheScreen();
});
