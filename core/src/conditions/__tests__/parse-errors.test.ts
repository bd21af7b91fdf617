import { readError, readGroup } from './fixtures';

describe('a misspelling', () => {
  test.each([
    ['rsii(14) < 30', 'rsii', 'RSI'],
    ['ris < 30', 'ris', 'RSI'],
    ['close > emma20', 'emma', 'EMA'],
    ['close > super trnd', 'super trnd', 'Supertrend'],
    ['close crosses abve ema 20', 'crosses abve', 'crosses above'],
    ['rsi belwo 30', 'belwo', 'below'],
    ['macd.signl > 0', 'signl', 'signal'],
    ['macd > signal', 'signal', 'MACD.signal'],
    ['close > r1', 'r1', 'Pivot.r1'],
  ])('in %j is located at %j, and %j is suggested', (text, excerpt, suggestion) => {
    expect(readError(text)).toMatchObject({ excerpt, suggestion });
  });

  test('far from every name gets no suggestion', () => {
    expect(readError('close > qwzzyx')).toStrictEqual({
      message: '"qwzzyx" is not recognised',
      start: 8,
      end: 14,
      excerpt: 'qwzzyx',
    });
  });

  test('of a listed instrument suggests its symbol', () => {
    const instruments = [{ id: 'NSE:RELIANCE', symbol: 'RELIANCE', name: 'Reliance Industries' }];
    expect(readError('close of "relaince" > 5', { instruments }).suggestion).toBe('"RELIANCE"');
  });
});

describe('invalid text', () => {
  test.each([
    ['', '', 'Start with a price'],
    ['rsi(14)', 'rsi(14)', 'Add a comparison'],
    ['rsi <', '', 'after "<"'],
    ['rsi > 30 and < 70', '<', 'after "and"'],
    ['rsi(14 < 30', '<', 'closing bracket'],
    ['(rsi < 30', '', 'closing bracket'],
    ['rsi(14)) < 30', ')', 'no opening bracket'],
    ['30 < rsi > 70', '>', 'with "and"'],
    ['close > first 15 min high', 'first', 'OpeningRange(15).high'],
    ['gap down > 2%', 'down', 'Gap < -2%'],
    ['rsi between 30', '', 'both ends'],
    ['low < open close > 5', 'close', 'Add "and", "or"'],
    ['rsi != 30', '!=', 'no "not"'],
    ['close > highest high', 'high', 'Highest(high, 20)'],
    ['(rsi < 30) + 1 > 0', '(rsi < 30)', 'not a condition'],
    ['close of "NIFTY > 5', '"', 'closing quote'],
    ['close > open 😀', '😀', 'not recognised'],
    ['1 < 2', '1 < 2', 'at least one side'],
    ['close > 1e999', '1e999', 'too large'],
    ['close > SMA(501)', 'SMA(501)', 'whole number from 1 to 500'],
    ['close > SMA(10 + 10)', '10 + 10', 'plain number'],
    ['close > SMA(5, 20)', 'SMA(5, 20)', 'Too many settings'],
    ['close(1) > 5', 'close(1)', 'close[1]'],
    ['ATR(volume, 14) > 5', 'ATR(volume, 14)', 'cannot be calculated on'],
    ['rsi.signal > 5', 'signal', 'only one line'],
    ['close[501] > 5', 'close[501]', '0 to 500'],
    ['close[-1] > 5', '[', '0 to 500'],
    ['close[1][2] > 5', '[2]', 'given twice'],
    ['rsi > 60 on 1W', 'on', 'after the indicator'],
    ['close is 2% above open', 'above', 'open * 1.02'],
    ['rsi on 2h > 5', '2h', 'Choose a time frame'],
    ['EMA(close on 1D, 5) on 1W > 5', 'close on 1D', 'shorter than the 1W'],
    ['close > vwap on 1D', 'vwap on 1D', 'intraday'],
    ['close > 10:30', '10:30', 'time of day'],
    ['max(close) > 5', 'max(close)', 'needs two values'],
  ])('%j is refused at %j with %j', (text, excerpt, message) => {
    expect(readError(text)).toMatchObject({ excerpt, message: expect.stringContaining(message) });
  });
});

