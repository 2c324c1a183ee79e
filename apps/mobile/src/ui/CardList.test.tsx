import { act, render, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import { formatDay } from '../format/dates.ts';
import { CardList } from './CardList.tsx';

const ITEMS = [{ id: 'first', createdAt: '2027-03-09T12:00:00Z' }];

function renderRow(item) {
  return <Text>{item.id}</Text>;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['scrolls to the top when scrollResetKey changes', { scrollResetKey: 'paid' }, [0]],
  ['keeps its scroll position when items change', { items: [...ITEMS] }, []],
])('%s', async (_title, changedProps, expectedOffsets) => {
  const props = { items: ITEMS, renderRow, scrollResetKey: 'all' };
  await render(<CardList {...props} />);
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await screen.rerender(<CardList {...props} {...changedProps} />);

  expect(scrollToOffset.mock.calls.map(([{ offset }]) => offset)).toEqual(expectedOffsets);
});

test('renders no row again when its props are unchanged', async () => {
  const props = { items: ITEMS, renderRow: jest.fn(renderRow) };
  await render(<CardList {...props} />);

  await screen.rerender(<CardList {...props} />);

  expect(props.renderRow).toHaveBeenCalledTimes(1);
});

test('updates a section title after midnight', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-09T23:59:30Z') });
  const getSectionTitle = (item, nowMs) => formatDay(item.createdAt, nowMs);
  await render(<CardList items={ITEMS} renderRow={renderRow} getSectionTitle={getSectionTitle} />);

  await act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByRole('heading')).toHaveTextContent('Yesterday');
});
