// Usage: node run.js ENTRY [ARGUMENT...]
// Runs a TypeScript entry point, given relative to this directory, from its bundle. Loading one
// bundle takes a fraction of the time and memory that loading each module takes.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { findCurrentBundle } from './bundler/bundleCache.js';

const entryPath = path.resolve(import.meta.dirname, process.argv[2]);
process.argv.splice(1, 2, entryPath);

let bundlePath = findCurrentBundle(entryPath);
if (bundlePath === null) {
  const { buildBundle } = await import('./bundler/buildBundle.js');
  bundlePath = await buildBundle(entryPath);
}
await import(pathToFileURL(bundlePath).href);
