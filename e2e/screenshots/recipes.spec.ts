import { test, type Page } from '@playwright/test';

import { findField, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

const SAMPLE_URL = '/?journal=sample&server=fake';
const EMPTY_URL = '/?server=fake';
const LONG_NAME = 'Grandmother Wilhelmina’s Twice-Fermented Sonnenblumenvollkornbrot for Sundays';

async function openSourdough(page: Page) {
  await openApp(page, SAMPLE_URL);
  await press(page, /^Country Sourdough\./);
}

test('empty list, new recipe and draft', async ({ page }) => {
  await openApp(page, EMPTY_URL);
  await findText(page, 'No recipes yet').waitFor();
  await captureScreen(page, 'recipes-empty');

  await press(page, 'Add recipe');
  await findField(page, 'Name').waitFor();
  await captureScreen(page, 'recipes-editor-new');

  await findField(page, 'Name').fill('Focaccia');
  await findField(page, 'Oven').fill('900');
  await findField(page, 'Ingredient 1, name').fill('Flour');
  await findField(page, 'Ingredient 2, grams').fill('-5');
  await findField(page, 'Stage 1, name').fill('Proof');
  await press(page, 'Save recipe');
  await captureScreen(page, 'recipes-editor-errors', { height: 1300 });

  await openApp(page, EMPTY_URL);
  await findText(page, '“Focaccia” isn’t saved yet.').waitFor();
  await captureScreen(page, 'recipes-draft');
  await press(page, 'Discard draft');
  await captureScreen(page, 'recipes-draft-discard');
  await press(page, 'Cancel');
  await press(page, 'Continue');
  await captureScreen(page, 'recipes-editor-draft');
  await press(page, 'Close');
  await captureScreen(page, 'recipes-editor-discard');
});

test('list', async ({ page }) => {
  await openApp(page, SAMPLE_URL);
  await findText(page, 'Seeded Rye').waitFor();
  await captureScreen(page, 'recipes-list');
  await findField(page, 'Search recipes').fill('bagel');
  await captureScreen(page, 'recipes-no-result');
  await press(page, 'Show all recipes');
  await findText(page, 'Seeded Rye').waitFor();
  await enlargeText(page);
  await captureScreen(page, 'recipes-list-large-text');
});

test('detail', async ({ page }) => {
  await openSourdough(page);
  await press(page, 'Baker’s %', 'switch');
  await captureScreen(page, 'recipes-detail', { height: 1250 });

  await press(page, 'Scale');
  await findField(page, 'Total flour').fill('750');
  await captureScreen(page, 'recipes-scale');
  await findField(page, 'Multiplier').fill('500');
  await press(page, 'Apply');
  await captureScreen(page, 'recipes-scale-error');
  await press(page, '×1.5', 'radio');
  await captureScreen(page, 'recipes-detail-scaled');

  await press(page, 'More actions');
  await captureScreen(page, 'recipes-menu');
  await press(page, 'Delete recipe');
  await captureScreen(page, 'recipes-delete');
  await press(page, 'Cancel');
  await enlargeText(page);
  await captureScreen(page, 'recipes-detail-large-text');
});

test('editor of a saved recipe', async ({ page }) => {
  await openSourdough(page);
  await press(page, 'More actions');
  await press(page, 'Edit recipe');
  await findField(page, 'Name').waitFor();
  await captureScreen(page, 'recipes-editor', { height: 1400 });

  await press(page, 'Options for Water: Water');
  await captureScreen(page, 'recipes-editor-ingredient');
  await press(page, 'Done');
  await press(page, 'Options for stage Shape: Shape');
  await captureScreen(page, 'recipes-editor-stage');
  await press(page, 'Done');
  await findField(page, 'Name').scrollIntoViewIfNeeded();
  await enlargeText(page);
  await captureScreen(page, 'recipes-editor-large-text', { height: 1400 });
});

test('long text, no flour and no stages', async ({ page }) => {
  await openApp(page, '/recipes/new?server=fake');
  await findField(page, 'Name').fill(LONG_NAME);
  await findField(page, 'Makes').fill('2 large loaves, or 24 rolls for a party');
  await findField(page, 'Oven').fill('230');
  await findField(page, 'Ingredient 1, name').fill('Toasted sunflower seeds, soaked overnight');
  await findField(page, 'Ingredient 1, grams').fill('12500');
  await press(page, 'Save recipe');
  await press(page, 'Baker’s %', 'switch');
  await captureScreen(page, 'recipes-detail-no-flour');
  await press(page, 'Back');
  await captureScreen(page, 'recipes-list-long-name');
});

test('missing recipe', async ({ page }) => {
  await openApp(page, '/recipes/missing?server=fake');
  await captureScreen(page, 'recipes-not-found');
});
