import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { buildPhoto } from '@dev/sample/builders';
import {
  BAKE_URL,
  buildUploadedPhoto,
  createBackupDevice,
  setEntitlement,
  setOnline,
} from '@test/backup';
import { advanceTime, flushUpdates, launchApp, press, restartApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api/errors';
import { readBackupProgress } from '@/db/backupProgress';
import { saveEntitlement } from '@/state/entitlement';

const ALL_RETRIES_MS = 3_000 + 15_000 + 60_000;
const ONE_HOUR_MS = 3_600_000;

test('uploads each pending photo’s bytes', async () => {
  const photos = [buildPhoto(), buildPhoto()];
  const device = await createBackupDevice(photos);
  await launchApp(device, '/profile');
  expect(screen.getByText('All 2 photos are backed up.')).toBeOnTheScreen();
  for (const { id, localUri } of photos) {
    expect(device.serverFiles.get(id)).toBe(device.phoneFiles.get(localUri));
  }
});

test('uploads one photo at a time', async () => {
  const device = await createBackupDevice([buildUploadedPhoto(), buildPhoto(), buildPhoto()]);
  device.uploadSpy.mockReturnValue(new Promise(() => undefined));
  await launchApp(device, '/profile');
  await setOnline(device, false);
  await setOnline(device, true);
  expect(device.uploadSpy).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Backing up 2 photos…')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 backed up')).toBeOnTheScreen();
});

test('a photo added to a bake is uploaded on save', async () => {
  const device = await createBackupDevice([]);
  await launchApp(device, `${BAKE_URL}/edit`);
  await press('Add photos from your library');
  await press('Save bake');
  expect(device.serverFiles.size).toBe(1);
});

test('progress does not reload the journal', async () => {
  const device = await createBackupDevice([buildPhoto()], { settings: { network: 'offline' } });
  await launchApp(device, BAKE_URL);
  const querySpy = jest.spyOn(device.connection, 'query');
  await setOnline(device, true);
  expect(screen.getByText('1 photo is backed up.')).toBeOnTheScreen();
  expect(querySpy.mock.calls.filter(([sql]) => sql.includes('FROM bakes'))).toEqual([]);
});

test('Profile explains backup before the first photo', async () => {
  await launchApp(await createBackupDevice([]), '/profile');
  expect(screen.getByText(/backed up automatically/)).toBeOnTheScreen();
});

