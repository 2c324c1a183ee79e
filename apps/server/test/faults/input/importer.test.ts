import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildImportCommit } from '@shop/core/import/buildImportCommit';
import { readPriceListFile } from '@shop/core/import/files/readPriceListFile';
import { MAX_IMPORT_SIZE_BYTES } from '@shop/core/import/limits';
import { parsePriceList } from '@shop/core/import/parsePriceList';
import { PriceListError } from '@shop/core/import/PriceListError';
import { reviewRows } from '@shop/core/import/reviewRows';
import { zipObject } from 'es-toolkit/array';
import { expect, test } from 'vitest';
import { SeededRandom } from '../../../dev/demo/SeededRandom.ts';
import { createTemporaryDirectory } from '../../createTemporaryDirectory.ts';
import { LAUNCHER_PATH } from '../../entryProcesses.ts';
import { HEAP_LIMIT_FLAG } from '../harness/ServerProcess.ts';
import { INPUT_COUNT, SEED } from '../harness/settings.ts';
import { startShopProcess } from '../harness/startShopProcess.ts';
import { BAD_VALUES, generateText } from './badValues.ts';

const HEADERS = ['name', 'price', 'stock', 'description', 'category'];

function generateFile(random: SeededRandom) {
  const rows = Array.from({ length: 10 }, () => {
    const cells = [
      generateText(random, ['Soap', 'Oil']),
      '12.50',
      '3',
      generateText(random, ['<p>Mild</p>', '&#0;']),
      'Bath',
    ];
    return cells.with(random.pickInteger(0, cells.length - 1), random.pickItem(BAD_VALUES));
  });
  const delimiter = random.pickItem([',', ';', '\t']);
  const quoteCell = (cell) => `"${String(cell).replaceAll('"', '""')}"`;
  const formatCsv = (formatCell) =>
    [HEADERS, ...rows].map((row) => row.map(formatCell).join(delimiter)).join('\n');
  const json = JSON.stringify(rows.map((row) => zipObject(HEADERS, row)));
  const bytes = Buffer.from(random.pickItem([json, formatCsv(quoteCell), formatCsv(String)]));
  return random.pickItem([bytes, bytes, bytes.subarray(0, random.pickInteger(0, bytes.length))]);
}

/** Returns no rows for a file that the importer refuses with a message for the owner. */
function parseRows(bytes: Buffer) {
  try {
    return parsePriceList(readPriceListFile(bytes), 'USD').rows;
  } catch (error) {
    if (error instanceof PriceListError) return [];
    throw error;
  }
}

function fillSizeLimit(text: string) {
  return text.repeat((MAX_IMPORT_SIZE_BYTES - 100) / text.length);
}

test('commits every row of a generated file that the importer accepts', async () => {
  const { server } = await startShopProcess();
  const random = new SeededRandom(SEED);
  let createdCount = 0;

  for (let index = 0; index < INPUT_COUNT * 5; index++) {
    const { items: products } = await server.client.listProducts();
    const commit = buildImportCommit(reviewRows(parseRows(generateFile(random)), products), 'USD');
    createdCount += (await server.client.commitImport(commit)).createdCount;
  }

  expect(createdCount).toBeGreaterThan(0);
  expect(server.listLoggedErrors()).toEqual([]);
});

test.each([
  ['size', () => 'a'.repeat(MAX_IMPORT_SIZE_BYTES + 1)],
  ['CSV row count', () => `name,price\n${fillSizeLimit('a,1\n')}`],
  ['CSV column count', () => fillSizeLimit('a,')],
  ['JSON row count', () => `[${fillSizeLimit('{},')}{}]`],
  ['JSON nesting', () => `[{"name":${'['.repeat(1e6)}${']'.repeat(1e6)}}]`],
])('refuses a file past the limit of %s', async (_limitName, createContent) => {
  const filePath = path.join(createTemporaryDirectory(), 'prices');
  writeFileSync(filePath, createContent());
  const commandArguments = [
    'src/cli/shop/main.ts',
    'import',
    filePath,
    '--dry-run',
    '--currency',
    'USD',
  ];

  const dryRun = promisify(execFile)(
    process.execPath,
    [HEAP_LIMIT_FLAG, LAUNCHER_PATH, ...commandArguments],
    { timeout: 60_000 },
  );

  await expect(dryRun).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('This file'),
  });
});
