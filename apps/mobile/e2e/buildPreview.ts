import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../dev/host/viteConfig.ts';

/** Builds the preview, which then loads several times faster than its sources, and returns its directory. */
export async function buildPreview() {
  const buildDirectory = path.resolve('build/preview');
  await build(
    mergeConfig(createViteConfig(), {
      logLevel: 'error',
      build: {
        outDir: buildDirectory,
        emptyOutDir: true,
        minify: false,
        rolldownOptions: { input: path.resolve('dev/browser/app.html') },
      },
    }),
  );
  return buildDirectory;
}
