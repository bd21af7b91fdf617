import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { renderInApp } from '@/tests/support/render-in-app';
import type { IndicatorListing } from '@candlewright/core/catalogue';
import {
  createGroupDraft,
  formatConditionGroup,
  type GroupDraft,
  parseConditionGroup,
  parseGroupDraft,
} from '@candlewright/core/conditions';

import { ConditionGroupEditor } from '..';
import { useInputMethodStore } from '../services/input-method.store';

jest.mock('@/shared/hooks/useLiveQuery');
jest.mock('@/shared/services/call.service', () => ({ callFunction: async () => ({ rows: [] }) }));

const onChange = jest.fn<undefined, [GroupDraft]>();

function ControlledEditor({ initialValue }: { initialValue: GroupDraft }) {
  const [value, setValue] = useState(initialValue);
  return (
    <ConditionGroupEditor
      label="Conditions"
      timeframe="1D"
      value={value}
      onChange={(nextValue) => {
        setValue(nextValue);
        onChange(nextValue);
      }}
    />
  );
}

async function renderEditor(text = '', listings: IndicatorListing[] = []) {
  jest.mocked(useLiveQuery).mockReturnValue({ data: listings, error: null, refetch: jest.fn() });
  await renderInApp(
    <ControlledEditor initialValue={createGroupDraft(parseConditionGroup(text).data)} />,
  );
}

/** Lets sheets finish their animations, and the debounced text be reported. */
async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTimers();
}

async function typeCondition(text: string) {
  await pressControl('Add condition');
  await pressControl('Type', 'radio');
  const input = screen.getByLabelText('Condition text');
  fireEvent.changeText(input, text);
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: text.length, end: text.length } },
  });
}

function listRowTexts(): string[] {
  return screen.queryAllByTestId('condition-row').map(({ props }) => props.accessibilityLabel);
}

function formatLastValue() {
  return formatConditionGroup(parseGroupDraft(onChange.mock.lastCall![0]).group);
}

beforeEach(() => {
  onChange.mockClear();
  useInputMethodStore.setState({ inputMethod: 'tap' });
});

test('an empty group offers one-tap conditions', async () => {
  await renderEditor();
  await pressControl('RSI oversold');
  expect(listRowTexts()).toEqual(['RSI(14) < 30']);
});

describe('typing', () => {
  test('gives each condition a row in canonical form', async () => {
    await renderEditor();
    await typeCondition('weekly rsi above 60 and close > 200 ema');
    await pressControl('Done');
    expect(listRowTexts()).toEqual(['RSI(14) on 1W > 60', 'close > EMA(200)']);
  });

  test('continues from a suggestion and a symbol key', async () => {
    await renderEditor();
    await typeCondition('rs');
    await pressControl('RSI(14), Relative Strength Index');
    await pressControl('Insert <');
    expect(screen.getByLabelText('Condition text')).toHaveDisplayValue('RSI(14) <');
  });

  test('shows the range of the parameter at the cursor', async () => {
    await renderEditor();
    await typeCondition('volume > sma(volume, ');
    expect(screen.getByText('A whole number from 1 to 500, usually 20')).toBeOnTheScreen();
  });

  test('reports unfinished text before the sheet closes', async () => {
    await renderEditor();
    await typeCondition('close crosses');
    await advanceTimers();
    expect(onChange.mock.lastCall![0].items).toMatchObject([{ text: 'close crosses' }]);
  });

  test('keeps invalid text in its row, with the error marked and a fix', async () => {
    await renderEditor();
    await typeCondition('rsii < 30');
    await pressControl('Close');
    expect(screen.getByTestId('error-range')).toHaveTextContent('rsii');
    await pressControl(/^Fix/);
    expect(listRowTexts()).toEqual(['RSI(14) < 30']);
  });
});

describe('tapping', () => {
  test('builds a condition from the indicator list', async () => {
    await renderEditor();
    await pressControl('Add condition');
    fireEvent.changeText(screen.getByLabelText('Search indicators'), 'rsi');
    await pressControl('Relative Strength Index');
    fireEvent.changeText(screen.getByLabelText('Period'), '9');
    await pressControl('is below', 'checkbox');
    fireEvent.changeText(screen.getByLabelText('Value'), '25');
    await pressControl('Done');
    expect(listRowTexts()).toEqual(['RSI(9) < 25']);
  });

  test('continues a condition that was typed', async () => {
    await renderEditor();
    await typeCondition('macd > 0');
    await pressControl('Pick', 'radio');
    await pressControl('Histogram', 'checkbox');
    expect(formatLastValue()).toBe('MACD(12, 26, 9).histogram > 0');
  });

  test('does not keep the old number of a field that was emptied', async () => {
    await renderEditor('rsi < 30');
    await pressControl('RSI(14) < 30');
    fireEvent.changeText(screen.getByLabelText('Value'), '');
    await pressControl('Done');
    expect(listRowTexts()).toEqual(['RSI(14) < ?']);
  });
});

describe("the operator's listing", () => {
  const listing: IndicatorListing = {
    key: 'rsi',
    name: 'Heat gauge',
    description: 'How hot it is.',
    category: 'trend',
    hidden: false,
  };

  async function searchIndicators(query: string) {
    await pressControl('Add condition');
    fireEvent.changeText(screen.getByLabelText('Search indicators'), query);
    await advanceTimers();
  }

  test('renames an indicator', async () => {
    await renderEditor('', [listing]);
    await searchIndicators('rsi');
    expect(screen.getByRole('button', { name: 'Heat gauge' })).toHaveTextContent(/How hot it is/);
  });

  test('hides an indicator from the list', async () => {
    await renderEditor('', [{ ...listing, hidden: true }]);
    await searchIndicators('heat gauge');
    expect(screen.getByText('No indicator found')).toBeOnTheScreen();
  });

  test('leaves a condition on a hidden indicator editable', async () => {
    await renderEditor('rsi < 30', [{ ...listing, hidden: true }]);
    await pressControl('RSI(14) < 30');
    await pressControl('is above', 'checkbox');
    expect(formatLastValue()).toBe('RSI(14) > 30');
  });
});

describe('a row', () => {
  test('that can never be true is pointed out, with its fix', async () => {
    await renderEditor('close > highest(high, 20)');
    expect(screen.getByText(/can never be true/)).toBeOnTheScreen();
    await pressControl(/^Fix/);
    expect(listRowTexts()).toEqual(['close > Highest(high, 20)[1]']);
  });

  test('moves by an accessibility action', async () => {
    await renderEditor('open > 1 and high > 2');
    fireEvent(screen.getByLabelText('high > 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    expect(formatLastValue()).toBe('high > 2 and open > 1');
  });

  test('returns to its position when its deletion is undone', async () => {
    await renderEditor('open > 1 and high > 2');
    await pressControl('Options for open > 1');
    await pressControl('Delete');
    expect(formatLastValue()).toBe('high > 2');
    await pressControl('Undo');
    expect(formatLastValue()).toBe('open > 1 and high > 2');
  });
});

test('a new group is not kept without a condition', async () => {
  await renderEditor('open > 1');
  await pressControl('Add group');
  await pressControl('Done');
  expect(onChange.mock.lastCall![0].items).toEqual([{ id: 0, text: 'open > 1' }]);
});
