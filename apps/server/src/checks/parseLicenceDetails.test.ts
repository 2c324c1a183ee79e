import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLicenceDetails } from './parseLicenceDetails.ts';

test.each([
  ['Dana Reyes, 1234567893', 'Dana Reyes', '1234567893'],
  ['1234567893\nDana Reyes', 'Dana Reyes', '1234567893'],
  ['NPI1234567893 - Dr. Dana Reyes', 'Dr Dana Reyes', '1234567893'],
  ['Dana Reyes MD 123-456-7893', 'Dana Reyes MD', '1234567893'],
  ['My name is Grace O’Neill and my license number is 1234567893.', 'Grace O’Neill', '1234567893'],
  ['Dana Reyes, CA A-123456', 'Dana Reyes', 'CA A-123456'],
  ['Me llamo María de la Cruz y mi número de licencia es 28/4471', 'María de la Cruz', '28/4471'],
  ['Chloé Bernard 10003456789', 'Chloé Bernard', '10003456789'],
  ['Licence no. 55123', '', '55123'],
  ['Dana Reyes', 'Dana Reyes', ''],
])('parses %j', (text, name, number) => {
  expect(parseLicenceDetails(text)).toEqual({ name, number });
});

test('finds any 10-digit number however it is grouped', () => {
  const separators = fc.constantFrom('', ' ', '-', '.');
  fc.assert(
    fc.property(fc.stringMatching(/^\d{10}$/), separators, (number, separator) => {
      const groupedNumber = [number.slice(0, 3), number.slice(3, 6), number.slice(6)].join(
        separator,
      );
      expect(parseLicenceDetails(`Dana Reyes ${groupedNumber}`)).toEqual({
        name: 'Dana Reyes',
        number,
      });
    }),
  );
});
