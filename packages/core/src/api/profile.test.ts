import { expect, test } from 'vitest';
import { profileFieldsSchema } from './profile.ts';

const usernameSchema = profileFieldsSchema.shape.username;

test.each(['', 'oil', 'oil_shop', 'Oil2.01', 'oil.100'])('accepts username "%s"', (username) => {
  expect(usernameSchema.safeParse(username).success).toBe(true);
});

test.each(['ab', '1oil', 'oil shop', 'öl_shop', 'oil.1', 'oil.00', 'oil.010', 'a'.repeat(33)])(
  'rejects username "%s"',
  (username) => {
    expect(usernameSchema.safeParse(username).success).toBe(false);
  },
);
