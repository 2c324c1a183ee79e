import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { findCurrentBundle } from '../bundler/bundleCache.js';
import { createTemporaryDirectory } from '../test/createTemporaryDirectory.ts';
import { LAUNCHER_PATH } from '../test/entryProcesses.ts';

function createProgram(entrySource: string) {
  const directory = createTemporaryDirectory();
  const entryPath = path.join(directory, 'main.ts');
  writeFileSync(entryPath, entrySource);
  return {
    entryPath,
    writeFile: (name: string, text: string) => writeFileSync(path.join(directory, name), text),
    runEntry: (...commandArguments: string[]) =>
      execFileSync(process.execPath, [LAUNCHER_PATH, entryPath, ...commandArguments], {
        encoding: 'utf8',
      }),
  };
}

test('passes the arguments on and adds nothing to stdout', () => {
  const program = createProgram('console.log(process.argv.slice(2).join())');

  expect(program.runEntry('orders', '--json')).toBe('orders,--json\n');
});

test('keeps the bundle while no input changes', () => {
  const program = createProgram('console.log(1)');

  program.runEntry();

  expect(findCurrentBundle(program.entryPath)).not.toBeNull();
});

test('rebuilds after an imported file changes', () => {
  const program = createProgram("import { version } from './version.ts'; console.log(version)");
  program.writeFile('version.ts', "export const version: string = 'old'");
  program.runEntry();

  program.writeFile('version.ts', "export const version: string = 'new'");

  expect(program.runEntry()).toBe('new\n');
});

test('resolves import.meta.url to the source file', () => {
  const program = createProgram(`
    import { readFileSync } from 'node:fs';
    console.log(readFileSync(new URL('./page.html', import.meta.url), 'utf8'));
  `);
  program.writeFile('page.html', '<p>Shop</p>');

  expect(program.runEntry()).toBe('<p>Shop</p>\n');
});
