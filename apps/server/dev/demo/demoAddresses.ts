import type { Address } from '@shop/core/api/orders';

const NAMES =
  'Marta Díaz, Tom Okafor, Dana Reyes, Lena Fischer, João Almeida, Priya Nair, Sam Whitlock, Ivo Marin, Chloé Bernard, Noah Kim, Giulia Conti, Amara Bello, Ethan Brooks, Yuki Tanaka, Sofía Herrera, Owen Gallagher, Hana Novak, Malik Hassan, Freya Lindqvist, Carlos Mendes, Ruth Adler, Theo Papadakis, Mei Chen, Grace O’Neill, Ravi Menon, Elsa Berg, Jonah Weiss, Nadia Petrova, Luis Ortega, Tessa Vance'.split(
    ', ',
  );

const STREETS = [
  'Alder Street',
  'Juniper Lane',
  'Mill Road',
  'Orchard Avenue',
  'Harbor Way',
  'Quarry Hill',
  'Linden Court',
];

const TOWNS = [
  { town: 'Portland, OR', postcode: '97205' },
  { town: 'Eugene, OR', postcode: '97401' },
  { town: 'Seattle, WA', postcode: '98103' },
  { town: 'Boise, ID', postcode: '83702' },
] as const;

/** One invented address for each demo customer. */
export const DEMO_ADDRESSES: Address[] = NAMES.map((name, index) => {
  const { town, postcode } = TOWNS[index % TOWNS.length] ?? TOWNS[0];
  const street = `${48 + index * 17} ${STREETS[index % STREETS.length]}`;
  return { name, lines: [street, `${town} ${postcode}`], postcode, country: 'United States' };
});
