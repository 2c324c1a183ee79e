import { formatAddress } from '@shop/core/orders/formatAddress';
import { splitWords } from '@shop/core/text/normalizeText';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTestMessage } from '../../../test/chatCatalogues.ts';
import { findMissingAddressPart } from './addressParts.ts';
import { parseAddress } from './parseAddress.ts';
import { separateAddressText } from './separateAddressText.ts';

function collectAddress(...texts) {
  return texts.reduce(
    (address, text) =>
      parseAddress(separateAddressText(text, parseTestMessage, 'en').addressText, address),
    {},
  );
}

test.each([
  [
    'Marta Díaz, 12345 Alder Street, Apt 1204, Portland, OR 97205-1234, USA',
    'Marta Díaz|12345 Alder Street|Apt 1204|Portland|OR 97205-1234|USA',
    '97205-1234',
  ],
  [
    'Marta Díaz 48 Alder Street Portland OR 97205 United States',
    'Marta Díaz|48 Alder Street Portland OR 97205|United States',
    '97205',
  ],
  [
    'Please send it to Tom Price\nFlat 2\n12 Lavender Lane\nBath\nba1 1aa\nUK\nThanks!',
    'Tom Price|Flat 2|12 Lavender Lane|Bath|ba1 1aa|UK',
    'ba1 1aa',
  ],
  [
    'Ana de la Cruz, Calle Mayor, 5, 3º B, 28013 Madrid, España',
    'Ana de la Cruz|Calle Mayor, 5, 3º B|28013 Madrid|España',
    '28013',
  ],
  [
    'Léa France, 12, rue de la Paix, 75002 Paris, France',
    'Léa France|12, rue de la Paix|75002 Paris|France',
    '75002',
  ],
  [
    'Anna Schmidt Hauptstr. 5a 10115 Berlin Deutschland',
    'Anna Schmidt|Hauptstr. 5a 10115 Berlin|Deutschland',
    '10115',
  ],
  [
    'Max Huber\nAn der Alster 3\n1010 Wien\nÖsterreich',
    'Max Huber|An der Alster 3|1010 Wien|Österreich',
    '1010',
  ],
  [
    'Giulia Rossi, Via Roma, 10, 20121 Milano (MI), Italia',
    'Giulia Rossi|Via Roma, 10|20121 Milano (MI)|Italia',
    '20121',
  ],
  [
    'João Silva, Avenida Brasil, 1578, apto 45, Bela Vista, São Paulo - SP, CEP 01310-200, Brasil',
    'João Silva|Avenida Brasil, 1578|apto 45|Bela Vista|São Paulo - SP|CEP 01310-200|Brasil',
    '01310-200',
  ],
  [
    'Sam Roy, 200 King St W, Toronto ON M5H 3T4, Canada',
    'Sam Roy|200 King St W|Toronto ON M5H 3T4|Canada',
    'M5H 3T4',
  ],
  [
    'Name: Eva Bakker\nAddress: Damrak 1\nCity: 1012 LG Amsterdam\nCountry: Netherlands',
    'Eva Bakker|Damrak 1|1012 LG Amsterdam|Netherlands',
    '1012 LG',
  ],
  [
    '48 Alder Street, Portland 97205, USA, Marta Díaz',
    'Marta Díaz|48 Alder Street|Portland 97205|USA',
    '97205',
  ],
])('reads %j', (text, expectedLabel, expectedPostcode) => {
  const address = collectAddress(text);

  expect(findMissingAddressPart(address)).toBeNull();
  expect([formatAddress(address).replaceAll('\n', '|'), address.postcode]).toEqual([
    expectedLabel,
    expectedPostcode,
  ]);
});

test.each([
  ['Marta Díaz', 'street'],
  ['Marta Díaz, 12345 Alder Street', 'town'],
  ['Marta Díaz, 12345 Alder Street, Portland, USA', 'postcode'],
  ['Marta Díaz, 48 Alder Street, Santa Fe, 87501, New Mexico', 'country'],
  ['Marta Díaz, 48 Alder Street, Atlanta, 30301, Georgia', 'country'],
  ['Calle Mayor, 5, 28013 Madrid, España', 'name'],
])('finds that %j lacks its %s', (text, expectedPart) => {
  expect(findMissingAddressPart(collectAddress(text))).toBe(expectedPart);
});

test('accepts that an address has no postcode', () => {
  expect(collectAddress('Li Wei, 8 Queen’s Road, Central, Hong Kong', 'none').postcode).toBe('');
});

test('replaces a partial address with a whole one', () => {
  const address = collectAddress(
    'Marta Díaz, 1 Old Road',
    'Tom Okafor, 48 Alder Street, Portland 97205, USA',
  );

  expect(formatAddress(address)).toBe('Tom Okafor\n48 Alder Street\nPortland 97205\nUSA');
});

test.each([
  'do you ship to Canada?',
  'how long does delivery take',
  '2 olive soap',
  '2 charcoal soap',
  'oh and add a candle too',
  'hold on let me check',
  'olive soap',
])('takes no part of %j for an address', (text) => {
  expect(separateAddressText(text, parseTestMessage, 'en').addressText).toBe('');
});

test('keeps every word, however an address is split into messages', () => {
  const partsArbitrary = fc.constantFrom(
    ['Marta Díaz', '48 Alder Street', 'Portland', '97205', 'United States'],
    ['Anna Schmidt', 'Hauptstraße 5', '10115 Berlin', 'Deutschland'],
    ['João Silva', 'Rua das Flores, 123', 'São Paulo - SP', '01310-100', 'Brasil'],
  );
  const separatorsArbitrary = fc.array(fc.constantFrom(', ', '\n', '|'), {
    minLength: 4,
    maxLength: 4,
  });
  fc.assert(
    fc.property(partsArbitrary, separatorsArbitrary, (parts, separators) => {
      const texts = parts
        .reduce((text, part, index) => text + separators[index - 1] + part)
        .split('|');

      const address = collectAddress(...texts);

      expect(findMissingAddressPart(address)).toBeNull();
      expect(splitWords(formatAddress(address))).toEqual(splitWords(parts.join(' ')));
    }),
    { seed: 1, numRuns: 200 },
  );
});
