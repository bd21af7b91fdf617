import {
  BASELINE_CELL,
  decideVerdict,
  getCellIndex,
  GRID_CELLS,
  type GridCell,
  type LuckResult,
  type PeriodOutcomes,
} from '..';

function createPeriod(losingCells: GridCell[]): PeriodOutcomes {
  const losingIndices = losingCells.map(getCellIndex);
  const outcomes = GRID_CELLS.map((_, index) => ({
    returnPct: losingIndices.includes(index) ? -1 : 1,
    tradeCount: 20,
  }));
  return { from: '2025-01-01', to: '2025-06-30', outcomes };
}

const FIVE_NEIGHBOURS = [7, 8, 9, 10, 11].map((targetIndex) => ({ stopIndex: 7, targetIndex }));
const PERCENTILES = { p5: 0, p25: 1, p50: 2, p75: 3, p95: 4 };

/** Meets every threshold exactly. */
const BORDERLINE_RESULT = {
  returnPct: 2,
  tradeCount: 30,
  chance: {
    runCount: 1000,
    beatenCount: 950,
    exposureScale: 1,
    medianReturnPct: 0,
    histogram: { min: -3, max: 3, counts: [1000] },
  },
  resampling: {
    resampleCount: 10_000,
    blockDays: 5,
    lossCount: 500,
    returnPct: PERCENTILES,
    drawdownPct: PERCENTILES,
    observedDrawdownPct: 2,
  },
  sensitivity: {
    inSample: createPeriod([...FIVE_NEIGHBOURS, { stopIndex: 6, targetIndex: 9 }]),
    outOfSample: createPeriod([]),
  },
  dependence: {
    withoutBestInstrument: { instrumentId: 'NSE:ALPHA', returnPct: 0.01 },
    withoutBestTradesReturnPct: 0.01,
    nextOpenReturnPct: 0.01,
  },
} satisfies LuckResult;

const { chance, resampling, sensitivity, dependence } = BORDERLINE_RESULT;

function decideWith(overrides: Partial<LuckResult>) {
  return decideVerdict({ ...BORDERLINE_RESULT, ...overrides });
}

test('a result at every threshold passes', () => {
  expect(decideWith({})).toEqual({ type: 'passed', failedCriteria: [] });
});

test('29 trades are too few to judge, however good', () => {
  expect(decideWith({ tradeCount: 29 })).toEqual({ type: 'tooFewTrades', failedCriteria: null });
});

test('a loss that beats every random run is credited with nothing', () => {
  expect(decideWith({ returnPct: -0.5, chance: { ...chance, beatenCount: 1000 } })).toEqual({
    type: 'noGain',
    failedCriteria: null,
  });
});

test('a gain that beats under 95% of the random runs could be luck', () => {
  expect(decideWith({ chance: { ...chance, beatenCount: 949 } })).toEqual({
    type: 'couldBeLuck',
    failedCriteria: ['chance'],
  });
});

test('a single instrument does not count as dependence', () => {
  expect(decideWith({ dependence: { ...dependence, withoutBestInstrument: null } }).type).toBe(
    'passed',
  );
});

test.each<[string, Partial<LuckResult>]>([
  ['over 5% of the resamples lose', { resampling: { ...resampling, lossCount: 501 } }],
  ['there are too few days to resample', { resampling: null }],
  [
    '6 of the 25 nearest cells lose',
    {
      sensitivity: {
        ...sensitivity,
        inSample: createPeriod([...FIVE_NEIGHBOURS, { stopIndex: 11, targetIndex: 11 }]),
      },
    },
  ],
  [
    'its own cell loses out of sample',
    { sensitivity: { ...sensitivity, outOfSample: createPeriod([BASELINE_CELL]) } },
  ],
  [
    'it needs its best instrument',
    {
      dependence: {
        ...dependence,
        withoutBestInstrument: { instrumentId: 'NSE:ALPHA', returnPct: 0 },
      },
    },
  ],
  [
    'it needs its five best trades',
    { dependence: { ...dependence, withoutBestTradesReturnPct: -1 } },
  ],
  ['it loses at the next open', { dependence: { ...dependence, nextOpenReturnPct: -1 } }],
])('a gain that beats chance is fragile if %s', (_, overrides) => {
  expect(decideWith(overrides)).toEqual({
    type: 'fragile',
    failedCriteria: Object.keys(overrides),
  });
});
