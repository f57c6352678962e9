import { test } from '@playwright/test';

import { findText, openApp } from '../support/app';
import { captureScreen } from '../support/capture';

// Covers the three retries, which take 78 seconds.
const STATUS_TIMEOUT_MS = 100_000;

const STATES = [
  { name: 'complete', query: 'pro=on', message: /photos are backed up/ },
  { name: 'offline', query: 'pro=on&network=offline', message: /waiting for a connection/ },
  { name: 'uploading', query: 'pro=on&backup=error', message: /^Backing up/ },
  { name: 'failed', query: 'pro=on&backup=error', message: /couldn’t be backed up/ },
  { name: 'full', query: 'pro=on&backup=full', message: /^Your backup is full/ },
  { name: 'free', query: '', message: /^Photos stay on this phone/ },
];

for (const { name, query, message } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, `/profile?journal=sample&server=fake&${query}`);
    await findText(page, message).waitFor({ timeout: STATUS_TIMEOUT_MS });
    await captureScreen(page, `backup-${name}`);
  });
}

for (const backup of ['success', 'full']) {
  test(`on a bake: ${backup}`, async ({ page }) => {
    await openApp(page, `/log?journal=sample&server=fake&pro=on&backup=${backup}`);
    await page
      .getByRole('button', { name: /^Country Sourdough/ })
      .first()
      .click();
    await captureScreen(page, `backup-bake-${backup}`);
  });
}
