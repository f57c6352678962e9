import { expect, test, type Page } from '@playwright/test';

import { findControl, findField, openApp, press } from '../support/app';

const ZONE_PAIRS = [
  ['Asia/Tokyo', 'America/Denver'],
  ['America/Denver', 'Asia/Tokyo'],
];

async function pickFirstOfMarch(page: Page) {
  await press(page, /^Baked on/);
  await page.getByTestId('react-native-paper-dates-day-2027-2-1').click();
}

for (const [loggingZone, readingZone] of ZONE_PAIRS) {
  test(`1 March picked in ${loggingZone} is 1 March in ${readingZone}`, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: loggingZone });
    await page.clock.setSystemTime('2027-03-15T12:00:00Z');
    await openApp(page, '/bakes/new?server=fake');
    await findField(page, 'Or name this bake').fill('Scones');
    await pickFirstOfMarch(page);
    await press(page, /^4 of 5 stars/, 'radio');
    await press(page, 'Save bake');
    await expect(findControl(page, /^Scones\./)).toBeVisible();

    await session.send('Emulation.setTimezoneOverride', { timezoneId: readingZone });
    await openApp(page, '/log?server=fake');

    expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
      readingZone,
    );
    await expect(findControl(page, /^Scones\..*Monday 1 March 2027/)).toBeVisible();
    await expect(findControl(page, 'March', 'heading')).toBeVisible();
  });
}
