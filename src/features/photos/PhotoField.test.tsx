import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { rateAndSaveBake, rateBake, readStoredBake } from '@test/bakeEditor';
import { enterText, flushUpdates, press, renderApp, restartApp } from '@test/renderApp';
import { CameraView } from 'expo-camera';
import { fireEvent, screen } from 'expo-router/testing-library';
import Modal from 'react-native-modal';

const recipe = buildRecipe();
const EDITOR_URL = `/bakes/new?recipeId=${recipe.id}`;
const CAMERA_BUTTON = 'Add a photo from the camera';
const LIBRARY_BUTTON = 'Add photos from your library';

function openEditor(settings = {}) {
  return renderApp(EDITOR_URL, { recipes: [recipe], settings });
}

/** Returns the source URI of each stored file. */
function listFileSources(device) {
  return [...device.services.photoStorage.files.values()].map((bytes) =>
    Buffer.from(bytes).toString(),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('permissions', () => {
  test('acceptance 11: a denied camera links to Settings, and the bake saves without photos', async () => {
    const device = await openEditor({ camera: 'denied' });
    await press(CAMERA_BUTTON);
    expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();

    await press('Open Settings');
    expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);

    await rateAndSaveBake();
    expect(await readStoredBake(device)).toMatchObject({ rating: 4, photos: [] });
  });

  test('a denied library links to Settings', async () => {
    await openEditor({ library: 'denied' });
    await press(LIBRARY_BUTTON);

    expect(screen.getByText(/isn’t allowed to see your photos/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('the message disappears once permission is granted', async () => {
    const device = await openEditor({ library: 'denied' });
    await press(LIBRARY_BUTTON);
    device.settings.library = 'granted';
    await press(LIBRARY_BUTTON);

    expect(screen.queryByText(/isn’t allowed/)).not.toBeOnTheScreen();
  });
});

describe('library', () => {
  test('a picked photo is saved with the bake and kept at the next launch', async () => {
    const device = await openEditor();
    await press(LIBRARY_BUTTON);
    await rateAndSaveBake();
    await restartApp(device, '/log');

    const [photo] = (await readStoredBake(device)).photos;
    expect([...device.services.photoStorage.files.keys()]).toEqual([photo.localUri]);
  });

  test('a bake takes 6 photos, even from a picker that returns more', async () => {
    const device = await openEditor();
    const uris = Array.from({ length: 8 }, (_, index) => `library://${index}`);
    device.services.photoSource.pickFromLibrary = async () => ({ status: 'selected', uris });
    await press(LIBRARY_BUTTON);

    expect(screen.getByText('6 of 6')).toBeOnTheScreen();
    expect(screen.queryByLabelText(LIBRARY_BUTTON)).not.toBeOnTheScreen();
    expect(listFileSources(device)).toEqual(uris.slice(0, 6));
  });

  test('a full disk gives a message and loses no input', async () => {
    const device = await openEditor({ disk: 'full' });
    await enterText('Notes', 'Good ear');
    await press(LIBRARY_BUTTON);
    expect(screen.getByText(/That photo couldn’t be saved/)).toBeOnTheScreen();

    await rateAndSaveBake();
    expect(await readStoredBake(device)).toMatchObject({ notes: 'Good ear', photos: [] });
  });

  test('a picker that fails gives a message', async () => {
    const device = await openEditor();
    device.services.photoSource.pickFromLibrary = () => Promise.reject(new Error('No activity'));
    await press(LIBRARY_BUTTON);

    expect(screen.getByText(/That couldn’t be opened/)).toBeOnTheScreen();
  });

  test('a photo picked while Android destroyed the app is added on return', async () => {
    const device = await openEditor();
    device.services.photoSource.pickFromLibrary = () => new Promise(() => undefined);
    await press(LIBRARY_BUTTON);
    device.services.photoSource.readPendingSelection = async () => ['library://pending'];
    await restartApp(device, '/log');
    await press('Continue');

    expect(screen.getByText('1 of 6')).toBeOnTheScreen();
    expect(listFileSources(device)).toEqual(['library://pending']);
  });
});

describe('removal', () => {
  const bake = buildBake(recipe, { photos: [buildPhoto()] });

  async function removeSavedPhoto() {
    const device = await renderApp(`/bakes/${bake.id}`, { recipes: [recipe], bakes: [bake] });
    await press('Edit');
    await press('Remove photo 1');
    return device;
  }

  test('removing an unsaved photo deletes its file', async () => {
    const device = await openEditor();
    await press(LIBRARY_BUTTON);
    await press('Remove photo 1');

    expect(listFileSources(device)).toEqual([]);
  });

  test('a saved photo keeps its file when the edit is discarded', async () => {
    const device = await removeSavedPhoto();
    await press('Close');
    await press('Discard');
    await restartApp(device, '/log');

    expect(listFileSources(device)).toHaveLength(1);
  });

  test('a saved photo loses its file at the launch after the edit is saved', async () => {
    const device = await removeSavedPhoto();
    await press('Save bake');
    await restartApp(device, '/log');

    expect(listFileSources(device)).toEqual([]);
  });

  test('a deleted bake loses its files at the next launch, despite a draft of an edit', async () => {
    const device = await renderApp(`/bakes/${bake.id}/edit`, { recipes: [recipe], bakes: [bake] });
    await rateBake(5);
    await press(LIBRARY_BUTTON);
    await restartApp(device, `/bakes/${bake.id}`);
    await press('More actions');
    await press('Delete bake');
    await restartApp(device, '/log');

    expect(listFileSources(device)).toEqual([]);
  });
});

describe('camera', () => {
  async function openCamera(cameraEvent = 'cameraReady') {
    const device = await openEditor();
    await press(CAMERA_BUTTON);
    fireEvent(screen.UNSAFE_getByType(CameraView), cameraEvent);
    await flushUpdates();
    return device;
  }

  function mockShutter() {
    return jest.spyOn(CameraView.prototype, 'takePictureAsync');
  }

  test('only the photo taken after Retake is used', async () => {
    mockShutter()
      .mockResolvedValueOnce({ uri: 'camera://first' })
      .mockResolvedValueOnce({ uri: 'camera://second' });
    const device = await openCamera();
    for (const name of ['Take the photo', 'Retake', 'Take the photo', 'Use photo']) {
      await press(name);
    }

    expect(listFileSources(device)).toEqual(['camera://second']);
  });

  test('a failed capture says so and keeps the shutter usable', async () => {
    mockShutter().mockRejectedValue(new Error('Capture failed'));
    await openCamera();
    await press('Take the photo');

    expect(
      screen.getByText(/couldn’t be taken/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  });

  test('a camera that cannot start says so', async () => {
    await openCamera('mountError');

    expect(screen.getByText('The camera couldn’t start')).toBeOnTheScreen();
  });

  test('Android’s back button closes the camera and keeps the editor', async () => {
    await openCamera();
    fireEvent(screen.UNSAFE_getByType(Modal), 'backButtonPress');
    await flushUpdates();

    expect(screen.queryByLabelText('Take the photo')).not.toBeOnTheScreen();
    expect(screen).toHavePathname('/bakes/new');
  });
});
