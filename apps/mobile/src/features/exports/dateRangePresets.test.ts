import { listDateRangePresets } from './dateRangePresets.ts';

test('computes the presets across a year boundary', () => {
  expect(listDateRangePresets('2027-01-31').map(({ dateRange }) => dateRange)).toEqual([
    { from: '2027-01-01', to: '2027-01-31' },
    { from: '2026-12-01', to: '2026-12-31' },
    { from: '2026-10-01', to: '2026-12-31' },
    { from: '2027-01-01', to: '2027-12-31' },
    { from: '2026-01-01', to: '2026-12-31' },
  ]);
});
