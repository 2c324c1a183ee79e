import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker.tsx';

async function renderPicker(onChange = jest.fn()) {
  await render(<NativeDatePicker label="First day" isoDate="2026-03-08" onChange={onChange} />);
  return screen.getByLabelText('First day');
}

test('gives the iOS picker local noon of isoDate', async () => {
  expect(await renderPicker()).toHaveProp('date', new Date(2026, 2, 8, 12).getTime());
});

test('calls onChange with the local day of the picked instant', async () => {
  const onChange = jest.fn();
  const timestamp = new Date(2026, 11, 31, 23, 30).getTime();

  await fireEvent(await renderPicker(onChange), 'change', { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});
