import { buildBake, buildIngredient, buildRecipe } from '@dev/sample/builders';
import { listStoredBakes, rateAndSaveBake, rateBake, readStoredBake } from '@test/bakeEditor';
import { enterText, flushUpdates, press, renderApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { createUnmodifiedSetup } from '@/lib/bake';

const recipe = buildRecipe();
const EDITOR_URL = `/bakes/new?recipeId=${recipe.id}`;

function openEditor(query = '', bakes = []) {
  return renderApp(EDITOR_URL + query, { recipes: [recipe], bakes });
}

describe('saving', () => {
  test('logging an unmodified bake from its recipe takes 3 taps', async () => {
    const device = await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe] });
    const taps = [['Log a bake'], [/^4 of 5 stars/, 'radio'], ['Save bake']];
    for (const [name, role] of taps) await press(name, role);

    expect(taps).toHaveLength(3);
    expect(screen).toHavePathname('/log');
    expect(await listStoredBakes(device)).toMatchObject([
      { ...createUnmodifiedSetup(recipe), recipeId: recipe.id, rating: 4, bakedAt: '2027-01-10' },
    ]);
  });

  test('a rating shows its word', async () => {
    await openEditor();
    await rateBake(5);

    expect(screen.getByText('Outstanding')).toBeOnTheScreen();
  });

  test('a rating is required', async () => {
    const device = await openEditor();
    await press('Save bake');

    expect(screen.getByText('Choose a rating to save this bake.')).toBeOnTheScreen();
    expect(await listStoredBakes(device)).toEqual([]);
  });

  test('a missing rating is scrolled into view', async () => {
    await openEditor();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await press('Save bake');

    expect(scrollTo).toHaveBeenCalledWith({ y: 0 });
  });

  test('tapping Save twice stores one bake', async () => {
    const device = await openEditor();
    await rateBake(4);
    const saveButton = screen.getByRole('button', { name: 'Save bake' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listStoredBakes(device)).toHaveLength(1);
  });

  test.each(['INSERT INTO bakes', 'INSERT INTO modifications', 'INSERT INTO photos', 'COMMIT'])(
    'a failure at %s says so, stores nothing and keeps the input',
    async (statement) => {
      const device = await openEditor();
      await enterText('Water, grams', '380');
      device.connection.failStatements((sql) => sql.includes(statement));
      await rateAndSaveBake();

      expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('380');
      expect(await listStoredBakes(device)).toEqual([]);
    },
  );

  test('a failed save can be repeated', async () => {
    const device = await openEditor();
    device.connection.failStatements(isWriteStatement);
    await rateAndSaveBake();
    device.connection.failStatements(null);
    await press('Save bake');

    expect(await listStoredBakes(device)).toHaveLength(1);
  });
});

describe('the offer to compare', () => {
  test('is not made for a first bake', async () => {
    await openEditor();
    await rateAndSaveBake();

    expect(screen.queryByRole('button', { name: 'Compare' })).not.toBeOnTheScreen();
  });

  test('opens best against latest for a second bake', async () => {
    await openEditor('', [buildBake(recipe)]);
    await rateAndSaveBake();
    await press('Compare');

    expect(screen).toHavePathnameWithParams(`/compare?recipeId=${recipe.id}`);
  });

  test('keeps a backdated bake on one side', async () => {
    const device = await openEditor('', [buildBake(recipe, { bakedAt: '2027-01-10' })]);
    await press(/^Baked on/);
    await press('Yesterday', 'radio');
    await rateAndSaveBake();
    await press('Compare');

    const [, backdatedBake] = await listStoredBakes(device);
    expect(screen).toHavePathname('/compare');
    expect(screen.getSearchParams()).toMatchObject({ bakeId: backdatedBake.id });
  });
});

describe('prefilled values', () => {
  test('a scaled recipe is the snapshot, and not a modification', async () => {
    const device = await openEditor('&factor=1.5');
    await rateAndSaveBake();

    const bake = await readStoredBake(device);
    expect(bake.snapshot.ingredients.map(({ grams }) => grams)).toEqual([750, 525, 15]);
    expect(bake.modifications).toEqual([]);
  });

  test.each(['abc', '0', '-2', 'Infinity', '1000'])('the factor %s is ignored', async (factor) => {
    await openEditor(`&factor=${factor}`);

    expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('350');
  });

  test('a source bake fills in its changes and says so', async () => {
    const sourceBake = buildBake(recipe, { grams: { Water: 380 } });
    await openEditor(`&sourceBakeId=${sourceBake.id}&factor=2`, [sourceBake]);

    expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('760');
    expect(screen.getByText(/Filled in from your bake of 9 Jan/)).toBeOnTheScreen();
  });

  test('a source bake of another recipe is ignored', async () => {
    const sourceBake = buildBake(buildRecipe(), { grams: { Water: 380 } });
    await openEditor(`&sourceBakeId=${sourceBake.id}`, [sourceBake]);

    expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('350');
  });

  test('an unknown recipe is reported', async () => {
    await renderApp(EDITOR_URL);

    expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
  });
});

describe('starting with no recipe', () => {
  const eclair = buildRecipe({ name: 'Éclair', ingredients: [buildIngredient('Eggs', 200)] });

  test('the bake takes a name and a category', async () => {
    const device = await renderApp('/bakes/new');
    await enterText('Or name this bake', ' Scones ');
    await press('Pastry', 'radio');
    await rateAndSaveBake();

    expect(await readStoredBake(device)).toMatchObject({
      recipeId: null,
      snapshot: { name: 'Scones', category: 'pastry', ingredients: [] },
    });
  });

  test('a recipe or a name is required', async () => {
    await renderApp('/bakes/new');
    await rateAndSaveBake();

    expect(screen.getByText('Choose a recipe, or name this bake.')).toBeOnTheScreen();
  });

  test('the recipe search ignores accents', async () => {
    await renderApp('/bakes/new', { recipes: [recipe, eclair] });
    await press(/^Choose a recipe/);
    await enterText('Search recipes', 'eclair');

    expect(screen.getByText('Éclair')).toBeOnTheScreen();
    expect(screen.queryByText('Country Loaf')).not.toBeOnTheScreen();
  });

  test('choosing a recipe fills in its weights and keeps the notes', async () => {
    const device = await renderApp('/bakes/new', { recipes: [recipe] });
    await enterText('Notes', 'Good ear');
    await press(/^Choose a recipe/);
    await press(/^Country Loaf/, 'radio');
    await rateAndSaveBake();

    expect(await readStoredBake(device)).toMatchObject({
      ...createUnmodifiedSetup(recipe),
      recipeId: recipe.id,
      notes: 'Good ear',
    });
  });

  test('changing the recipe asks before it replaces a typed weight', async () => {
    await renderApp(EDITOR_URL, { recipes: [recipe, eclair] });
    await enterText('Water, grams', '380');
    await press(/Change the recipe/);
    await press(/^Éclair/, 'radio');
    await press('Cancel');

    expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('380');
  });
});
