import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { checkIndicators } from '../../check-indicators';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'reference-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Writes one case with a period of 2 over the closes 10, 20 and 40. */
function writeCase(name: string, real: (number | null)[], unstableBars?: number[]) {
  const file = {
    timeframe: '1D',
    times: ['2024-01-01', '2024-01-02', '2024-01-03'].map((date) => `${date}T00:00:00+05:30`),
    candles: [10, 20, 40].map((price) => [price, price, price, price, 1]),
    cases: [{ name, params: { timeperiod: 2 }, outputs: { real }, unstableBars }],
  };
  mkdirSync(join(directory, 'indicators'));
  writeFileSync(join(directory, 'indicators', 'small.json.gz'), gzipSync(JSON.stringify(file)));
}

test('a directory without indicator files gives no results', () => {
  expect(checkIndicators(directory)).toEqual([]);
});

test('a different value fails, naming its bar', () => {
  writeCase('SMA', [null, 15, 30.001]);

  expect(checkIndicators(directory)).toEqual([
    {
      name: 'small SMA(2)',
      status: 'failed',
      detail: 'sma.value at bar 2: expected 30.001, got 30',
    },
  ]);
});

test('a value where the reference has none fails', () => {
  writeCase('SMA', [null, null, 30]);

  expect(checkIndicators(directory)).toMatchObject([{ status: 'failed' }]);
});

test('a difference on an unstable bar passes', () => {
  writeCase('SMA', [null, 15, 99], [2]);

  expect(checkIndicators(directory)).toMatchObject([{ status: 'passed' }]);
});

test('a function that we do not offer is skipped', () => {
  writeCase('ROCR', [null, null, 4]);

  expect(checkIndicators(directory)).toMatchObject([{ status: 'skipped' }]);
});
