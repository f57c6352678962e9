import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { openTestDatabase } from '@test/sqlConnection';

import type { Photo } from '@/lib/bake';

import { linkBackupAccount } from './backupAccount';
import {
  deletePhotosKeepingBackups,
  findNextDeletion,
  markDeletionConfirmed,
  markDeletionSent,
  scheduleNewDeletions,
} from './backupDeletions';
import { readBackupProgress } from './backupProgress';
import { deleteBake, findBake, saveBake } from './bakes';
import type { Database, SqlExecutor } from './database';
import { findNextUpload, recordUploadFailure } from './photoUploads';

const UPLOADED_PHOTO: Photo = { ...buildPhoto('a'), uploadState: 'uploaded', remoteHandle: 'a' };

async function openDatabaseWith(photos: Photo[]) {
  const database = await openTestDatabase();
  const bake = buildBake(buildRecipe(), { photos });
  await saveBake(database, bake);
  return { database, bake };
}

async function findQueuedPhotoId(database: Database) {
  await scheduleNewDeletions(database, 0);
  return (await findNextDeletion(database))?.photoId ?? null;
}

test('no deletion is queued for a baker who has no backups', async () => {
  const { database, bake } = await openDatabaseWith([buildPhoto()]);
  await deleteBake(database, bake.id);
  expect(await findQueuedPhotoId(database)).toBeNull();
});

test('a pending photo’s deletion is queued once backup has run', async () => {
  const { database, bake } = await openDatabaseWith([buildPhoto('a')]);
  await linkBackupAccount(database, 'customer');
  await deleteBake(database, bake.id);
  expect(await findQueuedPhotoId(database)).toBe('a');
});

test.each(['sent', 'confirmed'])(
  'a photo inserted after its deletion was %s is pending again',
  async (state) => {
    const { database, bake } = await openDatabaseWith([UPLOADED_PHOTO]);
    await deleteBake(database, bake.id);
    await markDeletionSent(database, 'a');
    if (state === 'confirmed') await markDeletionConfirmed(database, 'a');
    await saveBake(database, bake);
    expect((await findBake(database, bake.id))?.photos).toEqual([buildPhoto('a')]);
    expect(await readBackupProgress(database, null)).toMatchObject({
      uploadedCount: 0,
      pendingCount: 1,
    });
  },
);

test('keeping the backups leaves earlier deletions queued', async () => {
  const { database, bake } = await openDatabaseWith([UPLOADED_PHOTO]);
  await saveBake(database, { ...bake, photos: [{ ...UPLOADED_PHOTO, id: 'b' }] });
  await database.runTransaction(deletePhotosKeepingBackups);
  expect(await database.query('SELECT photo_id FROM photo_backup_deletions')).toEqual([
    { photo_id: 'a' },
  ]);
});

test('each photo is in exactly one count, for the journal and for its bake', async () => {
  const photos = [UPLOADED_PHOTO, buildPhoto('b'), buildPhoto('c'), buildPhoto('d')];
  const { database, bake } = await openDatabaseWith(photos);
  await recordUploadFailure(database, 'c', { reason: 'error', attemptCount: 4, retryAt: null });
  await recordUploadFailure(database, 'd', { reason: 'missing', attemptCount: 1, retryAt: null });
  const expected = { uploadedCount: 1, pendingCount: 1, failedCount: 1, missingCount: 1 };
  expect(await readBackupProgress(database, null)).toMatchObject(expected);
  expect(await readBackupProgress(database, bake.id)).toMatchObject(expected);
});

test('the queue and progress queries neither scan nor sort a table', async () => {
  const { database, bake } = await openDatabaseWith([buildPhoto()]);
  const planSteps: string[] = [];
  const executor: SqlExecutor = {
    async query(sql, parameters) {
      const plan = await database.query<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      planSteps.push(...plan.map((step) => step.detail));
      return database.query(sql, parameters);
    },
  };
  await findNextUpload(executor);
  await scheduleNewDeletions(executor, 0);
  await findNextDeletion(executor);
  await readBackupProgress(executor, null);
  await readBackupProgress(executor, bake.id);
  expect(planSteps.filter((step) => /^SCAN photo|TEMP B-TREE/.test(step))).toEqual([]);
});
