import { findUrgentProblem } from './findUrgentProblem.ts';

function createStatus({ messenger = {}, ...overrides } = {}) {
  return {
    messenger: {
      state: 'connected',
      phoneNumber: '+15550100123',
      isOutdated: false,
      isCaptchaRequired: false,
      ...messenger,
    },
    languageModel: { state: 'off', modelName: null },
    payments: { card: null, chains: [] },
    storage: 'ok',
    undeliveredMessageCount: 0,
    ...overrides,
  };
}

test.each([
  ['every service works', {}],
  ['Signal was never set up', { messenger: { state: 'not_registered', phoneNumber: null } }],
  ['Signal is connecting', { messenger: { state: 'connecting' } }],
  ['only the language model fails', { languageModel: { state: 'unreachable' } }],
])('returns null when %s', (_condition, overrides) => {
  expect(findUrgentProblem(createStatus(overrides))).toBeNull();
});

test.each([
  ['ShopServer', { messenger: { state: 'signed_out' } }],
  ['ShopServer', { storage: 'unwritable' }],
  ['RateLimitCaptcha', { messenger: { isCaptchaRequired: true } }],
  ['UndeliveredMessages', {}],
])('selects %s for an undelivered message with %j', (expectedScreenName, overrides) => {
  const status = createStatus({ undeliveredMessageCount: 1, ...overrides });

  expect(findUrgentProblem(status).screenName).toBe(expectedScreenName);
});
