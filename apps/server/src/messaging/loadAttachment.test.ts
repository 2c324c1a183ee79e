import { expect, test } from 'vitest';
import { formatFileName } from './loadAttachment.ts';

test.each([
  ['Lavender oil, 2.5 ml', 'image/jpeg', 'Lavender oil, 2.5 ml.jpg'],
  ['report.PDF', 'application/pdf', 'report.pdf'],
  ['scan.jpg', 'image/png', 'scan.png'],
  ['Batch 12/2026: CoA', 'application/pdf', 'Batch 12-2026- CoA.pdf'],
])('formats %s of type %s as %s', (name, mimeType, expected) => {
  expect(formatFileName(name, mimeType)).toBe(expected);
});
