import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { buildUploadedPhoto, createBackupDevice } from '@test/backup';
import { flushUpdates, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

import { findBake } from '@/db/bakes';

const ROW_TITLE = 'Delete server account';

async function deleteAccount() {
  await press(/^Delete server account/);
  await press('Delete account');
}

test('a baker who never bought has no account to delete', async () => {
  await renderApp('/profile');
  expect(screen.getByText('You’re on the free plan')).toBeOnTheScreen();
  expect(screen.queryByText(ROW_TITLE)).not.toBeOnTheScreen();
});

test('cancelling deletes nothing', async () => {
  const device = await renderApp('/profile', { isPro: true });
  const deleteServerAccount = jest.spyOn(device.services.accountClient, 'deleteAccount');
  await press(/^Delete server account/);
  await press('Cancel');
  expect(deleteServerAccount).not.toHaveBeenCalled();
});

test('deleting clears the stored account and keeps Pro', async () => {
  const device = await renderApp('/profile', { isPro: true });
  await deleteAccount();
  await restartApp(device, '/profile');
  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  expect(screen.queryByText(ROW_TITLE)).not.toBeOnTheScreen();
  expect(screen.queryByText(/baker@example.com/)).not.toBeOnTheScreen();
});

test('deleting discards the tokens', async () => {
  const device = await renderApp('/profile', { isPro: true });
  const discardSession = jest.spyOn(device.services.accountClient, 'discardSession');
  await deleteAccount();
  expect(discardSession).toHaveBeenCalledTimes(1);
});

test('deleting marks photos as not backed up', async () => {
  const recipe = buildRecipe();
  const bake = buildBake(recipe, {
    photos: [{ ...buildPhoto(), uploadState: 'uploaded', remoteHandle: 'handle' }],
  });
  const device = await renderApp('/profile', { isPro: true, recipes: [recipe], bakes: [bake] });
  await deleteAccount();
  expect((await findBake(device.database, bake.id)).photos).toMatchObject([
    { uploadState: 'pending' },
  ]);
});

test('an unreachable server leaves the account, and says so', async () => {
  await renderApp('/profile', { isPro: true, settings: { account: 'unreachable' } });
  await deleteAccount();
  expect(screen.getByText(/Your account wasn’t deleted.*can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByText(ROW_TITLE)).toBeOnTheScreen();
});

test('a deletion on another phone reaches this one', async () => {
  const device = await renderApp('/profile', { isPro: true });
  const [listener] = device.services.accountClient.listeners;
  act(() => listener.onSessionEnd('account_deleted'));
  await flushUpdates();
  expect(screen.queryByText(ROW_TITLE)).not.toBeOnTheScreen();
});

describe('backed-up photos', () => {
  async function createDeviceWithMissingFiles(missingCount: number) {
    const photos = [buildUploadedPhoto(), buildUploadedPhoto(), buildUploadedPhoto()];
    const device = await createBackupDevice(photos);
    photos.slice(0, missingCount).forEach(({ localUri }) => device.phoneFiles.delete(localUri));
    return device;
  }

  test('the question counts those that have no file on this phone', async () => {
    await launchApp(await createDeviceWithMissingFiles(2), '/profile');
    await press(/^Delete server account/);
    expect(screen.getByText(/2 photos are only in your backup/)).toBeOnTheScreen();
  });

  test('the question has no warning when every file is on this phone', async () => {
    await launchApp(await createDeviceWithMissingFiles(0), '/profile');
    await press(/^Delete server account/);
    expect(screen.getByText(/^Your e-mail address and backed-up photos/)).toBeOnTheScreen();
  });

  test('the question still warns when the files cannot be checked', async () => {
    const device = await createDeviceWithMissingFiles(0);
    await launchApp(device, '/profile');
    jest.spyOn(device.services.photoStorage, 'resolveUri').mockRejectedValue(new Error('EIO'));
    await press(/^Delete server account/);
    expect(screen.getByText(/Any photo that is only in your backup/)).toBeOnTheScreen();
  });
});
