import { buildPhoto } from '@dev/sample/builders';
import {
  BAKE_URL,
  buildUploadedPhoto,
  createBackupDevice,
  setEntitlement,
  setOnline,
} from '@test/backup';
import { advanceTime, launchApp, press, restartApp } from '@test/renderApp';
import type { TestDeviceOptions } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

const ONE_HOUR_MS = 3_600_000;
const MISSING_MESSAGE = '1 photo isn’t on this phone or in your backup.';

async function createDeviceWithoutFile(photo = buildUploadedPhoto(), options?: TestDeviceOptions) {
  const device = await createBackupDevice([photo], options);
  device.phoneFiles.clear();
  return device;
}

test('a missing file is downloaded once when it is shown', async () => {
  const device = await createDeviceWithoutFile();
  await launchApp(device, BAKE_URL);
  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  expect(device.downloadSpy).toHaveBeenCalledTimes(1);
});

test('a missing file that is not shown is not downloaded', async () => {
  const device = await createDeviceWithoutFile();
  await launchApp(device, '/profile');
  expect(device.downloadSpy).not.toHaveBeenCalled();
});

test('an imported pending photo that the server has is restored', async () => {
  const photo = buildPhoto();
  const device = await createDeviceWithoutFile(photo);
  device.serverFiles.set(photo.id, new ArrayBuffer(1));
  await launchApp(device, BAKE_URL);
  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  expect(screen.getByText('1 photo is backed up.')).toBeOnTheScreen();
  expect(device.downloadSpy).toHaveBeenCalledTimes(1);
});

test('coming online downloads the photo on screen', async () => {
  const device = await createDeviceWithoutFile(undefined, { settings: { network: 'offline' } });
  await launchApp(device, BAKE_URL);
  expect(screen.queryByTestId('photo')).not.toBeOnTheScreen();
  await setOnline(device, true);
  expect(screen.getByTestId('photo')).toBeOnTheScreen();
});

test('restoring Pro downloads the photo on screen', async () => {
  const device = await createDeviceWithoutFile(undefined, { isPro: false });
  await launchApp(device, BAKE_URL);
  expect(device.downloadSpy).not.toHaveBeenCalled();
  await setEntitlement(device);
  expect(screen.getByTestId('photo')).toBeOnTheScreen();
});

test('a failed download is not repeated until the connection changes', async () => {
  const device = await createDeviceWithoutFile(undefined, { settings: { backup: 'error' } });
  await launchApp(device, '/log');
  await press(/Country Loaf/);
  await advanceTime(ONE_HOUR_MS);
  expect(device.downloadSpy).toHaveBeenCalledTimes(1);
  device.settings.backup = 'success';
  await setOnline(device, false);
  await setOnline(device, true);
  expect(screen.getByTestId('photo')).toBeOnTheScreen();
});

test.each([buildPhoto(), buildUploadedPhoto()])(
  'a photo marked $uploadState that exists nowhere is reported and not requested again',
  async (photo) => {
    const device = await createDeviceWithoutFile(photo);
    device.serverFiles.clear();
    await launchApp(device, BAKE_URL);
    await restartApp(device, BAKE_URL);
    await advanceTime(ONE_HOUR_MS);
    expect(screen.getByText(MISSING_MESSAGE)).toBeOnTheScreen();
    expect(device.downloadSpy).toHaveBeenCalledTimes(1);
  },
);

test('Retry finds a photo that another phone has uploaded since', async () => {
  const photo = buildPhoto();
  const device = await createDeviceWithoutFile(photo);
  await launchApp(device, BAKE_URL);
  device.serverFiles.set(photo.id, new ArrayBuffer(1));
  await press('Retry');
  expect(screen.getByTestId('photo')).toBeOnTheScreen();
});
