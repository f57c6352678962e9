import { expect, test, type Page } from '@playwright/test';

import { findField, findText, openApp, press } from '../support/app';

const MAX_TAP_COUNT = 25;
const DRAG_HOLD_MS = 400;
const DRAG_STEP_COUNT = 20;

const INGREDIENTS = [
  ['Bread flour', '400'],
  ['Rye flour', '100'],
  ['Water', '360'],
  ['Starter', '100'],
  ['Salt', '10'],
  ['Honey', '15'],
  ['Olive oil', '20'],
  ['Walnuts', '80'],
];
const STAGES = [
  ['Autolyse', '', '45', 'Flour and water only.'],
  ['Mix', '', '10', 'Add the rest.'],
  ['Bulk', '4', '30', 'Three folds.'],
  ['Shape', '', '20', 'Tight round.'],
  ['Proof', '12', '', 'In the fridge.'],
  ['Bake', '', '45', 'Lid on for half.'],
];

async function typeThenPressNext(page: Page, text: string) {
  await page.keyboard.type(text);
  const focusedField = await page.locator(':focus').elementHandle();
  await page.keyboard.press('Enter');
  await page.waitForFunction((field) => document.activeElement !== field, focusedField);
}

async function openEditorWithStages(page: Page, stageNames: string[]) {
  await openApp(page, '/recipes/new?server=fake');
  await findField(page, 'Name').fill('Rolls');
  await findField(page, 'Ingredient 1, name').fill('Flour');
  await findField(page, 'Ingredient 1, grams').fill('500');
  for (const [index, name] of stageNames.entries()) {
    await findField(page, `Stage ${index + 1}, name`).fill(name);
    await findField(page, `Stage ${index + 1}, minutes`).fill(String(10 * (index + 1)));
  }
}

/** Holds the stage's handle, moves it by `offsetY` and leaves the pointer down. */
async function startStageDrag(page: Page, index: number, offsetY: number) {
  const handle = page.getByTestId('stage-handle').nth(index);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: DRAG_STEP_COUNT });
  await page.waitForTimeout(DRAG_HOLD_MS);
}

test('a recipe with 8 ingredients and 6 stages takes at most 25 taps', async ({ page }) => {
  await openApp(page, '/?server=fake');
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await press(page, 'Add recipe');
  await expect(findField(page, 'Name')).toBeFocused();
  for (const text of ['Walnut Loaf', '1 loaf', '240', ...INGREDIENTS.flat()]) {
    await typeThenPressNext(page, text);
  }
  for (const [index, [name, hours, minutes, instruction]] of STAGES.entries()) {
    await findField(page, `Stage ${index + 1}, name`).click();
    for (const text of [name, hours, minutes]) await typeThenPressNext(page, text);
    await page.keyboard.type(instruction);
  }
  await press(page, 'Save recipe');

  await expect(findText(page, '18 h 30 in all')).toBeVisible();
  await expect(findText(page, 'Hydration 72.0%')).toBeVisible();
  await expect(findText(page, 'Total 1085 g')).toBeVisible();
  const tapCount = await page.evaluate(() => window.tapCount);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('dragging a stage saves the new order', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  await openEditorWithStages(page, ['Bake', 'Mix', 'Proof']);

  await startStageDrag(page, 0, 420);
  await page.mouse.up();

  await expect(findField(page, 'Stage 3, name')).toHaveValue('Bake');
  await expect(findField(page, 'Stage 3, minutes')).toHaveValue('10');
  await press(page, 'Save recipe');
  await findText(page, '60 min in all').waitFor();
  await expect(page.getByText(/^(Mix|Proof|Bake)$/)).toHaveText(['Mix', 'Proof', 'Bake']);
});

test('dragging a stage to the edge scrolls, and stops before the blank stage', async ({ page }) => {
  await openEditorWithStages(page, ['Bake', 'Mix', 'Bulk', 'Shape', 'Proof']);
  await findField(page, 'Stage 1, name').evaluate((field) =>
    field.scrollIntoView({ block: 'center' }),
  );

  await startStageDrag(page, 0, 340);
  await expect(findField(page, 'Stage 6, name')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(findField(page, 'Stage 5, name')).toHaveValue('Bake');
  await expect(findField(page, 'Stage 6, name')).toHaveValue('');
});

test('saving brings the topmost error into view', async ({ page }) => {
  await openEditorWithStages(page, ['Mix', 'Bulk', 'Shape', 'Proof', 'Bake']);
  await findField(page, 'Ingredient 2, name').fill('Water');
  await findField(page, 'Stage 1, minutes').fill('0');
  await findField(page, 'Notes').click();

  await press(page, 'Save recipe');

  await expect(findField(page, 'Ingredient 2, grams')).toBeFocused();
  await expect(findText(page, 'Enter the weight in grams, like 350.')).toBeInViewport();
});
