import { buildLiveCandles, type LivePrice } from '../build-live-candles';

function getLastBar(formingBarCloseTime: number | null, livePrice: LivePrice) {
  const { high, low, close } = buildLiveCandles(
    { rows: [[0, 100, 102, 99, 101, 500]], asOf: 30_000, formingBarCloseTime },
    livePrice,
  );
  return { high: high[0], low: low[0], close: close[0] };
}

test('a newer price moves the close of the forming bar and extends its range', () => {
  expect(getLastBar(60_000, { price: 103, asOf: 35_000 })).toEqual({
    high: 103,
    low: 99,
    close: 103,
  });
});

test.each([
  ['an older price', 60_000, 25_000],
  ['a price from the next bar', 60_000, 60_000],
  ['a price after the bar had closed', null, 35_000],
])('%s leaves the bar unchanged', (_description, formingBarCloseTime, asOf) => {
  expect(getLastBar(formingBarCloseTime, { price: 103, asOf })).toEqual({
    high: 102,
    low: 99,
    close: 101,
  });
});