describe('tier and account', () => {
  test('a free baker’s photos stay on the phone', async () => {
    const device = await createBackupDevice([buildPhoto()], { isPro: false });
    await launchApp(device, '/profile');
    expect(screen.getByText(/^Photos stay on this phone/)).toBeOnTheScreen();
    expect(device.uploadSpy).not.toHaveBeenCalled();
  });

  test('upgrading backs up earlier photos', async () => {
    const device = await createBackupDevice([buildPhoto()], { isPro: false });
    await launchApp(device, '/profile');
    await setEntitlement(device);
    expect(screen.getByText('1 photo is backed up.')).toBeOnTheScreen();
  });

  test('after Pro lapses, new photos are not uploaded', async () => {
    const device = await createBackupDevice([buildUploadedPhoto(), buildPhoto()]);
    await setEntitlement(device, { isPro: false });
    await launchApp(device, '/profile');
    expect(screen.getByText(/Your earlier backups are kept/)).toBeOnTheScreen();
    expect(device.uploadSpy).not.toHaveBeenCalled();
  });

  test('uploads wait for the server to register the purchase', async () => {
    const device = await createBackupDevice([buildPhoto()], {
      settings: { account: 'unreachable' },
    });
    const entitlement = { ...PRO_ENTITLEMENT, customerId: '' };
    await saveEntitlement(device.services.secureStore, entitlement, { receipt: '1', email: '' });
    await launchApp(device, '/profile');
    expect(screen.getByText(/^Backup starts when your Pro purchase/)).toBeOnTheScreen();
    expect(device.uploadSpy).not.toHaveBeenCalled();
  });

  test('Pro with no server session is offered a restore', async () => {
    const device = await createBackupDevice([buildPhoto()]);
    await setEntitlement(device, { customerId: '' });
    await launchApp(device, BAKE_URL);
    await press('Connect');
    expect(screen).toHavePathname('/restore');
  });

  test('a different account gets its own copies', async () => {
    const device = await createBackupDevice([buildUploadedPhoto()]);
    await launchApp(device, '/profile');
    device.serverFiles.clear();
    await setEntitlement(device, { customerId: 'another-account' });
    expect(device.serverFiles.size).toBe(1);
  });

  test('deleting the server account leaves no photo marked uploaded', async () => {
    const device = await createBackupDevice([buildUploadedPhoto()]);
    await launchApp(device, '/profile');
    const { listeners } = device.services.accountClient;
    act(() => listeners.forEach((listener) => listener.onSessionEnd('account_deleted')));
    await flushUpdates();
    expect((await readBackupProgress(device.database, null)).uploadedCount).toBe(0);
  });

  test('a refused account uses no retry', async () => {
    const device = await createBackupDevice([buildPhoto()]);
    device.uploadSpy.mockRejectedValue(new ApiError('pro_required'));
    await launchApp(device, BAKE_URL);
    await advanceTime(ONE_HOUR_MS);
    expect(screen.getByText('Backing up 1 photo…')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('photos wait for a connection', async () => {
    const device = await createBackupDevice([buildPhoto()], { settings: { network: 'offline' } });
    await launchApp(device, BAKE_URL);
    await advanceTime(ONE_HOUR_MS);
    expect(screen.getByText('1 photo is waiting for a connection.')).toBeOnTheScreen();
    expect(device.uploadSpy).not.toHaveBeenCalled();
  });

  test('losing the connection mid-upload uses no retry', async () => {
    const device = await createBackupDevice([buildPhoto()], { settings: { backup: 'error' } });
    device.uploadSpy.mockImplementationOnce(
      () => new Promise((_, reject) => setTimeout(reject, 1000, new ApiError('unreachable'))),
    );
    await launchApp(device, BAKE_URL);
    await setOnline(device, false);
    await advanceTime(1000);
    device.uploadSpy.mockClear();
    await setOnline(device, true);
    await advanceTime(ONE_HOUR_MS);
    expect(device.uploadSpy).toHaveBeenCalledTimes(4);
  });
});

describe('failures', () => {
  test('a photo fails after 3 retries with backoff', async () => {
    const device = await createBackupDevice([buildPhoto()]);
    const attemptTimes: number[] = [];
    device.uploadSpy.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new ApiError('server_error');
    });
    await launchApp(device, BAKE_URL);
    await advanceTime(ONE_HOUR_MS);
    const offsets = attemptTimes.map((time) => time - attemptTimes[0]!);
    expect(offsets).toEqual([0, 3_000, 18_000, 78_000]);
    expect(screen.getByText('1 photo couldn’t be backed up.')).toBeOnTheScreen();
  });

  test('the attempt count persists after a restart', async () => {
    const device = await createBackupDevice([buildPhoto()], { settings: { backup: 'error' } });
    await launchApp(device, BAKE_URL);
    await advanceTime(5_000);
    await restartApp(device, BAKE_URL);
    await advanceTime(ONE_HOUR_MS);
    expect(device.uploadSpy).toHaveBeenCalledTimes(4);
  });

  test('an upload interrupted by a restart is sent again', async () => {
    const device = await createBackupDevice([buildPhoto()]);
    device.uploadSpy.mockReturnValueOnce(new Promise(() => undefined));
    await launchApp(device, BAKE_URL);
    await restartApp(device, BAKE_URL);
    expect(screen.getByText('1 photo is backed up.')).toBeOnTheScreen();
  });

  test('a photo that keeps failing does not block the others', async () => {
    const device = await createBackupDevice([buildPhoto('a'), buildPhoto('b')]);
    device.uploadSpy.mockImplementation(async (photoId) => {
      if (photoId === 'a') throw new ApiError('invalid_photo');
      return photoId;
    });
    await launchApp(device, '/profile');
    await advanceTime(ALL_RETRIES_MS);
    await flushUpdates();
    expect(screen.getByText('1 of 2 backed up')).toBeOnTheScreen();
  });

  test.each(['/profile', BAKE_URL])('Retry on %s uploads a failed photo', async (url) => {
    const device = await createBackupDevice([{ ...buildPhoto(), uploadState: 'failed' }]);
    await launchApp(device, url);
    await press('Retry');
    expect(screen.getByText('1 photo is backed up.')).toBeOnTheScreen();
  });

  test('a full quota says so and stops the queue', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const device = await createBackupDevice(photos, { settings: { backup: 'full' } });
    await launchApp(device, '/profile');
    await advanceTime(ONE_HOUR_MS);
    expect(screen.getByText(/^Your backup is full/)).toBeOnTheScreen();
    expect(device.uploadSpy).toHaveBeenCalledTimes(1);
  });

  test('Retry resumes the queue once the quota has free space', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const device = await createBackupDevice(photos, { settings: { backup: 'full' } });
    await launchApp(device, '/profile');
    device.settings.backup = 'success';
    await press('Retry');
    expect(screen.getByText('All 2 photos are backed up.')).toBeOnTheScreen();
  });
});
