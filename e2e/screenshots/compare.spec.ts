import { test } from '@playwright/test';

import { buildSampleId } from '../../dev/sample/builders';
import { findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

const SOURDOUGH_ID = buildSampleId(1, 1);

test('best against latest, and baking the best again', async ({ page }) => {
  await openApp(page, `/compare?recipeId=${SOURDOUGH_ID}&journal=sample`);
  await captureScreen(page, 'compare');
  await captureScreen(page, 'compare-whole', { height: 1440 });
  await press(page, /^Latest: /);
  await captureScreen(page, 'compare-picker');
  await press(page, 'Close');
  await press(page, 'Swap sides');
  await press(page, /^Ingredients: /);
  await captureScreen(page, 'compare-swapped-expanded', { height: 1100 });
});

test('baking a past bake again', async ({ page }) => {
  await openApp(page, `/compare?recipeId=${buildSampleId(1, 2)}&journal=sample`);
  await captureScreen(page, 'compare-new-best');
  await press(page, 'Bake the best again');
  await captureScreen(page, 'compare-bake-again');
  await press(page, 'Make this the recipe');
  await captureScreen(page, 'compare-make-recipe');
});

test('history', async ({ page }) => {
  await openApp(page, `/recipes/${SOURDOUGH_ID}/history?journal=sample`);
  await captureScreen(page, 'history');
  await openApp(page, `/recipes/${buildSampleId(6, 3)}/history?journal=edge-cases`);
  await captureScreen(page, 'history-empty');
});

const STATE_QUERIES = {
  'no-flour': `recipeId=${buildSampleId(6, 2)}`,
  'no-bakes': `recipeId=${buildSampleId(6, 3)}`,
  'one-bake': `recipeId=${buildSampleId(6, 4)}`,
  'nothing-changed': `recipeId=${buildSampleId(6, 5)}`,
  batch: `recipeId=${buildSampleId(6, 6)}`,
  'no-recipe': `bakeId=${buildSampleId(7, 1)}`,
  'deleted-recipe': `bakeId=${buildSampleId(7, 2)}`,
  'deleted-bake': `recipeId=${buildSampleId(6, 6)}&bakeId=deleted`,
  'not-found': 'recipeId=deleted',
};

for (const [state, query] of Object.entries(STATE_QUERIES)) {
  test(`state: ${state}`, async ({ page }) => {
    await openApp(page, `/compare?${query}&journal=edge-cases`);
    await captureScreen(page, `compare-${state}`);
  });
}

test('40 ingredients with long names', async ({ page }) => {
  await openApp(page, `/compare?recipeId=${buildSampleId(6, 1)}&journal=edge-cases`);
  await findText(page, 'Modifications').waitFor();
  await captureScreen(page, 'compare-long', { height: 2300 });
  await enlargeText(page);
  await captureScreen(page, 'compare-long-large-text', { height: 2300 });
});
