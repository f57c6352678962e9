import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { act } from 'expo-router/testing-library';

import type { Photo } from '@/lib/bake';
import type { Entitlement } from '@/lib/tier';
import { saveEntitlement } from '@/state/entitlement';

import { flushUpdates } from './renderApp';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

const BAKE_ID = 'bake';
export const BAKE_URL = `/bakes/${BAKE_ID}`;

export function buildUploadedPhoto(): Photo {
  const photo = buildPhoto();
  return { ...photo, uploadState: 'uploaded', remoteHandle: photo.id };
}

/** A Pro device with one bake of `photos`. The server holds the ones marked uploaded. */
export async function createBackupDevice(photos: Photo[], options: TestDeviceOptions = {}) {
  const recipe = buildRecipe();
  const bakes = [buildBake(recipe, { id: BAKE_ID, photos })];
  const device = await createTestDevice({ isPro: true, recipes: [recipe], bakes, ...options });
  const { photoBackupClient, photoStorage } = device.services;
  for (const photo of photos.filter(({ uploadState }) => uploadState === 'uploaded')) {
    photoBackupClient.files.set(photo.id, photoStorage.files.get(photo.localUri)!);
  }
  return {
    ...device,
    phoneFiles: photoStorage.files,
    serverFiles: photoBackupClient.files,
    uploadSpy: jest.spyOn(photoBackupClient, 'uploadPhoto'),
    downloadSpy: jest.spyOn(photoBackupClient, 'downloadPhoto'),
    deleteSpy: jest.spyOn(photoBackupClient, 'deletePhoto'),
  };
}

export async function setOnline(device: TestDevice, isOnline: boolean) {
  act(() => device.services.networkMonitor.setOnline(isOnline));
  await flushUpdates();
}

export async function setEntitlement(device: TestDevice, changes: Partial<Entitlement> = {}) {
  await act(() => saveEntitlement(device.services.secureStore, { ...PRO_ENTITLEMENT, ...changes }));
  await flushUpdates();
}
