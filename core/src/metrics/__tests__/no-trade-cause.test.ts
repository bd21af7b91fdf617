import type { Condition } from '../../conditions';
import {
  createDays,
  createDayScenario,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  ENTRY,
  MONDAY,
  type Scenario,
  STOCK,
} from '../../simulation/__tests__/scenario';

import { computeReport } from './compute-report';

const CRUDE_OIL = 'MCX:CRUDEOIL:2025-01-20';
const BARS = [createFlatBar(6000, ENTRY), createFlatBar(7000)];

function findCause(scenario: Scenario) {
  return computeReport(scenario).summary.noTradeCause;
}

function findCauseForCloseBetween(low: number, high: number) {
  const left = { key: 'close', params: [] };
  const items: Condition[] = [
    { left, comparator: 'gt', right: low },
    { left, comparator: 'lt', right: high },
  ];
  return findCause(createDayScenario(BARS, { entry: { op: 'and', items } }));
}

test('a backtest with trades has no cause', () => {
  expect(findCause(createDayScenario(BARS))).toBeNull();
});

describe('zero trades are explained by', () => {
  test('a lack of candles', () => {
    expect(findCause({ candles: { [STOCK]: {} } })).toEqual({ type: 'noData' });
  });

  test('the condition that was never true', () => {
    expect(findCauseForCloseBetween(100, 200)).toEqual({
      type: 'conditionsNeverTrue',
      conditionIndices: [1],
    });
  });

  test('conditions that were true only on different bars', () => {
    expect(findCauseForCloseBetween(6400, 6600)).toEqual({ type: 'neverTrueTogether' });
  });

  test('signals outside the window', () => {
    expect(findCause(createMinuteScenario(createMinutes(BARS, `${MONDAY} 15:10`)))).toEqual({
      type: 'outsideWindow',
    });
  });

  test('a signal on the last bar only', () => {
    expect(findCauseForCloseBetween(6500, 7500)).toEqual({ type: 'onlyOnLastBar' });
  });

  test.each([
    [{ type: 'capitalPct', value: 50 }, 1_200_000],
    [{ type: 'fixedQty', value: 3 }, 1_800_000],
  ] as const)('the capital that sizing %j needs', (sizing, requiredCapital) => {
    const cause = findCause({
      candles: { [CRUDE_OIL]: { '1D': createDays(BARS) } },
      rules: { sizing },
    });
    expect(cause).toEqual({
      type: 'insufficientCapital',
      instrumentId: CRUDE_OIL,
      requiredCapital,
    });
  });

  test('a contract about to expire', () => {
    expect(
      findCause({ candles: { [CRUDE_OIL]: { '1D': createDays(BARS, '2025-01-17') } } }),
    ).toEqual({ type: 'contractExpiring' });
  });
});
