import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

/** Waits for an enabled control with this role and name, then presses it. */
export async function pressControl(role: string, name: string | RegExp, scope = screen) {
  const controls = await scope.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(controls.at(-1));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressSheetButton(name: string | RegExp) {
  await pressControl('button', name, within(await screen.findByTestId('sheet')));
}

export function openTab(name: string | RegExp) {
  return pressControl('tab', name);
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export async function scanQrCode(text: string) {
  await fireEvent(await screen.findByTestId('qr-scanner'), 'scan', text);
}

export async function openOrder(order: { number: string }) {
  await openTab('Orders');
  await pressButton(new RegExp(`#${order.number}`));
}

export function waitForTextToDisappear(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
