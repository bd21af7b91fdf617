import {
  countBarsInDay,
  getPreviousTradingDay,
  type MarketSchedule,
  REGULAR_CALENDARS,
} from '../calendar';
import {
  type ConditionGroup,
  type IndicatorRef,
  isIndicatorRef,
  listChildOperands,
  listConditions,
  type Operand,
} from '../conditions';
import { getIndicator, getWarmUpBars, MAX_WARM_UP_BARS } from '../indicators';
import {
  DAY_MS,
  getDayStart,
  type InstrumentId,
  isIntraday,
  MINUTES_PER_BAR,
  type OperandTimeframe,
  parseInstrumentId,
  parseTimeOfDay,
  type Timeframe,
} from '../market';

import { needsDayBars } from './chart';

const TRADING_DAYS_PER_BAR = { '1D': 1, '1W': 5, '1M': 22 } as const;
/** Indian exchanges trade on about 245 days a year, so this errs towards more history. */
const CALENDAR_DAYS_PER_TRADING_DAY = 365 / 240;
const DAY_BAR_MARGIN_DAYS = 10;
/** Covers holidays that the calendar does not know of. */
const INTRADAY_MARGIN_TRADING_DAYS = 2;
const DAY_CLOSE: IndicatorRef = { key: 'close', params: [], timeframe: '1D' };

/** Candles to fetch: those to evaluate, and `warmUpBars` before them. */
export interface DataRequirement {
  instrumentId: InstrumentId;
  timeframe: Timeframe;
  warmUpBars: number;
}

/** A requirement whose bars may still have to be built from day bars. */
interface ChartRequirement extends Omit<DataRequirement, 'timeframe'> {
  timeframe: OperandTimeframe;
}

/** Lists the candles that evaluating `groups` reads, once for each instrument and time frame. */
export function listDataRequirements(
  groups: readonly ConditionGroup[],
  timeframe: Timeframe,
  instrumentIds: readonly InstrumentId[],
): DataRequirement[] {
  const conditions = groups.flatMap(listConditions);
  const chartRequirements = instrumentIds.flatMap((instrumentId) => [
    { instrumentId, timeframe, warmUpBars: 0 },
    ...conditions.flatMap(({ left, comparator, right }) => {
      const readsPreviousBar = comparator === 'crossAbove' || comparator === 'crossBelow';
      const parent = { instrumentId, timeframe, warmUpBars: readsPreviousBar ? 1 : 0 };
      return [
        parent,
        ...listOperandRequirements(left, parent),
        ...listOperandRequirements(right, parent),
      ];
    }),
  ]);
  return mergeRequirements(chartRequirements.map(toDataRequirement));
}

/** `parent` is the chart that `operand` is read from, and how many earlier values are read. */
function listOperandRequirements(operand: Operand, parent: ChartRequirement): ChartRequirement[] {
  const requirement = isIndicatorRef(operand) ? getIndicatorRequirement(operand, parent) : parent;
  const readsDayBars =
    isIndicatorRef(operand) && needsDayBars(getIndicator(operand.key), requirement.timeframe);
  return [
    requirement,
    ...(readsDayBars ? [getIndicatorRequirement(DAY_CLOSE, requirement)] : []),
    ...listChildOperands(operand).flatMap((child) => listOperandRequirements(child, requirement)),
  ];
}

function getIndicatorRequirement(ref: IndicatorRef, parent: ChartRequirement): ChartRequirement {
  const instrumentId = ref.instrument ?? parent.instrumentId;
  const timeframe = ref.timeframe ?? parent.timeframe;
  const barsPerDay = getRegularBarsPerDay(instrumentId, timeframe);
  const ownBars =
    getWarmUpBars(getIndicator(ref.key), ref.params, Math.ceil(barsPerDay)) + (ref.offset ?? 0);
  if (instrumentId === parent.instrumentId && timeframe === parent.timeframe) {
    return { instrumentId, timeframe, warmUpBars: parent.warmUpBars + ownBars };
  }
  const parentDays =
    parent.warmUpBars / getRegularBarsPerDay(parent.instrumentId, parent.timeframe);
  // The parent's first bar reads the bar that closed before it, hence one more.
  return { instrumentId, timeframe, warmUpBars: Math.ceil(parentDays * barsPerDay) + 1 + ownBars };
}

/** A fraction for weeks and months. */
function getRegularBarsPerDay(instrumentId: InstrumentId, timeframe: OperandTimeframe): number {
  if (!isIntraday(timeframe)) return 1 / TRADING_DAYS_PER_BAR[timeframe];
  const { open, close } = REGULAR_CALENDARS[parseInstrumentId(instrumentId).exchange].regularHours;
  return Math.ceil((parseTimeOfDay(close) - parseTimeOfDay(open)) / MINUTES_PER_BAR[timeframe]);
}

function toDataRequirement({
  instrumentId,
  timeframe,
  warmUpBars,
}: ChartRequirement): DataRequirement {
  const isBuiltFromDays = timeframe === '1W' || timeframe === '1M';
  // The forming week or month lies between the last closed one and the first evaluated bar.
  const fetchedBars = isBuiltFromDays
    ? (warmUpBars + 1) * TRADING_DAYS_PER_BAR[timeframe]
    : warmUpBars;
  return {
    instrumentId,
    timeframe: isBuiltFromDays ? '1D' : timeframe,
    warmUpBars: Math.min(fetchedBars, MAX_WARM_UP_BARS),
  };
}

/** Keeps the longest warm-up for each instrument and time frame. */
function mergeRequirements(requirements: readonly DataRequirement[]): DataRequirement[] {
  const longestByChart = new Map<string, DataRequirement>();
  for (const requirement of requirements) {
    const key = `${requirement.instrumentId}/${requirement.timeframe}`;
    const longest = longestByChart.get(key);
    if (!longest || longest.warmUpBars < requirement.warmUpBars)
      longestByChart.set(key, requirement);
  }
  return [...longestByChart.values()];
}

/**
 * Returns the midnight to fetch from, so that values have settled by `firstEvaluatedTime`. A run
 * or deployment should compute it once and keep it, or running totals such as OBV would shift.
 */
export function getHistoryStart(
  { timeframe, warmUpBars }: Pick<DataRequirement, 'timeframe' | 'warmUpBars'>,
  schedule: MarketSchedule,
  firstEvaluatedTime: number,
): number {
  if (timeframe === '1D') {
    // Day bars reach back further than the calendar does, so their span is estimated.
    const dayCount = Math.ceil(warmUpBars * CALENDAR_DAYS_PER_TRADING_DAY) + DAY_BAR_MARGIN_DAYS;
    return getDayStart(firstEvaluatedTime) - dayCount * DAY_MS;
  }
  let day = schedule.getDay(firstEvaluatedTime);
  let barCount = 0;
  while (barCount < warmUpBars) {
    day = getPreviousTradingDay(schedule, day.openTime);
    barCount += countBarsInDay(day, timeframe);
  }
  for (let count = 0; count < INTRADAY_MARGIN_TRADING_DAYS; count++) {
    day = getPreviousTradingDay(schedule, day.openTime);
  }
  return getDayStart(day.openTime);
}
