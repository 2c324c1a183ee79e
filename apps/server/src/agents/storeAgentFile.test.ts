import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { uploadTestFile } from '../../test/documents.ts';
import { MAX_STORED_FILE_COUNT } from './storeAgentFile.ts';

async function createServerAtFileLimit() {
  const server = await createTestServer();
  server.context.database.$client
    .prepare(
      `with recursive ids (id) as (select 1 union all select id + 1 from ids where id < ?)
       insert into files (id, kind, mime_type, content) select id, 'photo', 'image/png', x'00' from ids`,
    )
    .run(MAX_STORED_FILE_COUNT);
  return server;
}

test('rejects an agent’s upload at MAX_STORED_FILE_COUNT', async () => {
  const server = await createServerAtFileLimit();
  const { token } = await server.client.createAgentToken({ name: 'Test agent' });

  await expect(
    uploadTestFile({ ...server, client: server.createClient(token) }),
  ).rejects.toMatchObject({ code: 'payload_too_large' });
});

test('accepts the owner’s upload at MAX_STORED_FILE_COUNT', async () => {
  expect(await uploadTestFile(await createServerAtFileLimit())).toHaveProperty('id');
});
