import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { TestServer } from './createTestServer.ts';

export const TEST_PDF = Buffer.from('%PDF-1.4\nConfidential batch figures\n%%EOF\n');

export function uploadTestFile({ client, directory }: TestServer, content = TEST_PDF) {
  const filePath = path.join(directory, 'upload.pdf');
  writeFileSync(filePath, content);
  return client.uploadDocumentFile(filePath);
}

export async function createTestDocument(
  server: TestServer,
  { content = TEST_PDF, ...fields } = {},
) {
  const file = await uploadTestFile(server, content);
  return server.client.createDocument({
    label: 'Certificate of analysis',
    fileId: file.id,
    ...fields,
  });
}
