import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { deployStrategyCall } from '@candlewright/core/deployments';

import type { StackUser } from '../../dev/seed/stack-user';
import { storeStrategy } from '../../dev/seed/store-strategy';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const READY_MADE_CARD = /^20-day high breakout/;

async function selectSegment(page: Page, name: 'Discover' | 'Mine') {
  await page.getByRole('radio', { name }).click();
}

async function readDocument(path: string) {
  return (await getStackContext().db.doc(path).get()).data();
}

async function storeDeployedStrategy(user: StackUser) {
  const { id: strategyId } = await storeStrategy(getStackContext(), user.userId, {
    name: 'Old idea',
  });
  const deploymentId = randomUUID();
  await user.call(deployStrategyCall, {
    deploymentId,
    strategyId,
    mode: 'paper',
    capital: 100_000,
  });
  return { strategyId, deploymentId };
}

test(
  'acceptance 12: offline, cached strategies are shown and Backtest is disabled under the banner',
  { tag: '@acceptance' },
  async ({ page, context, user }) => {
    await storeStrategy(getStackContext(), user.userId, { name: 'My dip buyer' });
    await signIn(page, user, '/strategies');
    await expect(getButton(page, READY_MADE_CARD)).toBeVisible();
    await selectSegment(page, 'Mine');
    await expect(getButton(page, /^My dip buyer/)).toBeVisible();

    await context.setOffline(true);
    await selectSegment(page, 'Discover');
    await expect(getButton(page, READY_MADE_CARD)).toBeVisible();
    await selectSegment(page, 'Mine');
    await getButton(page, /^My dip buyer/).click();

    await expect(page.getByRole('heading', { name: 'My dip buyer' })).toBeVisible();
    await expect(getVisibleText(page, 'You are offline')).toBeVisible();
    await expect(getButton(page, 'Backtest')).toBeDisabled();
    await expect(getButton(page, 'Deploy')).toBeDisabled();
  },
);

test('three taps lead from Discover to a result, whose return then appears on the card', async ({
  page,
  user,
}) => {
  await signIn(page, user, '/strategies');
  const card = getButton(page, READY_MADE_CARD);
  await expect(card).not.toContainText('%');

  await card.click();
  await getButton(page, 'Backtest').click();
  await getButton(page, 'Run backtest').click();
  await expect(page).toHaveURL(/\/backtests\//);
  await expect(getVisibleText(page, /^Net return/).first()).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Net return in your last backtest/)).toBeVisible();
  await getButton(page, 'Back').click();
  const latest = await readDocument(`latestBacktests/${user.userId}_twenty-day-high`);
  await expect(card).toContainText(`${Math.abs(latest!.netReturnPct).toFixed(2)}%`);
});

test('editing a copy of a ready-made strategy leaves the original unchanged', async ({
  page,
  user,
}) => {
  const original = await readDocument('strategies/twenty-day-high');
  await signIn(page, user, '/strategies/twenty-day-high');
  await expect(getButton(page, 'Copy')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();

  await getButton(page, 'Copy and edit').click();
  await getField(page, 'Name').fill('Tighter breakout');
  await getField(page, 'Stop-loss').fill('2.5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tighter breakout' })).toBeVisible();

  expect(await readDocument(new URL(page.url()).pathname)).toMatchObject({
    ownerId: user.userId,
    isCatalogue: false,
    stopLossPct: 2.5,
    entry: original!.entry,
    instruments: original!.instruments,
  });
  expect(await readDocument('strategies/twenty-day-high')).toEqual(original);
});

test('deleting a deployed strategy warns first, and stops its deployment', async ({
  page,
  user,
}) => {
  const { deploymentId } = await storeDeployedStrategy(user);
  await signIn(page, user, '/strategies');
  await selectSegment(page, 'Mine');
  await getButton(page, /^Old idea/).click();

  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, '1 deployment will stop')).toBeVisible();
  await expect(getVisibleText(page, 'will no longer be watched')).toBeVisible();
  await getButton(page, 'Delete strategy').click();

  await expect(getVisibleText(page, 'No strategies yet')).toBeVisible();
  expect(await readDocument(`deployments/${deploymentId}`)).toMatchObject({ state: 'stopped' });
});

test('a deployment is marked once its strategy has other rules', async ({ page, user }) => {
  const { strategyId } = await storeDeployedStrategy(user);
  await signIn(page, user, `/strategies/${strategyId}`);
  await expect(getButton(page, /^Paper deployment/)).toContainText('Since');

  await getStackContext().db.doc(`strategies/${strategyId}`).update({ stopLossPct: 3 });
  await expect(getButton(page, /^Paper deployment/)).toContainText('Still uses the earlier rules');
});
