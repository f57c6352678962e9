import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { advanceTime, press, renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import { countRecords } from '@/db/totals';
import { useEntitlementStore } from '@/state/entitlement';

const recipe = buildRecipe();
const journal = { recipes: [recipe], bakes: [buildBake(recipe, { photos: [buildPhoto()] })] };

async function confirmDeletion() {
  await press(/^Delete all data/);
  await press('Delete everything');
}

test('cancelling deletes nothing', async () => {
  const { database } = await renderApp('/profile', journal);
  await press(/^Delete all data/);
  await press('Cancel');
  expect(await countRecords(database)).toEqual({ recipes: 1, bakes: 1 });
});

test.each([
  ['/', 'Recipes', 'No recipes yet'],
  ['/log', 'Log', 'Log your first bake'],
])('the open screen at %s shows its empty state', async (url, tabName, emptyTitle) => {
  await renderApp(url, journal);
  await press('Profile', 'tab');
  await confirmDeletion();
  await press(tabName, 'tab');
  expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
});

test('the database is not opened again', async () => {
  const { services } = await renderApp('/profile', journal);
  const openSqlConnection = jest.spyOn(services, 'openSqlConnection');
  await confirmDeletion();
  expect(openSqlConnection).not.toHaveBeenCalled();
});

test('photo files are deleted', async () => {
  const { services } = await renderApp('/profile', journal);
  await confirmDeletion();
  expect(services.photoStorage.files.size).toBe(0);
});

test('the temporary copy of an export is deleted', async () => {
  const { services } = await renderApp('/profile', journal);
  await press(/^Export journal/);
  await confirmDeletion();
  expect(services.fileExchange.sharedFile).toBeNull();
});

test('a running timer and its notification are removed', async () => {
  const { services } = await renderApp('/timers');
  await press('Start a 5-minute timer');
  await press('Profile', 'tab');
  expect(screen.getByText('5:00')).toBeOnTheScreen();

  await confirmDeletion();
  expect(screen.queryByText('5:00')).not.toBeOnTheScreen();
  expect(services.notificationScheduler.listNotifications()).toEqual([]);
});

test('Pro is kept', async () => {
  const device = await renderApp('/profile', { recipes: [recipe], isPro: true });
  await confirmDeletion();
  await restartApp(device);
  expect(useEntitlementStore.getState().entitlement?.isPro).toBe(true);
});

test('a failed transaction is reported and keeps the photo files', async () => {
  const { connection, services } = await renderApp('/profile', journal);
  connection.failStatements((sql) => sql === 'COMMIT');
  await confirmDeletion();
  expect(screen.getByText(/Your data couldn’t be deleted/)).toBeOnTheScreen();
  expect(services.photoStorage.files.size).toBe(1);
});

test('photo files that cannot be deleted are reported', async () => {
  const { services } = await renderApp('/profile', journal);
  jest.spyOn(services.photoStorage, 'deleteAllPhotos').mockRejectedValue(new Error('EIO'));
  await confirmDeletion();
  expect(screen.getByText(/some files or alerts couldn’t be removed/)).toBeOnTheScreen();
});

describe('with a backed-up photo', () => {
  const SERVER_DELETION_TIMEOUT_MS = 60_000;

  async function openBackupDialog() {
    const device = await renderApp('/profile', { ...journal, isPro: true });
    await confirmDeletion();
    await screen.findByText(/^1 photo is backed up on the server/);
    return device;
  }

  test('a double tap cannot answer the second question', async () => {
    await renderApp('/profile', { ...journal, isPro: true });
    await confirmDeletion();
    await advanceTime(300);
    expect(screen.queryByRole('button', { name: 'Delete backups too' })).not.toBeOnTheScreen();
  });

  test('cancelling the second question deletes nothing', async () => {
    const { database } = await openBackupDialog();
    await press('Cancel');
    expect(await countRecords(database)).toEqual({ recipes: 1, bakes: 1 });
  });

  test.each([
    ['Keep the backups', 1],
    ['Delete backups too', 0],
  ])('"%s" leaves %i on the server', async (label, fileCount) => {
    const { services } = await openBackupDialog();
    await press(label);
    expect(screen.getByText('All data deleted.')).toBeOnTheScreen();
    await advanceTime(SERVER_DELETION_TIMEOUT_MS);
    expect(services.photoBackupClient.files.size).toBe(fileCount);
  });
});
