import type { PhotoSource } from '@/services/photoSource';

import type { StandInSettings } from '../standInSettings';

/** Takes permissions from `settings`, and library photos from `pickUris`. */
export function createFakePhotoSource(
  settings: StandInSettings,
  pickUris: (selectionLimit: number) => Promise<string[]>,
): PhotoSource {
  return {
    requestCameraPermission: async () => settings.camera === 'granted',
    pickFromLibrary: async (selectionLimit) =>
      settings.library === 'granted'
        ? { status: 'selected', uris: await pickUris(selectionLimit) }
        : { status: 'denied' },
    readPendingSelection: async () => [],
  };
}
