import { fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '@/tests/support/render-in-app';
import { formatCount } from '@candlewright/core/format';
import { createCandlesFromRows, parseExchangeDate } from '@candlewright/core/market';

import { CandleChart } from '../CandleChart';
import { LineChart } from '../LineChart';

const times = ['2026-12-07', '2026-12-08', '2026-12-09'].map(parseExchangeDate);

function layOutChart() {
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 300 } } });
}

test('a line chart is spoken as its range of dates and values', async () => {
  await renderInApp(
    <LineChart
      label="Equity"
      times={times}
      values={[100_000, 90_000, 120_000]}
      formatValue={formatCount}
    />,
  );
  layOutChart();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Chart of Equity from 7 Dec 2026 to 9 Dec 2026. It starts at 1,00,000 and ends at 1,20,000, with a low of 90,000 and a high of 1,20,000.',
  );
});

test("a candle chart's markers and levels are spoken", async () => {
  await renderInApp(
    <CandleChart
      label="INFY"
      candles={createCandlesFromRows([[times[0], 99, 101, 99, 100, 10]])}
      timeframe="1D"
      tickSize={0.05}
      markers={[{ time: times[0], price: 100, side: 'buy', label: 'Entry' }]}
      levels={[{ price: 98, label: 'Stop', tone: 'loss' }]}
    />,
  );
  layOutChart();

  expect(screen.getByRole('img')).toHaveAccessibleName(/Entry at ₹100\.00\. Stop at ₹98\.00\.$/);
});

test('a chart without data says so', async () => {
  await renderInApp(
    <CandleChart
      label="INFY"
      candles={createCandlesFromRows([])}
      timeframe="1D"
      tickSize={0.05}
      showsLastPrice
    />,
  );

  expect(screen.getByText('Nothing to chart')).toBeOnTheScreen();
});
