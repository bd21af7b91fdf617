import { applySuggestion, getParameterHint, getSuggestions, type SuggestionOptions } from '..';

// In these tests `|` marks the cursor.

function splitAtCursor(markedText: string): [text: string, cursor: number] {
  return [markedText.replace('|', ''), markedText.indexOf('|')];
}

function listSuggestedTexts(markedText: string, options?: SuggestionOptions): string[] {
  return getSuggestions(...splitAtCursor(markedText), options).map(({ text }) => text);
}

describe('suggestions', () => {
  test.each([
    ['|', 'close |'],
    ['rs|', 'RSI(14) |'],
    ['rsi(14)|', 'rsi(14) > |'],
    ['close cr|', 'close crosses above |'],
    ['close crosses b|', 'close crosses below |'],
    ['close > exponential mov|', 'close > EMA(20) |'],
    ['close > r1|', 'close > Pivot.r1 |'],
    ['macd s|', 'MACD(12, 26, 9).signal |'],
    ['MACD(5, 35, 5).h| > 0', 'MACD(5, 35, 5).histogram |> 0'],
    ['close > BBands(20, 2) up|', 'close > BBands(20, 2).upper |'],
    ['SMA(vol|, 20)', 'SMA(volume|, 20)'],
    ['close > WM|X(50)', 'close > WMA|(50)'],
    ['rsi on we|', 'rsi on 1W |'],
    ['close of “bank|', 'close of "NIFTY BANK" |'],
    ['close of "NIFTY B|X" > 5', 'close of "NIFTY BANK" |> 5'],
    ['rsi < 30 |', 'rsi < 30 and |'],
  ])('the first at %j gives %j', (markedText, expected) => {
    const [text, cursor] = splitAtCursor(markedText);
    const edit = applySuggestion(text, getSuggestions(text, cursor)[0]);
    expect([edit.text, edit.cursor]).toEqual(splitAtCursor(expected));
  });

  test('leave out hidden indicators', () => {
    expect(listSuggestedTexts('supertr|')).toContain('Supertrend(10, 3)');
    const listings = { supertrend: { name: 'Supertrend', hidden: true } };
    expect(listSuggestedTexts('supertr|', { listings })).toEqual([]);
  });

  test("find an indicator by the operator's name for it", () => {
    const listings = { rsi: { name: 'Heat gauge', hidden: false } };
    expect(listSuggestedTexts('heat g|', { listings })).toEqual(['RSI(14)']);
  });

  test("offer only time frames longer than the strategy's", () => {
    expect(listSuggestedTexts('rsi on |', { timeframe: '1h' })).toEqual(['1D', '1W', '1M']);
  });

  test('find a listed instrument by its name', () => {
    const instruments = [{ id: 'NSE:INFY', symbol: 'INFY', name: 'Infosys' }];
    expect(listSuggestedTexts('close of infos|', { instruments })).toEqual(['"INFY"']);
  });

  test.each(['rsi < 3|', 'MACD(12, |', 'ATR(|'])(
    'are absent while a number is typed at %j',
    (markedText) => {
      expect(listSuggestedTexts(markedText)).toEqual([]);
    },
  );
});

describe('the parameter hint', () => {
  test.each([
    ['Supertrend(|', 'Supertrend', 'Period'],
    ['Supertrend(10, |)', 'Supertrend', 'Multiplier'],
    ['MACD(12,2|', 'MACD', 'Slow period'],
    ['SMA(vol|', 'SMA', 'Source'],
    ['EMA(MACD(12, 26, 9), |', 'EMA', 'Period'],
    ['EMA(RSI(|), 3)', 'RSI', 'Period'],
  ])('at %j is for %s: %s', (markedText, shortName, label) => {
    const hint = getParameterHint(...splitAtCursor(markedText))!;
    expect([hint.shortName, hint.parameters[hint.activeIndex].label]).toEqual([shortName, label]);
  });

  test('gives the range and the default', () => {
    expect(getParameterHint('RSI(', 4)?.parameters[1].detail).toBe(
      'A whole number from 2 to 500, usually 14',
    );
  });

  test.each(['RSI(14)|', '(close + |', 'SMA(max(|'])('is absent at %j', (markedText) => {
    expect(getParameterHint(...splitAtCursor(markedText))).toBeUndefined();
  });
});
