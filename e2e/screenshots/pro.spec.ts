import { test, type Page } from '@playwright/test';

import { findControl, findField, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';
import { buyPro, requestRestoreCode } from '../support/pro';

const EMAIL = 'baker@example.com';

async function enterCode(page: Page, code: string) {
  await findField(page, '6-digit code').fill(code);
  await press(page, 'Restore Pro');
}

test('Upgrade and the payment sheet', async ({ page }) => {
  await openApp(page, '/upgrade?reason=recipes&server=fake');
  await captureScreen(page, 'pro-upgrade');
  await press(page, /^Get Pro for/);
  await captureScreen(page, 'pro-payment');
  await press(page, /^Confirm and pay/);
  await captureScreen(page, 'pro-payment-invalid-address');
  await enlargeText(page);
  await captureScreen(page, 'pro-payment-large-text');
});

test('Upgrade with large text', async ({ page }) => {
  await openApp(page, '/upgrade?reason=troubleshooting&server=fake');
  await findControl(page, /^Get Pro for/).waitFor();
  await enlargeText(page);
  await captureScreen(page, 'pro-upgrade-large-text');
});

for (const failure of ['cancelled', 'refused']) {
  test(`a ${failure} payment`, async ({ page }) => {
    await openApp(page, `/upgrade?server=fake&billing=${failure}`);
    await buyPro(page, EMAIL);
    await captureScreen(page, `pro-payment-${failure}`);
  });
}

test('an unavailable store', async ({ page }) => {
  await openApp(page, '/upgrade?reason=advisor&server=fake&billing=unavailable');
  await captureScreen(page, 'pro-upgrade-unavailable');
});

test('Upgrade for a Pro baker', async ({ page }) => {
  await openApp(page, '/upgrade?server=fake&pro=on');
  await captureScreen(page, 'pro-upgrade-owned');
});

test('restore by e-mail', async ({ page }) => {
  await openApp(page, '/restore?server=fake');
  await captureScreen(page, 'pro-restore-address');
  await press(page, 'Restore from the store');
  await captureScreen(page, 'pro-restore-store-empty');
  await requestRestoreCode(page, 'a.baker.with.a.very.long.address@sourdough-society.example.com');
  await captureScreen(page, 'pro-restore-code');
  await enterCode(page, '654 321');
  await captureScreen(page, 'pro-restore-wrong-code');
  for (let attempt = 0; attempt < 5; attempt += 1) await press(page, 'Restore Pro');
  await captureScreen(page, 'pro-restore-too-many-tries');
  await press(page, 'Send a new code');
  await captureScreen(page, 'pro-restore-resent');
});

test('an expired code', async ({ page }) => {
  await openApp(page, '/restore?server=fake&account=expired');
  await requestRestoreCode(page, EMAIL);
  await enterCode(page, '123456');
  await captureScreen(page, 'pro-restore-expired');
});

test('too many code requests', async ({ page }) => {
  await openApp(page, '/restore?server=fake&account=rate-limited');
  await requestRestoreCode(page, EMAIL);
  await captureScreen(page, 'pro-restore-rate-limited');
});

test('restore while offline', async ({ page }) => {
  await openApp(page, '/restore?server=fake&network=offline');
  await captureScreen(page, 'pro-restore-offline');
});

test('Profile from free to a deleted account', async ({ page }) => {
  await openApp(page, '/profile?server=fake');
  await captureScreen(page, 'pro-status-free');
  await press(page, 'Upgrade');
  await buyPro(page, EMAIL);
  await captureScreen(page, 'pro-status-active');
  await press(page, /^Delete server account/);
  await captureScreen(page, 'pro-delete-account');
  await press(page, 'Delete account');
  await findText(page, 'Restores with your store account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pro-status-no-account');
});

test('deleting an account that holds the only copy of a photo', async ({ page }) => {
  await openApp(page, '/profile?server=fake&pro=on');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /^Import journal/);
  await (await fileChooser).setFiles('test/fixtures/export-v1.json');
  await press(page, 'Import');
  await press(page, /^Delete server account/);
  await findText(page, /only in your backup/).waitFor();
  await captureScreen(page, 'pro-delete-account-photo-loss');
});

test('Profile with an unregistered purchase', async ({ page }) => {
  await openApp(page, '/upgrade?next=/profile&server=fake&account=unreachable');
  await buyPro(page, EMAIL);
  await captureScreen(page, 'pro-status-pending');
});

test('Profile after Pro has ended', async ({ page }) => {
  await openApp(page, '/profile?server=fake&pro=off');
  await captureScreen(page, 'pro-status-lapsed');
});
