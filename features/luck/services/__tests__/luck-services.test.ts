import { GRID_CELLS } from '@candlewright/core/luck';
import {
  getBasicModeDefaults,
  strategyDraftSchema,
  type StrategyRules,
} from '@candlewright/core/strategies';

import { createHeatMapLayout, findNearestCell, getCellCentre } from '../heat-map-geometry';
import { createStrategyCopy } from '../strategy-copy';

describe('the heat map', () => {
  const layout = createHeatMapLayout({ stopLossPct: 2, targetPct: 4 }, 256);

  test('a touch selects the cell that is drawn under it', () => {
    expect(GRID_CELLS.map((cell) => findNearestCell(layout, getCellCentre(layout, cell)))).toEqual(
      GRID_CELLS,
    );
  });

  test('a touch past the top left corner selects the widest stop and the smallest target', () => {
    expect(findNearestCell(layout, { x: -5, y: -5 })).toEqual({ stopIndex: 19, targetIndex: 0 });
  });
});

describe('a copy of a cell', () => {
  const cell = { stopIndex: 4, targetIndex: 14 };
  const rules: StrategyRules = {
    ...getBasicModeDefaults(['NSE:INFY']),
    instruments: ['NSE:INFY'],
    side: 'buy',
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 30 }],
    },
    stopLossPct: 2,
    trailingSlPct: 1.5,
    targetPct: 4,
  };

  test("has the backtest's rules with the cell's levels", () => {
    expect(createStrategyCopy({ strategyName: 'Bounce', rules }, cell)).toEqual({
      ...rules,
      name: 'Bounce (stop 1%, target 6%)',
      mode: 'basic',
      stopLossPct: 1,
      trailingSlPct: 0.75,
      targetPct: 6,
    });
  });

  test('is advanced if basic mode would drop a setting', () => {
    expect(
      createStrategyCopy({ strategyName: 'Bounce', rules: { ...rules, timeframe: '5m' } }, cell)
        .mode,
    ).toBe('advanced');
  });

  test('stays valid when the name is already as long as allowed', () => {
    const copy = createStrategyCopy({ strategyName: 'x'.repeat(60), rules }, cell);
    expect(strategyDraftSchema.parse(copy).name).toMatch(/^x+ \(stop 1%, target 6%\)$/);
  });
});
