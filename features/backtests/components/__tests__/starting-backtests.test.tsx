import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { callFunction } from '@/shared/services/call.service';
import { renderInApp } from '@/tests/support/render-in-app';
import { CallError } from '@candlewright/core/calls';
import { type Job, retryJobCall } from '@candlewright/core/jobs';
import { getBasicModeDefaults, strategySchema } from '@candlewright/core/strategies';

import { useIsJobStalled } from '../../hooks/useIsJobStalled';
import { BacktestSetupSheet } from '../BacktestSetupSheet';
import { JobStatusView } from '../JobStatusView';

jest.mock('@/shared/services/call.service', () => ({
  CALL_TIMEOUT_MS: 30_000,
  callFunction: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const callFunctionMock = jest.mocked(callFunction);

beforeEach(() => {
  callFunctionMock.mockReset().mockRejectedValue(new CallError('timeout', 'No answer.'));
});

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(10);
}

function listCallInputs() {
  return callFunctionMock.mock.calls.map(([, , input]) => input as Record<string, unknown>);
}

describe('the setup sheet', () => {
  const instruments = ['NSE:INFY'];
  const strategy = strategySchema.parse({
    id: 'strategy1',
    formatVersion: 1,
    ownerId: 'testUser',
    isCatalogue: false,
    updatedAt: 0,
    revision: 1,
    name: 'Oversold',
    mode: 'basic',
    side: 'buy',
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 30 }],
    },
    stopLossPct: 2,
    targetPct: 4,
    instruments,
    ...getBasicModeDefaults(instruments),
  });
  const clock = { now: () => Date.parse('2026-12-09T00:30:00+05:30') };

  beforeEach(() =>
    renderInApp(<BacktestSetupSheet strategy={strategy} isOpen onClose={jest.fn()} />, { clock }),
  );

  test('sends a preset and amounts as people type them', async () => {
    fireEvent.press(screen.getByRole('radio', { name: '5Y' }));
    fireEvent.changeText(screen.getByLabelText('Capital'), '₹2.5 lakh');
    fireEvent.changeText(screen.getByLabelText('Slippage'), '0.1%');
    await pressButton('Run backtest');
    expect(listCallInputs()).toMatchObject([
      { from: '2021-12-09', to: '2026-12-08', capital: 250_000, slippagePct: 0.1 },
    ]);
  });

  test('shows an error at its field instead of calling the server', async () => {
    fireEvent.changeText(screen.getByLabelText('Capital'), '0');
    await pressButton('Run backtest');
    expect(screen.getByText('Capital must be at least ₹1')).toBeOnTheScreen();
    expect(callFunctionMock).not.toHaveBeenCalled();
  });

  test('repeats the same backtest id after a timeout', async () => {
    await pressButton('Run backtest');
    await pressButton('Try again');
    const [firstInput, secondInput] = listCallInputs();
    expect(secondInput.backtestId).toBe(firstInput.backtestId);
  });

  test('uses a new backtest id once the settings change', async () => {
    await pressButton('Run backtest');
    fireEvent.changeText(screen.getByLabelText('Capital'), '50000');
    await pressButton('Run backtest');
    const [firstInput, secondInput] = listCallInputs();
    expect(secondInput.backtestId).not.toBe(firstInput.backtestId);
  });
});

describe('a running job', () => {
  const job: Job = {
    id: 'job1',
    userId: 'testUser',
    createdAt: 0,
    status: 'running',
    attempt: 2,
    heartbeatAt: 0,
    progress: { completedCount: 1, totalCount: 3 },
  };

  test('is stalled 30 seconds after its last progress', async () => {
    jest.useFakeTimers();
    const { result, rerender } = renderHook(useIsJobStalled, { initialProps: job });
    await advanceTime(20_000);
    rerender({ ...job, progress: { completedCount: 2, totalCount: 3 } });
    await advanceTime(29_000);
    expect(result.current).toBe(false);
    await advanceTime(1000);
    expect(result.current).toBe(true);
  });

  test('offers a retry of the same job once it is stalled', async () => {
    await renderInApp(
      <JobStatusView collection="backtests" job={job} title="Running" progressLabel="1 of 3" />,
    );
    await advanceTime(30_000);
    await pressButton('Try again');
    expect(callFunctionMock).toHaveBeenCalledWith(undefined, retryJobCall, {
      collection: 'backtests',
      jobId: 'job1',
      attempt: 2,
    });
  });
});
