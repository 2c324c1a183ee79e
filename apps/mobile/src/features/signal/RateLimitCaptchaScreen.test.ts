import { screen } from '@testing-library/react-native';
import { getLastChatText } from '../../../test/customer.ts';
import { pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startRateLimitedShop } from '../../../test/signalShops.ts';

async function openCaptchaFromHome() {
  const shop = await startRateLimitedShop();
  const services = await renderApp(shop);
  await screen.findByText(/Signal is holding back/);
  await pressButton('Review');
  return { shop, services };
}

test('opens the challenge captcha instead of the registration captcha', async () => {
  const { services } = await openCaptchaFromHome();

  await pressButton('Open captcha');

  expect(services.system.openUrl).toHaveBeenCalledWith(
    'https://signalcaptchas.org/challenge/generate.html',
  );
});

test('delivers the queued reply once the captcha link is pasted', async () => {
  const { shop, services } = await openCaptchaFromHome();
  services.clipboard.readText.mockResolvedValue('signalcaptcha://solved');

  await pressButton('Open captcha');
  await pressButton('Paste link');

  await screen.findByText('Sending the waiting messages');
  expect(await getLastChatText(shop)).toContain('Test Oil');
});
