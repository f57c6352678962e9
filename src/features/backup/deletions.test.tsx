import { buildPhoto } from '@dev/sample/builders';
import {
  BAKE_URL,
  buildUploadedPhoto,
  createBackupDevice,
  setEntitlement,
  setOnline,
} from '@test/backup';
import { advanceTime, launchApp, press, restartApp } from '@test/renderApp';

import { DELETION_DELAY_MS, DELETION_RETRY_DELAY_MS } from '@/lib/photoBackup';

async function deleteOpenBake() {
  await press('More actions');
  await press('Delete bake');
}

test('deleting a bake deletes the server copies after the delay', async () => {
  const device = await createBackupDevice([buildUploadedPhoto(), buildUploadedPhoto()]);
  await launchApp(device, BAKE_URL);
  await deleteOpenBake();
  expect(device.serverFiles.size).toBe(2);
  await advanceTime(DELETION_DELAY_MS);
  expect(device.serverFiles.size).toBe(0);
});

test('Undo cancels the deletion', async () => {
  const device = await createBackupDevice([buildUploadedPhoto()]);
  await launchApp(device, BAKE_URL);
  await deleteOpenBake();
  await press('Undo');
  await advanceTime(DELETION_DELAY_MS);
  expect(device.deleteSpy).not.toHaveBeenCalled();
  expect(device.uploadSpy).not.toHaveBeenCalled();
});

test('a photo deleted offline is deleted on the server when next online', async () => {
  const device = await createBackupDevice([buildUploadedPhoto()], {
    settings: { network: 'offline' },
  });
  await launchApp(device, BAKE_URL);
  await deleteOpenBake();
  await restartApp(device);
  await advanceTime(DELETION_DELAY_MS);
  expect(device.deleteSpy).not.toHaveBeenCalled();
  await setOnline(device, true);
  await advanceTime(DELETION_DELAY_MS);
  expect(device.serverFiles.size).toBe(0);
});

test('deletions continue after Pro lapses', async () => {
  const device = await createBackupDevice([buildUploadedPhoto()]);
  await setEntitlement(device, { isPro: false });
  await launchApp(device, BAKE_URL);
  await deleteOpenBake();
  await advanceTime(DELETION_DELAY_MS);
  expect(device.serverFiles.size).toBe(0);
});

test('a server error postpones every deletion', async () => {
  const photos = [buildUploadedPhoto(), buildUploadedPhoto()];
  const device = await createBackupDevice(photos, { settings: { backup: 'error' } });
  await launchApp(device, BAKE_URL);
  await deleteOpenBake();
  await advanceTime(DELETION_DELAY_MS);
  expect(device.deleteSpy).toHaveBeenCalledTimes(1);
  device.settings.backup = 'success';
  await advanceTime(DELETION_RETRY_DELAY_MS);
  expect(device.serverFiles.size).toBe(0);
});

test('a deletion that frees space resumes a full backup', async () => {
  const [oldPhoto, newPhoto] = [buildUploadedPhoto(), buildPhoto()];
  const device = await createBackupDevice([oldPhoto, newPhoto], { settings: { backup: 'full' } });
  await launchApp(device, `${BAKE_URL}/edit`);
  await press('Remove photo 1');
  await press('Save bake');
  device.settings.backup = 'success';
  await advanceTime(DELETION_DELAY_MS);
  expect([...device.serverFiles.keys()]).toEqual([newPhoto.id]);
});

test('a photo deleted during its upload is deleted on the server', async () => {
  const photo = buildPhoto();
  const device = await createBackupDevice([photo]);
  device.uploadSpy.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, photo.id)),
  );
  await launchApp(device, BAKE_URL);
  await deleteOpenBake();
  await advanceTime(5000 + DELETION_DELAY_MS);
  expect(device.deleteSpy).toHaveBeenCalledWith(photo.id);
});
