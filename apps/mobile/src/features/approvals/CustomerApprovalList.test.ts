import { screen } from '@testing-library/react-native';
import { ID_CHECK, LICENCE_CHECK } from '../../../test/checkFixtures.ts';
import { startShopWithAnswer } from '../../../test/checks.ts';
import { pressButton, pressControl, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';

async function openApproval(check, reply) {
  const shop = await startShopWithAnswer(check, reply);
  const services = await renderApp(shop);
  await pressButton('1 Approval');
  return { shop, services };
}

test('confirms the order on Approve', async () => {
  const { shop } = await openApproval(LICENCE_CHECK, 'Dana Reyes A12345');

  await pressButton('Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  expect(await shop.client.getOrder(shop.order.id)).toMatchObject({ state: 'confirmed' });
});

test('warns that a register match may be another person', async () => {
  await openApproval(LICENCE_CHECK, 'Dana Reyes 1234567893');

  expect(await screen.findByText('Active, name matches')).toBeOnTheScreen();
  expect(screen.getByText(/may not be the same person/)).toBeOnTheScreen();
});

test('reports a retried lookup that fails again', async () => {
  await openApproval(LICENCE_CHECK, 'Dana Reyes 1000000004');
  await screen.findByText('Lookup unavailable');

  await pressButton('Try again');

  expect(await screen.findByText(/still isn’t answering/)).toBeOnTheScreen();
});

test('shows the host of an https link before opening it', async () => {
  const { services } = await openApproval(ID_CHECK, 'https://verify.example.com/r/1');

  await pressControl('link', 'verify.example.com');

  expect(await screen.findByText('Open verify.example.com?')).toBeOnTheScreen();
  expect(services.system.openUrl).not.toHaveBeenCalled();
});

test('opens an https link after confirmation', async () => {
  const { services } = await openApproval(ID_CHECK, 'https://verify.example.com/r/1');

  await pressControl('link', 'verify.example.com');
  await pressSheetButton('Open link');

  expect(services.system.openUrl).toHaveBeenCalledWith('https://verify.example.com/r/1');
});

test('shows a link that is not https as plain text', async () => {
  await openApproval(ID_CHECK, 'http://verify.example.com/r/1');

  expect(await screen.findByText('http://verify.example.com/r/1')).toBeOnTheScreen();
  expect(screen.queryAllByRole('link')).toHaveLength(0);
});
