import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { NpiRegister } from './NpiRegister.ts';

const NUMBER = '1234567893';
const PERSON = { first_name: 'DANA', middle_name: 'L', last_name: 'REYES', status: 'A' };
const ACTIVE_RECORD = { status: 'active', firstName: 'DANA', lastName: 'REYES' };

function createResultReply(basic, number = NUMBER) {
  return { result_count: 1, results: [{ number, basic, taxonomies: [], addresses: [] }] };
}

async function startRegistry(handleRequest, timeoutMs = 20_000) {
  const app = fastify({ forceCloseConnections: true }).get('/api/', handleRequest);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return new NpiRegister(`${origin}/api/`, timeoutMs);
}

test('sends only the version and the number', async () => {
  const requestUrls = [];
  const register = await startRegistry((request) => {
    requestUrls.push(request.url);
    return createResultReply(PERSON);
  });

  await register.fetchRecord(NUMBER);

  expect(requestUrls).toEqual(['/api/?version=2.1&number=1234567893']);
});

test.each([
  ['a person', createResultReply(PERSON), ACTIVE_RECORD],
  ['a numeric number', createResultReply(PERSON, 1234567893), ACTIVE_RECORD],
  ['JSON served as text/plain', JSON.stringify(createResultReply(PERSON)), ACTIVE_RECORD],
  [
    'an organisation',
    createResultReply({ organization_name: 'A CLINIC', status: 'A' }),
    { status: 'organisation', name: 'A CLINIC' },
  ],
  ['an inactive status', createResultReply({ ...PERSON, status: 'D' }), { status: 'deactivated' }],
  [
    'error 15',
    { Errors: [{ description: 'CMS deactivated NPI', field: 'number', number: '15' }] },
    { status: 'deactivated' },
  ],
  ['no results', { result_count: 0, results: [] }, { status: 'not_found' }],
  [
    'the record of another number',
    createResultReply(PERSON, '1111111112'),
    { status: 'not_found' },
  ],
])('reads a reply with %s', async (_description, body, expectedRecord) => {
  const register = await startRegistry(() => body);

  expect(await register.fetchRecord(NUMBER)).toEqual(expectedRecord);
});

test.each([
  [200, '<html>Maintenance</html>', 'Unrecognised NPI registry reply: length=24'],
  [200, {}, 'Unrecognised NPI registry reply: length=2'],
  [200, { Errors: [{ number: '17' }] }, 'NPI registry rejected the query: errorNumbers=17'],
  [503, { results: [] }, 'NPI registry request failed: status=503'],
])('rejects status %i with the body %j', async (status, body, expectedMessage) => {
  const register = await startRegistry((_request, reply) => reply.code(status).send(body));

  await expect(register.fetchRecord(NUMBER)).rejects.toThrow(expectedMessage);
});

test('rejects when the registry does not answer within timeoutMs', async () => {
  const register = await startRegistry(() => new Promise(() => {}), 50);

  await expect(register.fetchRecord(NUMBER)).rejects.toMatchObject({ name: 'TimeoutError' });
});
