import { test, type Page } from '@playwright/test';

import { buildSampleId } from '../../dev/sample/builders';
import { findControl, findField, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

const SOURDOUGH_URL = `/recipes/${buildSampleId(1, 1)}?journal=sample&server=fake`;
const LONG_NAME = 'Overnight levain for the Sunday market loaves, with the rye starter';
const DOUBLE_TAP_TIMEOUT_MS = 450;

async function startCustomTimer(page: Page, name: string, hours: string, minutes: string) {
  await press(page, 'Custom timer');
  await findField(page, 'Name').fill(name);
  await findField(page, 'Length, hours').fill(hours);
  await findField(page, 'Length, minutes').fill(minutes);
  await press(page, 'Start timer');
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}

async function captureStages(page: Page, name: string) {
  await findControl(page, 'Start recipe over').waitFor();
  await captureScreen(page, name, { height: 1400 });
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date(2027, 0, 10, 11, 12) }));

test('a recipe from its first timer to the last', async ({ page }) => {
  await openApp(page, SOURDOUGH_URL);
  await press(page, /^Start stage timer: Bulk ferment/);
  await findControl(page, /^Pause stage timer/).waitFor();
  await page.clock.fastForward('02:18:52');
  await captureStages(page, 'timers-stages-running');

  await press(page, 'Back');
  await findControl(page, /Open Timers$/).waitFor();
  await captureScreen(page, 'timers-strip');

  await press(page, 'Timers', 'tab');
  await startCustomTimer(page, 'Cookies', '', '7');
  await press(page, 'Pause Cookies');
  await findControl(page, 'Resume Cookies').waitFor();
  await captureScreen(page, 'timers-running');

  await press(page, /Open recipe$/);
  await page.clock.fastForward('03:00:00');
  await findControl(page, 'Not now').waitFor();
  await captureScreen(page, 'timers-alert');
  await press(page, 'Not now');
  await captureStages(page, 'timers-stages-finished');

  await press(page, /^Start stage timer: Bake/);
  await press(page, 'Back');
  await page.clock.fastForward('45:00');
  await findControl(page, 'Log a bake').waitFor();
  await captureScreen(page, 'timers-done');

  await press(page, 'Recipes', 'tab');
  await captureScreen(page, 'timers-strip-done');
});

test('first use and the custom timer', async ({ page }) => {
  await openApp(page, '/timers?server=fake');
  await captureScreen(page, 'timers-empty');

  await press(page, 'Custom timer');
  await findField(page, 'Length, hours').fill('80');
  await press(page, 'Start timer');
  await captureScreen(page, 'timers-custom-error');
});

test('denied permission and long names', async ({ page }) => {
  await openApp(page, '/timers?server=fake&notifications=denied');
  await startCustomTimer(page, LONG_NAME, '72', '');
  await startCustomTimer(page, LONG_NAME, '48', '');
  await captureScreen(page, 'timers-denied');

  await enlargeText(page);
  await captureScreen(page, 'timers-large-text', { height: 1100 });
});

test('stages in large text', async ({ page }) => {
  await openApp(page, SOURDOUGH_URL);
  await press(page, /^Start stage timer: Bulk ferment/);
  await findControl(page, 'Start recipe over').waitFor();
  await enlargeText(page);
  await captureScreen(page, 'timers-stages-large-text', { height: 1900 });
});

test('the timer limit', async ({ page }) => {
  await openApp(page, '/timers?server=fake');
  for (const minutes of [5, 10, 15, 20, 30, 5, 10, 15, 20, 30, 5]) {
    await press(page, `Start a ${minutes}-minute timer`);
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }
  await findText(page, /^You can have 10 timers/).waitFor();
  await captureScreen(page, 'timers-limit');
});
