import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { toExchangeDate } from '@candlewright/core/market';
import { buildUsageId } from '@candlewright/core/plans';

import { runStackBacktest, waitForBacktest } from '../../dev/seed/run-stack-backtest';
import { storeStrategy } from '../../dev/seed/store-strategy';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

/** RSI(14) < 50 is true often enough to give wins and losses in any year. */
function storeRsiStrategy(userId: string) {
  return storeStrategy(getStackContext(), userId, {
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 50 }],
    },
  });
}

async function startBacktest(page: Page) {
  await getButton(page, 'Backtest').click();
  await getButton(page, 'Run backtest').click();
}

test(
  'acceptance 3: a backtest finishes with a row per instrument and the summary',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const context = getStackContext();
    const strategy = await storeRsiStrategy(user.userId);
    const statuses = new Set<string>();
    const stopListening = context.db
      .collection('backtests')
      .where('userId', '==', user.userId)
      .onSnapshot(({ docs }) => docs.forEach((document) => statuses.add(document.get('status'))));
    await signIn(page, user, `/strategies/${strategy.id}`);

    await startBacktest(page);

    for (const symbol of ['RELIANCE', 'INFY', 'TCS']) {
      await expect(getButton(page, new RegExp(`^${symbol}, \\d+ trades?, win rate`))).toBeVisible();
    }
    await expect.poll(() => [...statuses]).toEqual(['queued', 'running', 'done']);
    stopListening();
    const { metrics } = (await waitForBacktest(page.url().split('/').at(-1)!)).summary;
    const summary = page.getByTestId('metrics-panel');
    await expect(summary).toContainText(`Max drawdown${metrics.maxDrawdownPct.toFixed(2)}%`);
    await expect(summary).toContainText(/Average gain\+\d+\.\d\d%/);
    await expect(summary).toContainText(/Average loss−\d+\.\d\d%/);
  },
);

test(
  'acceptance 4: the 51st backtest of a trial day is refused with a subscribe prompt',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const context = getStackContext();
    const strategy = await storeRsiStrategy(user.userId);
    const day = toExchangeDate(context.clock.now());
    const usage = context.db.doc(`usage/${buildUsageId(user.userId, day)}`);
    await usage.set({ userId: user.userId, day, backtests: 50, scans: 0 });
    await signIn(page, user, `/strategies/${strategy.id}`);

    await startBacktest(page);

    await expect(getVisibleText(page, "You have used today's 50 backtests")).toBeVisible();
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    expect((await usage.get()).get('backtests')).toBe(50);
  },
);

test("a result leads down to one trade, its chart and its entry's values", async ({
  page,
  user,
}) => {
  const strategy = await storeRsiStrategy(user.userId);
  const backtest = await runStackBacktest(user, strategy.id);
  await signIn(page, user, `/backtests/${backtest.id}`);

  await getButton(page, /^INFY, /).click();
  await expect(page.getByRole('img', { name: /^Chart of Running P&L/ })).toBeVisible();
  await page.getByTestId('trade-row').first().click();

  await expect(
    page.getByRole('img', { name: /^Chart of INFY.*Entry.*Exit.*Target.*Stop/ }),
  ).toBeVisible();
  await expect(page.getByTestId('entry-values')).toContainText(/RSI\(14\)[1-4]?\d\.\d\d/);
  await getButton(page, 'Next').click();
  await expect(getVisibleText(page, /^Trade 2 of \d+$/)).toBeVisible();
});

test('a run that could afford no trade offers a capital that can', async ({ page, user }) => {
  const strategy = await storeRsiStrategy(user.userId);
  const backtest = await runStackBacktest(user, strategy.id, { capital: 100 });
  await signIn(page, user, `/backtests/${backtest.id}`);
  await expect(getVisibleText(page, 'not enough capital')).toBeVisible();

  await getButton(page, 'Run with ₹1,00,000').click();

  await expect(getButton(page, 'See all trades')).toBeVisible();
});

test('the exported CSV has a line for every trade', async ({ page, user }) => {
  const strategy = await storeRsiStrategy(user.userId);
  const backtest = await runStackBacktest(user, strategy.id);
  await signIn(page, user, `/backtests/${backtest.id}`);

  const download = page.waitForEvent('download');
  await getButton(page, 'Export trades as CSV').click();

  const [, ...lines] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toHaveLength(backtest.summary.metrics.trades);
});

test('comparing two runs shows what changed between them', async ({ page, user }) => {
  const context = getStackContext();
  const strategy = await storeRsiStrategy(user.userId);
  await runStackBacktest(user, strategy.id);
  await context.db.doc(`strategies/${strategy.id}`).update({ stopLossPct: 3, revision: 2 });
  await signIn(page, user, `/strategies/${strategy.id}`);
  await getButton(page, 'Backtest').click();
  await getField(page, 'Capital').fill('5 lakh');
  await getButton(page, 'Run backtest').click();
  await expect(getButton(page, 'Is it luck?')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Compare').click();
  await getButton(page, 'Compare these two').click();

  await expect(page.getByTestId('changes-panel')).toHaveText(
    'What changedStop-loss2%3%Capital₹10,00,000₹5,00,000',
  );
});

test('the last result is readable offline after only the strategy list was opened', async ({
  page,
  context,
  user,
}) => {
  const strategy = await storeRsiStrategy(user.userId);
  const backtest = await runStackBacktest(user, strategy.id);
  await signIn(page, user, '/strategies');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(getVisibleText(page, strategy.name)).toBeVisible();
  // The result's document and its curve are cached.
  await page.waitForFunction(
    (id) => Object.keys(localStorage).filter((key) => key.includes(id)).length === 2,
    backtest.id,
  );
  await context.setOffline(true);

  await getVisibleText(page, strategy.name).click();
  await getButton(page, /^\d+ \w+ \d{4}, .* trades/).click();

  await expect(page.getByRole('img', { name: /^Chart of Equity after costs/ })).toBeVisible();
  await expect(page.getByTestId('metrics-panel')).toContainText(
    `Trades${backtest.summary.metrics.trades}`,
  );
});
