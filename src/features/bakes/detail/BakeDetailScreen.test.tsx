import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { listStoredBakes } from '@test/bakeEditor';
import { press, renderApp, restartApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { screen } from 'expo-router/testing-library';

const recipe = buildRecipe();
const bake = buildBake(recipe, {
  grams: { Water: 380, Salt: 0, Walnuts: 80 },
  minutes: { Proof: 90 },
  texts: ['No lid'],
  actualOvenTemp: 245,
  notes: 'Good ear',
  photos: [buildPhoto()],
});

async function openDetail(options = {}) {
  const device = await renderApp('/log', { recipes: [recipe], bakes: [bake], ...options });
  await press(/^Country Loaf\./);
  return device;
}

async function deleteBake() {
  await press('More actions');
  await press('Delete bake');
}

test('the date, rating and notes are shown', async () => {
  await openDetail();

  expect(screen.getByText('Saturday 9 January 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 of 5 stars, Good')).toBeOnTheScreen();
  expect(screen.getByText('Good ear')).toBeOnTheScreen();
});

test('each change is shown against the recipe’s value', async () => {
  await openDetail();

  const changeRows = screen.getAllByLabelText(/instead of| added$/);
  expect(changeRows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Water: 380 g, instead of 350 g',
    'Salt: Left out, instead of 10 g',
    'Walnuts: 80 g added',
    'Oven: 245 °C, instead of 230 °C',
    'Proof: 90 min, instead of 60 min',
  ]);
  expect(screen.getByText('No lid')).toBeOnTheScreen();
});

test('what was baked has the changes applied', async () => {
  await openDetail();

  expect(screen.getByLabelText('Water, 380 g, 76.0%')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Salt, /)).not.toBeOnTheScreen();
});

test('a bake of a deleted recipe says that the recipe was deleted', async () => {
  await openDetail({ recipes: [] });

  expect(screen.getByText(/The recipe was deleted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Water, 380 g, 76.0%')).toBeOnTheScreen();
  expect(screen.queryByText('Open the recipe')).not.toBeOnTheScreen();
});

test.each([
  ['Compare with…', `/compare?bakeId=${bake.id}&recipeId=${recipe.id}`],
  ['Ask the advisor', `/advisor?bakeId=${bake.id}`],
  ['Open the recipe', `/recipes/${recipe.id}`],
  [/^Bake this again/, `/recipes/${recipe.id}?sourceBakeId=${bake.id}`],
])('%s opens its screen', async (name, expectedUrl) => {
  await openDetail({ isPro: true });
  await press(name);

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

test('an unknown bake is reported', async () => {
  await renderApp(`/bakes/${bake.id}`);

  expect(screen.getByText('Bake not found')).toBeOnTheScreen();
});

test('acceptance 12: a deleted bake disappears from the Log', async () => {
  await openDetail();
  await deleteBake();

  expect(screen).toHavePathname('/log');
  expect(screen.getByText('Log your first bake')).toBeOnTheScreen();
});

test('Undo restores the bake and its photo after the screen has closed', async () => {
  const device = await openDetail();
  await deleteBake();
  await press('Undo');
  expect(screen.getByRole('button', { name: /^Country Loaf\./ })).toBeOnTheScreen();

  await restartApp(device, '/log');
  expect(await listStoredBakes(device)).toEqual([bake]);
  expect(device.services.photoStorage.files.has(bake.photos[0].localUri)).toBe(true);
});

test('a failed Undo is offered again', async () => {
  const device = await openDetail();
  await deleteBake();
  device.connection.failStatements(isWriteStatement);
  await press('Undo');
  device.connection.failStatements(null);
  await press('Undo');

  expect(await listStoredBakes(device)).toEqual([bake]);
});

test('a failed delete says so and keeps the bake open', async () => {
  const device = await openDetail();
  device.connection.failStatements(isWriteStatement);
  await deleteBake();

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen).toHavePathname(`/bakes/${bake.id}`);
});
