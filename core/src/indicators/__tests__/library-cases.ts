import * as library from 'trading-signals';

type LibraryBar = Record<'open' | 'high' | 'low' | 'close' | 'volume', number>;

/** A bare number stands for the field `value`. */
type LibraryValue = number | Record<string, number> | null;

interface LibraryCase {
  key: string;
  params: number[];
  computeExpected: (bars: LibraryBar[], closes: number[], volumes: number[]) => LibraryValue[];
}

/** Indicators that the reference file lacks, as `trading-signals` computes them. */
export const LIBRARY_CASES: LibraryCase[] = [
  {
    key: 'smma',
    params: [14],
    computeExpected: (_, closes) => new library.WSMA(14).updates(closes),
  },
  {
    key: 'zlema',
    params: [20],
    computeExpected: (_, closes) => new library.ZLEMA(20).updates(closes),
  },
  {
    key: 'alma',
    params: [12, 0.7, 5],
    computeExpected: (_, closes) => new library.ALMA(12, 0.7, 5).updates(closes),
  },
  {
    key: 'vidya',
    params: [9],
    computeExpected: (_, closes) => new library.VIDYA(9).updates(closes),
  },
  // The library multiplies its period by 0.6, which charts do not.
  {
    key: 'mcGinley',
    params: [12],
    computeExpected: (_, closes) => new library.McGinleyDynamic(20).updates(closes),
  },
  {
    key: 'alligator',
    params: [],
    computeExpected: (bars) => new library.Alligator().updates(bars),
  },
  {
    key: 'chandelier',
    params: [],
    computeExpected: (bars) => new library.ChandelierExit().updates(bars),
  },
  {
    key: 'chandeKroll',
    params: [],
    computeExpected: (bars) =>
      new library.ChandeKrollStop()
        .updates(bars)
        .map((stops) => stops && { long: stops.longStop, short: stops.shortStop }),
  },
  { key: 'vhf', params: [], computeExpected: (_, closes) => new library.VHF().updates(closes) },
  {
    key: 'connorsRsi',
    params: [],
    computeExpected: (_, closes) => new library.ConnorsRSI().updates(closes),
  },
  { key: 'imi', params: [], computeExpected: (bars) => new library.IMI().updates(bars) },
  { key: 'deMarker', params: [], computeExpected: (bars) => new library.DeMarker().updates(bars) },
  {
    key: 'rvi',
    params: [],
    computeExpected: (bars) =>
      new library.RelativeVigorIndex()
        .updates(bars)
        .map((lines) => lines && { value: lines.rvgi, signal: lines.signal }),
  },
  {
    key: 'accelerator',
    params: [],
    computeExpected: (bars) => new library.AC(5, 34, 5).updates(bars),
  },
  {
    key: 'elderRay',
    params: [],
    computeExpected: (bars) =>
      new library.ElderRay()
        .updates(bars)
        .map((powers) => powers && { bull: powers.bullPower, bear: powers.bearPower }),
  },
  {
    key: 'disparity',
    params: [],
    computeExpected: (_, closes) => new library.DisparityIndex().updates(closes),
  },
  { key: 'dpo', params: [], computeExpected: (_, closes) => new library.DPO().updates(closes) },
  {
    key: 'smi',
    params: [10, 5, 3, 4],
    computeExpected: (bars) => {
      const signal = new library.EMA(4);
      return new library.SMI({ interval: 10, smooth1: 5, smooth2: 3 })
        .updates(bars)
        .map((value) => (value === null ? null : { value, signal: signal.update(value, false) }));
    },
  },
  { key: 'stc', params: [], computeExpected: (_, closes) => new library.STC().updates(closes) },
  {
    key: 'bbWidth',
    params: [20, 2.5],
    computeExpected: (_, closes) =>
      new library.BollingerBandsWidth(new library.BollingerBands(20, 2.5))
        .updates(closes)
        .map((ratio) => ratio && 100 * ratio),
  },
  {
    key: 'bbPercentB',
    params: [],
    computeExpected: (_, closes) => new library.PercentB().updates(closes),
  },
  {
    key: 'chaikinVolatility',
    params: [],
    computeExpected: (bars) => new library.CVI().updates(bars),
  },
  {
    key: 'massIndex',
    params: [],
    computeExpected: (bars) => new library.MassIndex().updates(bars),
  },
  {
    key: 'relativeVolume',
    params: [20],
    computeExpected: (_bars, _closes, volumes) => new library.RVOL(20).updates(volumes),
  },
  {
    key: 'volumeOsc',
    params: [],
    computeExpected: (_bars, _closes, volumes) => new library.PVO().updates(volumes),
  },
  { key: 'pvt', params: [], computeExpected: (bars) => new library.PVT().updates(bars) },
  { key: 'pvi', params: [], computeExpected: (bars) => new library.PVI().updates(bars) },
  { key: 'nvi', params: [], computeExpected: (bars) => new library.NVI().updates(bars) },
  {
    key: 'eom',
    params: [14],
    computeExpected: (bars) => new library.EMV(14, 10_000).updates(bars),
  },
  {
    key: 'zScore',
    params: [20],
    computeExpected: (_, closes) => new library.ZScore(20).updates(closes),
  },
];
