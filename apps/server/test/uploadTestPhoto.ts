import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { renderProductPhoto } from '../dev/demo/renderProductPhoto.ts';
import type { TestServer } from './createTestServer.ts';

export const TEST_PHOTO = renderProductPhoto({ shape: 'jar', hue: 40 });

export function uploadTestPhoto({ client, directory }: TestServer, content = TEST_PHOTO) {
  const photoPath = path.join(directory, 'photo.png');
  writeFileSync(photoPath, content);
  return client.uploadPhoto(photoPath);
}
