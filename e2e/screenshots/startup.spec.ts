import { test } from '@playwright/test';

import { findText, openApp } from '../support/app';
import { captureScreen } from '../support/capture';

const TITLES = { unreadable: 'Your journal couldn’t be opened', newer: 'Update Crumbnote' };

for (const [state, title] of Object.entries(TITLES)) {
  test(`database: ${state}`, async ({ page }) => {
    await openApp(page, `/?database=${state}`);
    await findText(page, title).waitFor();
    await captureScreen(page, `startup-${state}`);
  });
}
