import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// `npm ci` empties it. Nothing else does, since a running process may still load an old chunk.
export const CACHE_DIRECTORY = path.join(import.meta.dirname, '../node_modules/.cache/bundles');

/**
 * @typedef {object} Manifest
 * @property {string} bundlePath
 * @property {string[]} inputPaths
 * @property {number} startedAtMs When the build began to read its inputs.
 */

/** @param {string} entryPath */
function getManifestPath(entryPath) {
  return path.join(CACHE_DIRECTORY, `${createHash('sha256').update(entryPath).digest('hex')}.json`);
}

/**
 * Writes atomically, because several processes may build and load the same bundle at once.
 *
 * @param {string} filePath
 * @param {string | Uint8Array} contents
 */
export function writeCacheFile(filePath, contents) {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const temporaryPath = path.join(CACHE_DIRECTORY, randomUUID());
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}

/**
 * @param {string} entryPath
 * @param {Manifest} manifest
 */
export function writeManifest(entryPath, manifest) {
  writeCacheFile(getManifestPath(entryPath), JSON.stringify(manifest));
}

/**
 * Returns the path of the entry's bundle, or null if there is none or an input has changed.
 *
 * @param {string} entryPath
 * @returns {string | null}
 */
export function findCurrentBundle(entryPath) {
  const manifestPath = getManifestPath(entryPath);
  if (!existsSync(manifestPath)) return null;

  /** @type {Manifest} */
  const { bundlePath, inputPaths, startedAtMs } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const isCurrent = inputPaths.every((inputPath) => {
    // Unlike mtime, ctime also advances when an older file is copied or unpacked over an input.
    const stats = statSync(inputPath, { throwIfNoEntry: false });
    return stats !== undefined && stats.ctimeMs < startedAtMs;
  });
  return isCurrent && startedAtMs <= Date.now() ? bundlePath : null;
}
