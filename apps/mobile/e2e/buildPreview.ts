import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../dev/host/viteConfig.ts';
import { addCleanup } from '../test/cleanups.ts';

/** Builds the preview, which then loads several times faster than its sources, and returns its directory. */
export async function buildPreview() {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'shop-preview-'));
  addCleanup(() => rmSync(buildDirectory, { recursive: true, force: true }));
  await build(
    mergeConfig(createViteConfig(), {
      logLevel: 'error',
      build: {
        outDir: buildDirectory,
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: { input: path.resolve('dev/browser/app.html') },
      },
    }),
  );
  return buildDirectory;
}
