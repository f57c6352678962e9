import { buildBake, buildRecipe } from '@dev/sample/builders';
import { press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import { findBake } from '@/db/bakes';
import { countRecords } from '@/db/totals';

const recipe = buildRecipe({ notes: 'Feed the starter first.' });
const otherRecipe = buildRecipe({ name: 'Rye' });
const detailUrl = `/recipes/${recipe.id}`;

test('shows the category, yield, temperature, stages and notes', async () => {
  await renderApp(detailUrl, { recipes: [recipe] });

  for (const text of ['Bread · 1 loaf · 230 °C', 'Proof', 'Bake', 'Feed the starter first.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a recipe that does not exist is not found', async () => {
  await renderApp(detailUrl);

  expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
});

test('History opens the recipe’s bakes', async () => {
  await renderApp(detailUrl, { recipes: [recipe] });

  await press('History');

  expect(screen).toHavePathname(`${detailUrl}/history`);
});

test('Log a bake passes the scale factor on', async () => {
  await renderApp(detailUrl, { recipes: [recipe] });
  await press('Scale');
  await press('×1.5', 'radio');

  await press('Log a bake');

  expect(screen).toHavePathnameWithParams(`/bakes/new?recipeId=${recipe.id}&factor=1.5`);
});

describe('with a source bake', () => {
  const bake = buildBake(recipe, {
    grams: { Water: 380, Salt: 0 },
    minutes: { Proof: 0 },
    actualOvenTemp: 245,
  });
  const replayUrl = `${detailUrl}?sourceBakeId=${bake.id}`;
  const journal = { recipes: [recipe], bakes: [bake] };

  test('shows the weights and temperature of that bake', async () => {
    await renderApp(replayUrl, journal);

    expect(screen.getByLabelText('Water, 380 g')).toBeOnTheScreen();
    expect(screen.getByText('Bread · 1 loaf · 245 °C')).toBeOnTheScreen();
  });

  test('leaves out its skipped stage and omitted ingredient', async () => {
    await renderApp(replayUrl, journal);

    expect(screen.getByText('Bake')).toBeOnTheScreen();
    expect(screen.queryByText('Proof')).not.toBeOnTheScreen();
    expect(screen.queryByText('Salt')).not.toBeOnTheScreen();
  });

  test('scales the weights of that bake', async () => {
    await renderApp(replayUrl, journal);

    await press('Scale');
    await press('×2', 'radio');

    expect(screen.getByLabelText('Water, 760 g')).toBeOnTheScreen();
  });

  test('Log a bake passes it on', async () => {
    await renderApp(replayUrl, journal);

    await press('Log a bake');

    expect(screen).toHaveSearchParams({ recipeId: recipe.id, sourceBakeId: bake.id });
  });

  test.each([
    ['is missing', []],
    ['belongs to another recipe', [{ ...bake, recipeId: otherRecipe.id }]],
  ])('shows the recipe when the bake %s', async (_, bakes) => {
    await renderApp(replayUrl, { recipes: [recipe, otherRecipe], bakes });

    expect(screen.getByLabelText('Water, 350 g')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const bakes = [buildBake(recipe), buildBake(recipe)];

  async function openDeletionDialog(journalBakes = bakes) {
    const device = await renderApp('/', { recipes: [recipe], bakes: journalBakes });
    await press(/^Country Loaf\./);
    await press('More actions');
    await press('Delete recipe');
    return device;
  }

  test('asks about the bake logs', async () => {
    await openDeletionDialog();

    expect(screen.getByText('Also delete 2 bake logs?')).toBeOnTheScreen();
  });

  test('a kept log becomes unlinked', async () => {
    const { database } = await openDeletionDialog();

    await press('Keep the logs');

    expect(await findBake(database, bakes[0].id)).toEqual({ ...bakes[0], recipeId: null });
  });

  test('the logs can be deleted with the recipe', async () => {
    const { database } = await openDeletionDialog();

    await press('Delete the logs too');

    expect(await countRecords(database)).toEqual({ recipes: 0, bakes: 0 });
  });

  test('a recipe with no bakes leaves the list after one confirmation', async () => {
    await openDeletionDialog([]);

    await press('Delete');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  test('a failed write deletes nothing and says so', async () => {
    const { connection, database } = await openDeletionDialog();
    connection.failStatements((sql) => sql.startsWith('DELETE FROM recipes'));

    await press('Delete the logs too');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(await countRecords(database)).toEqual({ recipes: 1, bakes: 2 });
  });
});
