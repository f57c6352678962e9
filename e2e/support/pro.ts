import type { Page } from '@playwright/test';

import { findField, press } from './app';

/** Starts on the Upgrade screen. */
export async function buyPro(page: Page, email: string) {
  await press(page, /^Get Pro for/);
  await findField(page, 'E-mail address').fill(email);
  await press(page, /^Confirm and pay/);
}

/** Starts on the Restore screen. */
export async function requestRestoreCode(page: Page, email: string) {
  await findField(page, 'E-mail address').fill(email);
  await press(page, 'Send me a code');
}
