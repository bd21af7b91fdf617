import { applyMarketHours, getEffectiveState, getNextState, isLateSignal } from '..';

it.each([
  ['waiting', 'pause', 'paused'],
  ['active', 'pause', 'paused'],
  ['paused', 'resume', 'active'],
  ['paused', 'stop', 'stopped'],
  ['paused', 'expire', 'expired'],
  ['stopped', 'resume', null],
  ['expired', 'extend', null],
] as const)('in state %s, %s leads to %s', (state, event, expectedState) => {
  expect(getNextState(state, event)).toBe(expectedState);
});

it('leaves a paused deployment paused when the market opens', () => {
  expect(applyMarketHours('paused', true)).toBe('paused');
});

it.each([
  { validUntil: 100, accessEndsAt: 200 },
  { validUntil: 200, accessEndsAt: 100 },
])(
  'expires at the earlier of validity $validUntil and plan end $accessEndsAt',
  ({ validUntil, accessEndsAt }) => {
    const states = [99, 100].map((now) =>
      getEffectiveState({ state: 'active', validUntil }, { accessEndsAt }, now),
    );
    expect(states).toEqual(['active', 'expired']);
  },
);

it('keeps a stopped deployment stopped past its validity', () => {
  expect(getEffectiveState({ state: 'stopped', validUntil: 1 }, { accessEndsAt: 1 }, 2)).toBe(
    'stopped',
  );
});

it('marks a signal late only after the bar’s close plus two minutes', () => {
  expect([120_000, 120_001].map((createdAt) => isLateSignal(0, createdAt))).toEqual([false, true]);
});
