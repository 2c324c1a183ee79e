import { createPinnedTransport } from '@shop/client/node';
import { screen, waitFor } from '@testing-library/react-native';
import { createManualOrder, createPaidOrder, TOM } from '../../test/customer.ts';
import { fillField, openTab, waitForTextToDisappear } from '../../test/owner.ts';
import { renderApp } from '../../test/renderApp.tsx';
import { startOpenShop } from '../../test/startTestShop.ts';

async function renderShop() {
  const shop = await startOpenShop();
  await createPaidOrder(shop);
  const tomOrder = await createManualOrder(shop, { sender: TOM });
  const { transport } = await renderApp(shop);
  return { shop, tomOrder, sendRequest: transport.sendRequest };
}

function countRequests(sendRequest, urlPart: string) {
  return sendRequest.mock.calls.filter(([{ url }]) => url.includes(urlPart)).length;
}

/** Polls never overlap, so a whole one has run when two more have started. */
async function waitForPoll(sendRequest) {
  const expectedCount = countRequests(sendRequest, '/home') + 2;
  await waitFor(() =>
    expect(countRequests(sendRequest, '/home')).toBeGreaterThanOrEqual(expectedCount),
  );
}

/** Each render of a row gives its text a new props object. */
async function findTextProps(text: string) {
  return (await screen.findByText(text)).props;
}

test.each([
  ['Home', 'Marta Díaz'],
  ['Orders', 'Marta Díaz'],
  ['Products', 'Test Oil'],
])('renders no row on %s again when a poll finds no change', async (tabName, rowText) => {
  const { sendRequest } = await renderShop();
  await openTab(tabName);
  await waitForPoll(sendRequest);
  const initialProps = await findTextProps(rowText);

  await waitForPoll(sendRequest);

  expect(await findTextProps(rowText)).toBe(initialProps);
});

test('renders only the row of the order that a poll finds changed', async () => {
  const { shop, tomOrder, sendRequest } = await renderShop();
  await openTab('Orders');
  await waitForPoll(sendRequest);
  const martaProps = await findTextProps('Marta Díaz');
  const tomProps = await findTextProps('Tom Okafor');

  await shop.client.markOrderPaid(tomOrder.id);

  await waitFor(() => expect(screen.getByText('Tom Okafor').props).not.toBe(tomProps));
  expect(await findTextProps('Marta Díaz')).toBe(martaProps);
});

test('keeps the newer results when an earlier search answers late', async () => {
  const { sendRequest } = await renderShop();
  const transport = createPinnedTransport();
  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  sendRequest.mockImplementation(async (request) => {
    const response = await transport.sendRequest(request);
    if (request.url.includes('query=tom')) await responseGate;
    return response;
  });
  await openTab('Orders');
  await screen.findByText('Tom Okafor');
  await fillField('Order number or customer', 'tom');
  await waitFor(() => expect(countRequests(sendRequest, 'query=tom')).toBeGreaterThan(0));
  await fillField('Order number or customer', 'marta');
  await waitForTextToDisappear('Tom Okafor');

  releaseResponse();
  await waitForPoll(sendRequest);

  expect(screen.getByText('Marta Díaz')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Okafor')).not.toBeOnTheScreen();
});

test('polls with at most 15 requests after every tab has been opened', async () => {
  const { sendRequest } = await renderShop();
  for (const tabName of ['Orders', 'Products', /^Inbox/, 'Shop']) await openTab(tabName);
  await waitForPoll(sendRequest);
  sendRequest.mockClear();

  await waitForPoll(sendRequest);

  const urls = new Set(sendRequest.mock.calls.map(([{ url }]) => url));
  expect(urls.size).toBeLessThanOrEqual(15);
});
