import { screen } from '@testing-library/react-native';

import { renderInApp } from '@/tests/support/render-in-app';
import { parseConditionGroup } from '@candlewright/core/conditions';
import type { ConditionSnapshot } from '@candlewright/core/evaluation';

import { ConditionValues } from '../components/ConditionValues';

async function renderValues(text: string, snapshots: ConditionSnapshot[]) {
  await renderInApp(
    <ConditionValues group={parseConditionGroup(text).data!} snapshots={snapshots} />,
  );
}

test('each condition of a nested group shows its own value', async () => {
  await renderValues(
    '(open > 1 or high > 1) and low > 1',
    [11, 22, 33].map((left) => ({ left, right: 1, isTrue: true })),
  );
  expect(screen.root).toHaveTextContent(/open11.*high22.*low33/);
});

test('values that differ are shown with enough decimals to tell them apart', async () => {
  await renderValues('close > open', [{ left: 83.1225, right: 83.12, isTrue: true }]);
  expect(screen.root).toHaveTextContent(/close83\.1225open83\.1200/);
});
