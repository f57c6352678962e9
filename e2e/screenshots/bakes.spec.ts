import { expect, test, type Page } from '@playwright/test';

import { buildSampleId } from '../../dev/sample/builders';
import { findControl, findField, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

const SAMPLE = 'journal=sample&server=fake';
const SOURDOUGH_ID = buildSampleId(1, 1);
const LATEST_BAKE_ID = buildSampleId(2, 1);
const NEW_BAKE_URL = `/bakes/new?recipeId=${SOURDOUGH_ID}&${SAMPLE}`;
const PICTURE_PATH = 'dev/sample/pictures/flat-loaf.jpg';

async function pickPhotos(page: Page, photoCount: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos from your library');
  await (await fileChooser).setFiles(Array(photoCount).fill(PICTURE_PATH));
}

async function addChange(page: Page, name: RegExp) {
  await press(page, 'Add an ingredient or another change');
  await press(page, name);
}

test('empty Log and a bake with no recipe', async ({ page }) => {
  await openApp(page, '/log?server=fake');
  await captureScreen(page, 'bakes-log-empty');
  await press(page, 'Log a bake');
  await captureScreen(page, 'bakes-editor-blank');
  await press(page, 'Save bake');
  await captureScreen(page, 'bakes-editor-errors');
  await findField(page, 'Or name this bake').fill('Sunday scones with cheddar, chives and mustard');
  await press(page, /^4 of 5 stars/, 'radio');
  // The draft is written in the background, with no sign on the screen.
  await page.waitForTimeout(2000);
  await openApp(page, '/log?server=fake');
  await expect(findText(page, 'Log your first bake')).toBeVisible();
  await captureScreen(page, 'bakes-log-draft');
  await press(page, 'Continue');
  await captureScreen(page, 'bakes-editor-draft');
  await press(page, 'Save bake');
  await press(page, /^Sunday scones.*4 of 5 stars/);
  await captureScreen(page, 'bakes-detail-no-recipe');
});

test('Log and its filters', async ({ page }) => {
  await openApp(page, `/log?${SAMPLE}`);
  await captureScreen(page, 'bakes-log');
  await press(page, /^Filter by recipe/);
  await captureScreen(page, 'bakes-recipe-picker');
  await press(page, /^Seeded Rye/, 'radio');
  await press(page, /^Filter by rating/);
  await captureScreen(page, 'bakes-rating-filter');
  await press(page, '5 stars', 'radio');
  await captureScreen(page, 'bakes-log-no-result');
  await press(page, 'Clear filters');
  await expect(findText(page, 'Brown Butter Cookies')).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, 'bakes-log-large-text');
});

test('editor', async ({ page }) => {
  await openApp(page, NEW_BAKE_URL);
  await press(page, /^3 of 5 stars/, 'radio');
  await pickPhotos(page, 1);
  await findField(page, 'Notes').fill('Spread on the peel. Tight crumb near the base.');
  await findField(page, 'Water, grams').fill('380');
  await findField(page, 'Oven temperature').fill('230');
  await press(page, /^Stage times/);
  await findField(page, 'Proof, minutes').fill('30');
  await press(page, /^Stage times/);
  await captureScreen(page, 'bakes-editor', { height: 1100 });

  await press(page, 'Add an ingredient or another change');
  await captureScreen(page, 'bakes-editor-change-menu');
  await press(page, /^Add an ingredient\./);
  await findField(page, 'Ingredient name').fill('Rye flour');
  await addChange(page, /^Swap something/);
  await addChange(page, /^Describe another change/);
  await addChange(page, /^Leave out an ingredient/);
  await press(page, /^Whole wheat flour/);
  await press(page, /^Stage times/);
  await findField(page, 'Shape, minutes').fill('0');
  await pickPhotos(page, 5);
  await expect(findText(page, '6 of 6')).toBeVisible({ timeout: 60_000 });
  await press(page, 'Save bake');
  await captureScreen(page, 'bakes-editor-all-changes', { height: 2200 });
  await enlargeText(page);
  await captureScreen(page, 'bakes-editor-large-text', { height: 2600 });
});

test('calendar and a backdated bake', async ({ page }) => {
  await openApp(page, `${NEW_BAKE_URL}&factor=1.5&sourceBakeId=${LATEST_BAKE_ID}`);
  await captureScreen(page, 'bakes-editor-source-bake');
  await press(page, /^Baked on/);
  await captureScreen(page, 'bakes-calendar');
  await press(page, 'Previous');
  const today = new Date();
  const day = new Date(today.getFullYear(), today.getMonth() - 1, 2);
  await page
    .getByTestId(`react-native-paper-dates-day-${day.getFullYear()}-${day.getMonth()}-2`)
    .click();
  await press(page, /^4 of 5 stars/, 'radio');
  await press(page, 'Save bake');
  await expect(findText(page, /^Just logged/)).toBeVisible();
  await captureScreen(page, 'bakes-log-just-logged');
});

test('camera', async ({ page }) => {
  await openApp(page, NEW_BAKE_URL);
  await press(page, 'Add a photo from the camera');
  await expect(findControl(page, 'Take the photo')).toBeEnabled();
  await captureScreen(page, 'bakes-camera');
  await press(page, 'Take the photo');
  await captureScreen(page, 'bakes-camera-review');
});

test('camera that cannot start', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotReadableError'));
  });
  await openApp(page, NEW_BAKE_URL);
  await press(page, 'Add a photo from the camera');
  await expect(findText(page, 'The camera couldn’t start')).toBeVisible();
  await captureScreen(page, 'bakes-camera-unavailable');
});

test('denied camera and full disk', async ({ page }) => {
  await openApp(page, '/bakes/new?server=fake&camera=denied&disk=full');
  await press(page, 'Add a photo from the camera');
  await captureScreen(page, 'bakes-editor-camera-denied');
  await pickPhotos(page, 1);
  await captureScreen(page, 'bakes-editor-disk-full');
});

test('Bake detail and the photo viewer', async ({ page }) => {
  await openApp(page, `/log?${SAMPLE}`);
  await press(page, /^Country Sourdough\. 3 of 5.*Oven −15/);
  await captureScreen(page, 'bakes-detail', { height: 1900 });
  await press(page, 'Open photo 1 of 2');
  await captureScreen(page, 'bakes-viewer');
  await press(page, 'Close');
  await page.evaluate(() => caches.delete('photos'));
  await openApp(page, `/bakes/${LATEST_BAKE_ID}/photos?server=fake`);
  await captureScreen(page, 'bakes-viewer-missing');
});

test('deleting a bake', async ({ page }) => {
  await openApp(page, `/log?${SAMPLE}`);
  await press(page, /^Brown Butter Cookies\. 5 of 5/);
  await captureScreen(page, 'bakes-detail-best');
  await press(page, 'More actions');
  await press(page, 'Delete bake');
  await captureScreen(page, 'bakes-log-undo');
});
