import { expect, test, type Page } from '@playwright/test';

import { buildSampleId } from '../../dev/sample/builders';
import { findControl, findField, findText, openApp, press } from '../support/app';

// An APP1 segment whose one EXIF tag is Orientation = 6: rotate 90° clockwise to display.
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** Returns a portrait as a phone stores it: 400 × 200 pixels, red on the left, tagged to rotate. */
async function createRotatedJpeg(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(400, 200);
    const context = canvas.getContext('2d');
    context.fillStyle = 'red';
    context.fillRect(0, 0, 200, 200);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return [...new Uint8Array(await blob.arrayBuffer())];
  });
  const jpeg = Buffer.from(bytes);
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION_SEGMENT, jpeg.subarray(2)]);
}

function inspectStoredPhoto(page: Page) {
  return page.evaluate(async () => {
    const cache = await caches.open('photos');
    const request = (await cache.keys()).find(({ url }) => url.includes('/full/'));
    const blob = await (await cache.match(request)).blob();
    const bitmap = await createImageBitmap(blob);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const [topRightRed] = context.getImageData(bitmap.width - 5, 5, 1, 1).data;
    return {
      type: blob.type,
      width: bitmap.width,
      height: bitmap.height,
      isTopRed: topRightRed > 200,
      hasExif: (await blob.text()).includes('Exif'),
    };
  });
}

async function saveBake(page: Page) {
  await findField(page, 'Or name this bake').fill('Scones');
  await press(page, /^4 of 5 stars/, 'radio');
  await press(page, 'Save bake');
  await expect(findControl(page, /^Scones\. 4 of 5/)).toBeVisible();
}

test('a portrait JPEG with EXIF rotation is stored upright, with no metadata', async ({ page }) => {
  await openApp(page, '/bakes/new?server=fake');
  const buffer = await createRotatedJpeg(page);
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos from your library');
  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await expect(findText(page, '1 of 6')).toBeVisible();

  expect(await inspectStoredPhoto(page)).toEqual({
    type: 'image/jpeg',
    width: 200,
    height: 400,
    isTopRed: true,
    hasExif: false,
  });
});

test('a camera photo is saved with the bake and shown after a reload', async ({ page }) => {
  await openApp(page, '/bakes/new?server=fake');
  await press(page, 'Add a photo from the camera');
  // A browser reports the camera as ready before the video has its first frame.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await press(page, 'Take the photo');
  await press(page, 'Use photo');
  await expect(findText(page, '1 of 6')).toBeVisible();
  await saveBake(page);

  await openApp(page, '/log?server=fake');
  await press(page, /^Scones\. 4 of 5/);
  await press(page, 'Open photo 1 of 1');
  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('complete', true);
  expect((await inspectStoredPhoto(page)).width).toBeGreaterThan(0);
});

test('a swipe moves the viewer to the next photo', async ({ page }) => {
  await openApp(page, `/bakes/${buildSampleId(2, 1)}/photos?journal=sample&server=fake`);
  await expect(page.getByAltText('Photo 1 of 2')).toBeVisible();

  // The carousel ignores gestures until it has measured itself, which shows no sign.
  await expect(async () => {
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(40, 400, { steps: 20 });
    await page.mouse.up();
    await expect(findText(page, '2 of 2')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
});