describe('ambiguous text in a 5m strategy', () => {
  test.each([
    ['close > 2%', '2%', 'of what'],
    ['close > 2% + open', '2%', 'of what'],
    ['rsi on 1m > 60', 'rsi on 1m', 'one month is 1M'],
    ['volume > 1M', 'M', '10 lakh'],
    ['close > 1,5', '1,5', 'like 1.5'],
    ['max(close,1,500) > open', '1,500', 'comma separates'],
    ['SMA(volume / 1,020) > 5', '1,020', 'comma separates'],
    ['EMA(MACD 12, 26) > 0', '12, 26', 'own brackets'],
    ['rsi-14 < 30', 'rsi-14', 'RSI(14)'],
    ['close > 20-ema', '20-ema', 'EMA(20)'],
    ['rsi[14] < 30', '[14]', 'RSI(14)[14]'],
    ['close > open + 2 atr', '2 atr', '2 * ATR'],
    ['close > 200 dma', '200 dma', 'on 1D'],
    ['close > 52 week high', '52 week high', 'Highest(high, 52) on 1W'],
    ['close > 1 day ago high', '1 day ago', 'high on 1D'],
    ['rsi > [-1] 15 minute rsi', '[-1]', 'last closed bar'],
    ['close > pivot on 1D', 'pivot on 1D', 'without a time frame'],
    ['close > weekly pivot', 'weekly pivot', '(high + low + close) on 1W / 3'],
    ['macd(5,35,5) > macd signal', 'macd signal', 'MACD(5, 35, 5).signal'],
    ['close > daily high', 'daily high', 'DayHigh'],
    ['close > previous close', 'previous', 'close[1]'],
    ['close < opening range', 'opening range', 'high, low'],
    ['close crosses vwap', 'crosses', '"crosses above" or "crosses below"'],
    ['time > 2:30', 'time > 2:30', '2:30 pm'],
    ['time > 10.30', 'time > 10.30', '10:30'],
    ['close > SMA(20) of volume', 'volume', 'SMA(volume, 20)'],
    ['close > high of yesterday', 'yesterday', 'in quotes'],
    ['close > ema of nifty 100', 'nifty', 'in quotes'],
    ['rsi < 30 and close > 5 or close < 2', 'or', 'Add brackets'],
  ])('%j is refused at %j with %j', (text, excerpt, message) => {
    expect(readError(text, { timeframe: '5m' })).toMatchObject({
      excerpt,
      message: expect.stringContaining(message),
    });
  });

  test.each([
    ['close > open + 2%', 'open + 2%', 'open * 1.02'],
    ['close < ema 20 - 1.5%', 'ema 20 - 1.5%', 'EMA(20) * 0.985'],
  ])('an added percentage in %j suggests a multiplication', (text, excerpt, suggestion) => {
    expect(readError(text)).toMatchObject({ excerpt, suggestion });
  });
});

describe('limits', () => {
  const joinConditions = (count: number) => Array(count).fill('close > 1').join(' and ');
  const padCondition = (length: number) => `close >${' '.repeat(length - 8)}1`;
  const fourLevels = 'close > 1 and (close > 2 or (close > 3 and (close > 4 or close > 5)))';

  test.each([
    ['40 conditions', joinConditions(40)],
    ['300 characters', padCondition(300)],
    ['groups 4 deep', fourLevels],
  ])('%s are accepted', (_limit, text) => {
    expect(readGroup(text).op).toBe('and');
  });

  test.each([
    ['41 conditions', joinConditions(41), 'Maximum 40 conditions'],
    ['301 characters', padCondition(301), 'Maximum 300 characters'],
    ['groups 5 deep', `close > 0 or (${fourLevels})`, 'at most 4 deep'],
    ['8 nested operands', `${'abs('.repeat(7)}close${')'.repeat(7)} > 1`, 'at most 7 steps'],
    ['10,000 brackets', '('.repeat(10_000), 'too many brackets'],
    ['5,000 terms', `close > ${'1+'.repeat(5000)}1`, 'Maximum 300 characters'],
    ['a million characters', 'close '.repeat(170_000), 'Maximum 40 conditions'],
  ])('%s are refused', (_limit, text, message) => {
    expect(readError(text).message).toContain(message);
  });
});
