import { buildBake, buildIngredient, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { rateAndSaveBake, readStoredBake } from '@test/bakeEditor';
import { enterText, press, renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import { deleteRecipe, saveRecipe } from '@/db/recipes';
import { takeSnapshot } from '@/lib/recipe';

const recipe = buildRecipe();
const bake = buildBake(recipe, {
  grams: { Flour: 1250, Salt: 0, Walnuts: 80 },
  minutes: { Proof: 90 },
  texts: ['No lid'],
  actualOvenTemp: 245,
  notes: 'Good ear',
  photos: [buildPhoto()],
});
const editedRecipe = { ...recipe, name: 'New Loaf', ingredients: [buildIngredient('Rye', 600)] };

async function openEditor(recipes = [recipe]) {
  const device = await renderApp(`/bakes/${bake.id}`, { recipes, bakes: [bake] });
  await press('Edit');
  return device;
}

test('reopening and saving a bake changes none of its values', async () => {
  const device = await openEditor();
  await press('Save bake');

  expect(await readStoredBake(device)).toEqual({
    ...bake,
    modifications: bake.modifications.map((item) => ({ ...item, id: expect.any(String) })),
    updatedAt: expect.stringMatching(/^2027-01-1/),
  });
});

test('saving an edit returns to Bake detail, which shows it', async () => {
  await openEditor();
  await enterText('Notes', 'Better toasted');
  await press('Save bake');

  expect(screen).toHavePathname(`/bakes/${bake.id}`);
  expect(screen.getByText('Better toasted')).toBeOnTheScreen();
});

test('an edit keeps the snapshot although the recipe has changed', async () => {
  const device = await openEditor([editedRecipe]);
  await rateAndSaveBake(5);

  expect(await readStoredBake(device)).toMatchObject({ rating: 5, snapshot: bake.snapshot });
});

test('linking another recipe replaces the snapshot', async () => {
  const otherRecipe = buildRecipe({ name: 'Rugbrød', ingredients: [buildIngredient('Rye', 600)] });
  const device = await openEditor([recipe, otherRecipe]);
  await press(/Change the recipe/);
  await press(/^Rugbrød/, 'radio');
  await press('Replace');
  await press('Save bake');

  const storedBake = await readStoredBake(device);
  expect(storedBake.recipeId).toBe(otherRecipe.id);
  expect(storedBake.snapshot).toEqual(takeSnapshot(otherRecipe));
});

test('a bake whose recipe was deleted keeps its snapshot through an edit', async () => {
  const device = await renderApp('/log', { recipes: [recipe], bakes: [bake] });
  await deleteRecipe(device.database, recipe.id, 'keep');
  await restartApp(device, `/bakes/${bake.id}/edit`);
  await rateAndSaveBake(5);

  expect(await readStoredBake(device)).toMatchObject({ rating: 5, snapshot: bake.snapshot });
});

test('a 90-minute proof stays 90 minutes after the stages are renamed and reordered', async () => {
  const device = await renderApp(`/bakes/new?recipeId=${recipe.id}`, { recipes: [recipe] });
  await press(/^Stage times/);
  await enterText('Proof, minutes', '30');
  await rateAndSaveBake();
  const [proofStage, bakeStage] = recipe.stages;
  const stages = [bakeStage, { ...proofStage, name: 'Final rise', minutes: 20 }];
  await saveRecipe(device.database, { ...recipe, stages });
  await restartApp(device, `/bakes/${(await readStoredBake(device)).id}`);

  expect(screen.getByLabelText('Proof, 90 min')).toBeOnTheScreen();
});
