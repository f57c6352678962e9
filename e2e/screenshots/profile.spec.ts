import { readFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { findControl, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

const EXPORT_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');
const FULL_HEIGHT = 1250;

async function pickFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /^Import journal/);
  await (
    await fileChooser
  ).setFiles({
    name: 'crumbnote-2027-01-10.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

test('free profile', async ({ page }) => {
  await openApp(page, '/profile?journal=sample&server=fake');
  await captureScreen(page, 'profile-free');
  await captureScreen(page, 'profile-free-full', { height: FULL_HEIGHT });
  await enlargeText(page);
  await captureScreen(page, 'profile-large-text', { height: FULL_HEIGHT });
});

test('export of an empty journal', async ({ page }) => {
  await openApp(page, '/profile?server=fake');
  await press(page, /^Export journal/);
  await findText(page, /nothing to export yet/).waitFor();
  await captureScreen(page, 'profile-export-empty');
});

test('import', async ({ page }) => {
  await openApp(page, '/profile?server=fake');
  await pickFile(page, EXPORT_TEXT);
  await findControl(page, 'Import').waitFor();
  await captureScreen(page, 'profile-import-preview');
  await press(page, 'Import');
  await findText(page, 'Journal imported.').waitFor();
  await captureScreen(page, 'profile-import-done');

  await pickFile(page, EXPORT_TEXT);
  await findControl(page, 'Done').waitFor();
  await captureScreen(page, 'profile-import-up-to-date');
  await press(page, 'Done');

  await pickFile(page, EXPORT_TEXT.replace('2027-01-09T16:00', '2027-01-10T08:00'));
  await findControl(page, 'Import').waitFor();
  await enlargeText(page);
  await captureScreen(page, 'profile-import-update-large-text');
});

test('rejected import', async ({ page }) => {
  await openApp(page, '/profile?server=fake');
  await pickFile(page, EXPORT_TEXT.slice(0, 900));
  await findControl(page, 'Choose another file').waitFor();
  await captureScreen(page, 'profile-import-cut-off');
  await press(page, 'Close');

  await pickFile(page, EXPORT_TEXT.replace('"bakedAt": "2027-01-09"', '"bakedAt": "2027-02-30"'));
  await findControl(page, 'Choose another file').waitFor();
  await captureScreen(page, 'profile-import-invalid-record');
});

test('Pro profile and Delete all data', async ({ page }) => {
  await openApp(page, '/profile?journal=sample&server=fake&pro=on');
  await captureScreen(page, 'profile-pro-full', { height: FULL_HEIGHT });
  await press(page, /^Delete all data/);
  await captureScreen(page, 'profile-delete-all');
  await press(page, 'Delete everything');
  await findControl(page, 'Keep the backups').waitFor();
  await captureScreen(page, 'profile-delete-backups');
  await press(page, 'Keep the backups');
  await findText(page, 'All data deleted.').waitFor();
  await captureScreen(page, 'profile-deleted');
});
