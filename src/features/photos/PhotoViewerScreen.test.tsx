import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { press, renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';
import { ScreenStackItem } from 'react-native-screens';

const recipe = buildRecipe();
const bake = buildBake(recipe, { photos: [buildPhoto(), buildPhoto(), buildPhoto()] });
const journal = { recipes: [recipe], bakes: [bake] };
const VIEWER_URL = `/bakes/${bake.id}/photos`;

test('the viewer opens at the photo that was tapped', async () => {
  await renderApp(`/bakes/${bake.id}`, journal);
  await press('Open photo 2 of 3');

  expect(screen.getByLabelText('Photo 2 of 3')).toBeOnTheScreen();
});

test('Next shows the next photo, and is disabled at the last photo', async () => {
  await renderApp(`${VIEWER_URL}?index=1`, journal);
  await press('Next photo');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test.each(['7', '-1', '1.5', 'abc'])('the index %s opens the first photo', async (index) => {
  await renderApp(`${VIEWER_URL}?index=${index}`, journal);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a missing file is explained', async () => {
  const device = await renderApp('/log', journal);
  await device.services.photoStorage.deletePhoto(bake.photos[0].localUri);
  await restartApp(device, VIEWER_URL);

  expect(screen.getByText('This photo isn’t on your phone')).toBeOnTheScreen();
});

test('a swipe across the photo does not go back', async () => {
  await renderApp(`/bakes/${bake.id}`, journal);
  await press('Open photo 2 of 3');

  const viewerScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(viewerScreen.props.fullScreenSwipeEnabled).toBe(false);
});
