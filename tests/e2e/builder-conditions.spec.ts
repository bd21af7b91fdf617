import type { Locator, Page } from '@playwright/test';
import { omit } from 'es-toolkit';

import { getButton, getField, signIn } from './support/actions';
import { closeSheetWith, saveStrategy, selectRadio } from './support/builder';
import { typeCondition } from './support/conditions';
import { expect, expectAccessible, test } from './support/fixtures';

function getGroup(scope: Page | Locator, name: string) {
  return scope.getByRole('group', { name, exact: true });
}

async function selectChip(scope: Page | Locator, name: string) {
  await scope.getByRole('checkbox', { name, exact: true }).click();
}

async function pickIndicator(page: Page, name: string) {
  const searchField = getField(page, 'Search indicators');
  await searchField.fill(name);
  await getButton(page, name).click();
  await expect(searchField).toBeHidden();
}

async function fillAdvancedSettings(page: Page) {
  await selectRadio(page, 'Advanced');
  await getField(page, 'Name').fill('Volume surge');
  await selectRadio(page, '15m');
  await getField(page, 'Trailing stop-loss').fill('1');
  await getButton(page, 'Start with 5 large stocks').click();
  await selectRadio(page, 'Fixed quantity');
  await getField(page, 'Quantity for each trade').fill('10');
  await getField(page, 'End (IST)').fill('14:30');
}

async function tapVolumeCondition(page: Page) {
  const rightSide = getGroup(page, 'Compared with');
  await pickIndicator(page, 'Volume');
  await getButton(rightSide, /^Compared with:/).click();
  await pickIndicator(page, 'Simple Moving Average');
  await getButton(rightSide, /^Calculated on:/).click();
  await pickIndicator(page, 'Volume');
  await getButton(rightSide, 'Times').click();
  await getField(rightSide, 'Value').fill('2');
  await expectAccessible(page);
  await closeSheetWith(page, 'Done');
}

async function tapIndexCondition(page: Page) {
  await pickIndicator(page, 'Relative Strength Index');
  await getButton(getGroup(page, 'When'), 'More options').click();
  await selectChip(page, '1D');
  await getField(page, 'Bars ago').fill('1');
  await getButton(page, /^Instrument:/).click();
  await getField(page, 'Search symbol or name').fill('nifty 50');
  await closeSheetWith(page, /^NIFTY 50,/);
  await getField(page, 'Value').fill('60');
  await closeSheetWith(page, 'Done');
}

async function tapMacdCondition(page: Page) {
  await pickIndicator(page, 'Moving Average Convergence Divergence');
  await getField(page, 'Fast period').fill('8');
  await selectChip(page, 'Histogram');
  await selectChip(page, 'crosses below');
  await closeSheetWith(page, 'Done');
}

test('typing and tapping store the same advanced strategy', async ({ page, user }) => {
  test.slow();
  const entry = getGroup(page, 'Entry conditions');
  const exit = getGroup(page, 'Exit conditions');
  await signIn(page, user, '/builder');
  await fillAdvancedSettings(page);
  await getButton(entry, 'Add condition').click();
  await tapVolumeCondition(page);
  await getButton(entry, 'Add group').click();
  await tapIndexCondition(page);
  await getButton(entry, 'Add to group').click();
  await pickIndicator(page, 'Hammer');
  await closeSheetWith(page, 'Done');
  await getButton(exit, 'Add condition').click();
  await tapMacdCondition(page);
  const tapped = await saveStrategy(page);

  await page.goto('/builder');
  await fillAdvancedSettings(page);
  await typeCondition(
    page,
    'volume > sma(volume, 20) * 2 and (rsi[1] on 1d of nifty > 60 or hammer)',
    entry,
  );
  await typeCondition(page, 'macd(8, 26, 9) histogram crosses below 0', exit);
  const typed = await saveStrategy(page);

  expect(typed.id).not.toBe(tapped.id);
  expect(omit(typed, ['id', 'updatedAt'])).toEqual(omit(tapped, ['id', 'updatedAt']));
  expect(typed).toMatchObject({
    timeframe: '15m',
    windowEnd: '14:30',
    sizing: { type: 'fixedQty', value: 10 },
    entry: { op: 'and', items: [{ comparator: 'gt' }, { op: 'or' }] },
    exit: { items: [{ comparator: 'crossBelow' }] },
  });
});

test('dragging a row changes the order of the rules', async ({ page, user }) => {
  await signIn(page, user, '/builder');
  await typeCondition(page, 'open > 1 and high > 2');
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const { x, y, width, height } = (await handles.last().boundingBox())!;
  // The drag starts on a timer after the press, and nothing on the page signals that it has.
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + width / 2, y + height, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByText('buy when the high is above 2 and the open is above 1'),
  ).toBeVisible();
});
