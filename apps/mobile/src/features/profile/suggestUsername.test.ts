import { suggestUsername } from './suggestUsername.ts';

test.each([
  ['Fern & Field', 'fernfield'],
  ['Café d’Élise', 'cafedelise'],
  ['Studio 54', 'studio54'],
])('derives a username from %s', (shopName, expectedUsername) => {
  expect(suggestUsername(shopName)).toBe(expectedUsername);
});

test.each(['Jo', '7 Herbs', '花屋', 'a'.repeat(33)])('suggests nothing for %s', (shopName) => {
  expect(suggestUsername(shopName)).toBe('');
});
