import { getWindowLayout } from './layout.ts';

test.each([
  [767, { isSplit: false, hasSidebar: false }],
  [768, { isSplit: true, hasSidebar: false }],
  [1023, { isSplit: true, hasSidebar: false }],
  [1024, { isSplit: true, hasSidebar: true }],
])('selects the layout for width %i', (width, expected) => {
  expect(getWindowLayout(width)).toEqual(expected);
});
