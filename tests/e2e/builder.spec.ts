import { storeStrategy } from '../../dev/seed/store-strategy';
import { SIMULATED_STOCKS } from '../../dev/simulated-broker';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import {
  closeSheetWith,
  getStrategyReference,
  pickInstrument,
  saveStrategy,
  selectRadio,
} from './support/builder';
import { typeCondition } from './support/conditions';
import { expect, test } from './support/fixtures';

test(
  'acceptance 1: a basic strategy saves and appears in Mine',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    await signIn(page, user, '/strategies');
    await selectRadio(page, 'Mine');
    await expect(getVisibleText(page, 'No strategies yet')).toBeVisible();
    await getButton(page, 'Create').click();

    await getField(page, 'Name').fill('Oversold dip');
    await typeCondition(page, 'RSI(14) < 30');
    await getField(page, 'Stop-loss').fill('2');
    await getField(page, 'Target').fill('4');
    await getButton(page, 'Add instruments').click();
    for (const symbol of ['RELIANCE', 'INFY', 'TCS']) await pickInstrument(page, symbol);
    await closeSheetWith(page, 'Done');

    expect(await saveStrategy(page)).toMatchObject({
      ownerId: user.userId,
      mode: 'basic',
      entry: {
        op: 'and',
        items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 30 }],
      },
      stopLossPct: 2,
      targetPct: 4,
      instruments: ['NSE:RELIANCE', 'NSE:INFY', 'NSE:TCS'],
    });
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Oversold dip.*3 instruments/)).toBeVisible();
  },
);

test(
  'acceptance 2: a 51st instrument is refused',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const instruments = SIMULATED_STOCKS.slice(0, 50).map(({ symbol }) => `NSE:${symbol}`);
    const { id } = await storeStrategy(getStackContext(), user.userId, { instruments });
    await signIn(page, user, `/builder?strategyId=${id}`);
    await getButton(page, 'Add instruments').click();
    await pickInstrument(page, SIMULATED_STOCKS[50].symbol);
    await expect(getVisibleText(page, 'Maximum 50 instruments')).toBeVisible();
    await closeSheetWith(page, 'Done');
    await expect(getVisibleText(page, /^50 of 50$/)).toBeVisible();
  },
);

test('Save brings the first error into view', async ({ page, user }) => {
  await signIn(page, user, '/builder');
  await getButton(page, 'RSI oversold').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Add at least one instrument')).toBeInViewport();
  await getButton(page, 'Start with 5 large stocks').click();
  await expect(getVisibleText(page, 'Add at least one instrument')).toBeHidden();
});

test('a draft survives a restart until it is discarded', async ({ page, user }) => {
  await signIn(page, user, '/builder');
  await getField(page, 'Target').fill('7.5');
  await typeCondition(page, 'close crosses');
  await page.reload();
  await expect(getField(page, 'Target')).toHaveValue('7.5');
  await expect(getButton(page, 'close crosses')).toBeVisible();

  await getButton(page, 'Discard draft').click();
  await closeSheetWith(page, 'Discard');
  await expect(getField(page, 'Target')).toHaveValue('4');
  await expect(getButton(page, 'Discard draft')).toBeHidden();
});

test('copying a strategy leaves the draft of a new one intact', async ({ page, user }) => {
  const { id } = await storeStrategy(getStackContext(), user.userId, { name: 'Original' });
  await signIn(page, user, '/builder');
  await getField(page, 'Name').fill('Half done');
  await page.goto(`/builder?copyOf=${id}`);
  await expect(getField(page, 'Name')).toHaveValue('Original (copy)');
  await getField(page, 'Target').fill('9');
  await getButton(page, 'Drafts (1)').click();
  await getButton(page, /^Half done/).click();
  await expect(getField(page, 'Name')).toHaveValue('Half done');
});

test('saving over a newer edit asks first', async ({ page, user }) => {
  const { id } = await storeStrategy(getStackContext(), user.userId);
  await signIn(page, user, `/strategies/${id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Target').fill('6');
  await getStrategyReference(id).update({ targetPct: 9, revision: 2 });

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'There is a newer version')).toBeVisible();
  expect((await getStrategyReference(id).get()).get('targetPct')).toBe(9);
  expect(await saveStrategy(page, 'Replace it with mine')).toMatchObject({
    id,
    targetPct: 6,
    revision: 3,
  });
});

test('an edit of a strategy that was deleted can be saved as a new one', async ({ page, user }) => {
  const { id } = await storeStrategy(getStackContext(), user.userId);
  await signIn(page, user, `/builder?strategyId=${id}`);
  await getField(page, 'Target').fill('6');
  await getStrategyReference(id).delete();

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'This strategy was deleted')).toBeVisible();
  expect(await saveStrategy(page, 'Save mine as a new strategy')).toMatchObject({
    targetPct: 6,
    revision: 1,
  });
  expect((await getStrategyReference(id).get()).exists).toBe(false);
});
