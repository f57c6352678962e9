import { test } from '@playwright/test';

import { findField, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

test('hub and statistics with no bakes', async ({ page }) => {
  await openApp(page, '/tools?server=fake');
  await captureScreen(page, 'tools-hub-empty');
  await press(page, /^Statistics/);
  await findText(page, 'No bakes yet').waitFor();
  await captureScreen(page, 'statistics-empty');
});

test('hub and statistics for a free baker', async ({ page }) => {
  await openApp(page, '/tools?server=fake&journal=sample');
  await findText(page, /^16 bakes/).waitFor();
  await captureScreen(page, 'tools-hub');
  await press(page, /^Statistics/);
  await captureScreen(page, 'statistics-locked');
});

test('converter', async ({ page }) => {
  await openApp(page, '/converter?server=fake');
  await captureScreen(page, 'converter-empty');
  await findField(page, 'Amount').fill('1 kg');
  await captureScreen(page, 'converter-error');
  await findField(page, 'Amount').fill('1');
  await press(page, /^Ingredient:/);
  await captureScreen(page, 'converter-ingredients');
  await findField(page, 'Search ingredients').fill('saffron');
  await captureScreen(page, 'converter-no-ingredient');
  await findField(page, 'Search ingredients').fill('butter');
  await press(page, /^Butter\./, 'radio');
  await captureScreen(page, 'converter-weight');
  await press(page, 'Swap units');
  await findField(page, 'Amount').fill('190');
  await captureScreen(page, 'converter-volume');
  await press(page, /^To:/);
  await captureScreen(page, 'converter-units');
  await press(page, 'Close');
  await enlargeText(page);
  await captureScreen(page, 'converter-large-text');
});

test('temperature converter', async ({ page }) => {
  await openApp(page, '/converter?server=fake');
  await press(page, 'Temperature', 'radio');
  await captureScreen(page, 'converter-temperature-empty');
  await findField(page, 'Degrees').fill('350');
  await captureScreen(page, 'converter-temperature');
});

test('substitutions', async ({ page }) => {
  await openApp(page, '/substitutions?server=fake');
  await captureScreen(page, 'substitutions-list');
  await findField(page, 'What are you out of?').fill('saffron');
  await captureScreen(page, 'substitutions-no-result');
});

test('troubleshooting', async ({ page }) => {
  await openApp(page, '/troubleshooting?server=fake');
  await captureScreen(page, 'troubleshooting-list', { height: 1000 });
  await findField(page, 'Search by symptom').fill('flat');
  await captureScreen(page, 'troubleshooting-search');
  await press(page, /^Flat cookies/);
  await captureScreen(page, 'troubleshooting-entry');
});

test('altitude', async ({ page }) => {
  await openApp(page, '/altitude?server=fake&pro=on');
  await captureScreen(page, 'altitude-empty');
  await findField(page, 'Your elevation').fill('914 m');
  await captureScreen(page, 'altitude-low');
  await findField(page, 'Your elevation').fill('50000');
  await captureScreen(page, 'altitude-error');
  await press(page, 'Feet', 'radio');
  await findField(page, 'Your elevation').fill('5,000');
  await captureScreen(page, 'altitude-result');
  await enlargeText(page);
  await captureScreen(page, 'altitude-large-text');
});

test('statistics for a Pro baker', async ({ page }) => {
  await openApp(page, '/statistics?server=fake&pro=on&journal=sample');
  await findText(page, 'Top recipes').waitFor();
  await captureScreen(page, 'statistics-pro', { height: 1450 });
  await press(page, /^Recipe:/);
  await captureScreen(page, 'statistics-recipes');
  await press(page, 'Close');
  await enlargeText(page);
  await captureScreen(page, 'statistics-large-text', { height: 1450 });
});

for (const bakeCount of [1, 1000]) {
  test(`statistics with a bake count of ${bakeCount}`, async ({ page }) => {
    await openApp(
      page,
      `/statistics?server=fake&pro=on&journal=large&recipes=8&bakes=${bakeCount}`,
    );
    await findText(page, 'Top recipes').waitFor();
    await captureScreen(page, `statistics-${bakeCount}-bakes`, { height: 1450 });
  });
}
