import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, stop } from 'esbuild';
import { CACHE_DIRECTORY, writeCacheFile, writeManifest } from './bundleCache.js';

const NATIVE_PACKAGES = ['@napi-rs/keyring', '@resvg/resvg-js', 'better-sqlite3'];

// Bundled CommonJS packages call `require` for Node's own modules.
const REQUIRE_DEFINITION =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";

/**
 * Keeps `import.meta.url` the URL of its source file, so that files beside the source are found.
 *
 * @type {import('esbuild').Plugin}
 */
const sourceUrlPlugin = {
  name: 'source-url',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /\.ts$/ }, async ({ path: sourcePath }) => {
      const source = await readFile(sourcePath, 'utf8');
      const urlLiteral = JSON.stringify(pathToFileURL(sourcePath));
      return { contents: source.replaceAll('import.meta.url', () => urlLiteral), loader: 'ts' };
    });
  },
};

/**
 * Bundles an entry point into the cache and returns the bundle's path. Each `import()` becomes a
 * chunk that is loaded on first use; for a CommonJS package it has only a `default` export.
 *
 * @param {string} entryPath
 * @returns {Promise<string>}
 */
export async function buildBundle(entryPath) {
  const startedAtMs = Date.now();
  const { metafile, outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    splitting: true,
    // V8 keeps the source text in memory. Identifiers stay, for readable stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    platform: 'node',
    format: 'esm',
    target: `node${process.versions.node}`,
    external: NATIVE_PACKAGES,
    banner: { js: REQUIRE_DEFINITION },
    plugins: [sourceUrlPlugin],
    outdir: CACHE_DIRECTORY,
    entryNames: 'entry-[hash]',
    chunkNames: 'chunk-[hash]',
    outExtension: { '.js': '.mjs' },
    metafile: true,
    write: false,
  });
  await stop();

  for (const file of outputFiles) writeCacheFile(file.path, file.contents);
  const bundlePath = outputFiles.find((file) => path.basename(file.path).startsWith('entry-')).path;
  const inputPaths = [import.meta.filename, ...Object.keys(metafile.inputs)]
    .map((inputPath) => path.resolve(inputPath))
    // esbuild also lists the modules that it generates.
    .filter(existsSync);
  writeManifest(entryPath, { bundlePath, inputPaths, startedAtMs });
  return bundlePath;
}
