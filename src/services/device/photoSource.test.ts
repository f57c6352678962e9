import { Camera } from 'expo-camera';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { devicePhotoSource as source } from './photoSource';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const SELECTION = { canceled: false, assets: [{ uri: 'file:///a.heic' }] };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(SELECTION);
});

test.each([true, false])('the camera permission is reported as %s', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await source.requestCameraPermission()).toBe(granted);
});

test('a denied library does not open the picker', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await source.pickFromLibrary(6)).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  [4, true],
  [1, false],
])('a limit of %i opens the picker with multiple selection %s', async (limit, isMultiple) => {
  expect(await source.pickFromLibrary(limit)).toEqual({
    status: 'selected',
    uris: ['file:///a.heic'],
  });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: isMultiple,
    selectionLimit: limit,
  });
});

test('a cancelled picker selects nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await source.pickFromLibrary(6)).toEqual({ status: 'selected', uris: [] });
});

test.each([
  ['a selection', SELECTION, ['file:///a.heic']],
  ['a cancellation', { canceled: true, assets: null }, []],
  ['an error', { code: 'ERR_PICKER', message: 'Failed' }, []],
  ['absent', null, []],
])('readPendingSelection handles a result that is %s', async (_name, result, expectedUris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await source.readPendingSelection()).toEqual(expectedUris);
});
