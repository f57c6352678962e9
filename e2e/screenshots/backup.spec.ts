import { test } from '@playwright/test';

import { buildSampleId } from '../../dev/sample/builders';
import { findText, openApp } from '../support/app';
import { captureScreen } from '../support/capture';

// Covers the three retries, which take 78 seconds.
const STATUS_TIMEOUT_MS = 100_000;

const STATES = [
  { name: 'complete', query: 'pro=on', message: /photos are backed up/, isShownOnBake: true },
  { name: 'offline', query: 'pro=on&network=offline', message: /waiting for a connection/ },
  { name: 'uploading', query: 'pro=on&backup=error', message: /^Backing up/ },
  { name: 'failed', query: 'pro=on&backup=error', message: /couldn’t be backed up/ },
  {
    name: 'full',
    query: 'pro=on&backup=full',
    message: /^Your backup is full/,
    isShownOnBake: true,
  },
  { name: 'free', query: '', message: /^Photos stay on this phone/ },
];

for (const { name, query, message } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, `/profile?journal=sample&server=fake&${query}`);
    await findText(page, message).waitFor({ timeout: STATUS_TIMEOUT_MS });
    await captureScreen(page, `backup-${name}`);
  });
}

for (const { name, query, message } of STATES.filter((state) => state.isShownOnBake)) {
  test(`${name}, on a bake`, async ({ page }) => {
    await openApp(page, `/bakes/${buildSampleId(2, 1)}?journal=sample&server=fake&${query}`);
    await findText(page, message).waitFor({ timeout: STATUS_TIMEOUT_MS });
    await captureScreen(page, `backup-bake-${name}`);
  });
}
