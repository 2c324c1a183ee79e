import { fireEvent, render, screen } from '@testing-library/react-native';
import { SheetHandle } from './SheetHandle.tsx';

test.each([
  [-200, 0],
  [79, 0],
  [80, 1],
])('after a drag of %i points calls onDismiss %i times', async (distance, expectedCount) => {
  const onDismiss = jest.fn();
  await render(<SheetHandle onDrag={jest.fn()} onDismiss={onDismiss} />);
  const handle = screen.getByTestId('sheet-handle');

  await fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } });
  await fireEvent(handle, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });

  expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
});
