import { toExchangeDate } from '@candlewright/core/market';
import { buildUsageId } from '@candlewright/core/plans';

import { runStackBacktest } from '../../dev/seed/run-stack-backtest';
import { storeStrategy } from '../../dev/seed/store-strategy';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getVisibleText, signIn } from './support/actions';
import { expect, expectAccessible, test } from './support/fixtures';

test('one tap checks a backtest, counts once, and a cell saves as a copy', async ({
  page,
  user,
}) => {
  const context = getStackContext();
  const strategy = await storeStrategy(context, user.userId, {
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 50 }],
    },
  });
  const backtest = await runStackBacktest(user, strategy.id);
  await signIn(page, user, `/backtests/${backtest.id}`);

  await getButton(page, 'Is it luck?').click();
  await expect(page.getByTestId('luck-verdict')).toContainText(
    `Trades${backtest.summary.metrics.trades}`,
  );
  await expect(page.getByTestId('luck-chance')).toContainText(/beat \d+% of 1,000 runs/);
  await expect(page.getByTestId('luck-resampling')).toContainText('Redrawn 10,000 times');
  await expect(page.getByTestId('luck-dependence')).toContainText('Without its 5 best trades');
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Is it luck?').click();
  // The top left cell has twice the stop of 2%, and a tenth of the target of 4%.
  await page.getByRole('img', { name: /^Heat map/ }).click({ position: { x: 20, y: 25 } });
  await getButton(page, 'Increase target').click();
  await getButton(page, 'Save as a copy').click();
  await getButton(page, 'Open the copy').click();
  await expect(getVisibleText(page, 'Oversold bounce (stop 4%, target 0.8%)')).toBeVisible();

  const usageId = buildUsageId(user.userId, toExchangeDate(context.clock.now()));
  expect((await context.db.doc(`usage/${usageId}`).get()).get('backtests')).toBe(2);
});
