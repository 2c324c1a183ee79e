import { describeFields } from './describeFields.ts';

const CONTEXT = { currency: 'JPY', nameById: { id1: 'Are you 18?' } };

test.each([
  ['priceMinor', 1200, 0, ['Price', '¥1,200', '¥0']],
  ['checkIds', ['id1'], [], ['Checks', 'Are you 18?', 'None']],
  ['photoId', 'id2', 'id3', ['Photo', 'Old photo', 'New photo']],
  ['access', 'invite', 'open', ['Who can order', 'Invited people only', 'Anyone with the link']],
  [
    'cryptoPairs',
    [],
    [{ chain: 'base', token: 'USDC' }],
    ['Coins and networks', 'None', 'USDC on Base'],
  ],
])('formats the label and values of %s', (field, previousValue, proposedValue, expectedTexts) => {
  const [{ label, previousText, proposedText }] = describeFields(
    [{ field, previousValue, proposedValue }],
    'update',
    CONTEXT,
  );

  expect([label, previousText, proposedText]).toEqual(expectedTexts);
});

test('returns the photo id of each side that has a photo', () => {
  const changes = [{ field: 'photoId', previousValue: null, proposedValue: 'id2' }];

  expect(describeFields(changes, 'update', CONTEXT)).toMatchObject([
    { previousPhotoId: undefined, proposedPhotoId: 'id2' },
  ]);
});

test('omits the blank fields of a new record', () => {
  const changes = [{ field: 'description', previousValue: null, proposedValue: '' }];

  expect(describeFields(changes, 'create', CONTEXT)).toEqual([]);
});
