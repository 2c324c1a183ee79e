import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { SHOP_CLI_ARGUMENTS } from '../../../test/agents.ts';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';

function runDryRun(content: string | null, options: string[] = []) {
  const filePath = path.join(createTemporaryDirectory(), 'prices.csv');
  if (content !== null) writeFileSync(filePath, content);
  const commandArguments = ['import', filePath, '--dry-run', '--currency', 'USD', ...options];
  return spawnSync(process.execPath, [...SHOP_CLI_ARGUMENTS, ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the rows as JSON without a server', () => {
  const { stdout } = runDryRun('Name,Price,Stock\nOil,12.50,3\nBalm,,\nTotal,12.50,3');

  expect(JSON.parse(stdout)).toEqual({
    rows: [
      { name: 'Oil', description: '', priceMinor: 1250, stock: 3, errors: [] },
      {
        name: 'Balm',
        description: '',
        priceMinor: null,
        stock: null,
        errors: ['Row 3: add a price'],
      },
    ],
  });
});

test.each([
  ['a workbook', 'PK\x03\x04', [], 'save it as CSV'],
  ['a missing file', null, [], 'There is no readable file'],
  ['an unknown currency', 'Oil,1', ['--currency', 'dollars'], 'isn’t a currency'],
  ['an unknown decimal mark', 'Oil,1', ['--decimal-mark', 'x'], 'decimalMark: '],
])('exits with a message for %s', (_name, content, options, message) => {
  expect(runDryRun(content, options)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
