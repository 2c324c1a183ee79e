import { getGroupPosition } from './messageGroups.ts';

const OLDER_MESSAGE = { author: 'shop', status: 'sent', createdAt: '2026-03-08T23:52:00-07:00' };

test('groups messages of one author that are five minutes apart', () => {
  const messages = [{ ...OLDER_MESSAGE, createdAt: '2026-03-08T23:57:00-07:00' }, OLDER_MESSAGE];

  expect([getGroupPosition(messages, 1), getGroupPosition(messages, 0)]).toEqual([
    { isFirstOfDay: true, isFirstOfGroup: true, isLastOfGroup: false },
    { isFirstOfDay: false, isFirstOfGroup: false, isLastOfGroup: true },
  ]);
});

test.each([{ author: 'owner' }, { status: 'queued' }, { createdAt: '2026-03-08T23:57:01-07:00' }])(
  'starts a group at a message with %j',
  (overrides) => {
    const messages = [{ ...OLDER_MESSAGE, ...overrides }, OLDER_MESSAGE];

    expect(getGroupPosition(messages, 0).isFirstOfGroup).toBe(true);
  },
);

test('starts a day at midnight in the time zone of createdAt', () => {
  const messages = [
    { ...OLDER_MESSAGE, createdAt: '2026-03-09T00:00:00-07:00' },
    { ...OLDER_MESSAGE, createdAt: '2026-03-08T23:59:00-07:00' },
  ];

  expect(getGroupPosition(messages, 0)).toMatchObject({ isFirstOfDay: true, isFirstOfGroup: true });
});
