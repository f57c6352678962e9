import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { rateBake, readStoredBake } from '@test/bakeEditor';
import { buildJournal } from '@test/journalFile';
import { enterText, press, renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import { buildNewBakeDraftKey } from '@/db/bakeDrafts';
import { saveDraft } from '@/db/drafts';
import { importJournal } from '@/db/journalImport';
import { deleteRecipe } from '@/db/recipes';

const recipe = buildRecipe();
const otherRecipe = buildRecipe({ name: 'Rugbrød' });
const EDITOR_URL = `/bakes/new?recipeId=${recipe.id}`;
const DRAFT_OFFER = /isn’t saved yet/;

async function killAppWhileWriting() {
  const device = await renderApp(EDITOR_URL, { recipes: [recipe, otherRecipe] });
  await rateBake(4);
  await enterText('Water, grams', '380');
  await press('Add photos from your library');
  await restartApp(device, '/log');
  return device;
}

test('a half-written bake and its photo persist after the process is killed', async () => {
  const device = await killAppWhileWriting();
  await press('Continue');
  await press('Save bake');

  const bake = await readStoredBake(device);
  expect(bake).toMatchObject({ rating: 4, modifications: [{ toValue: 380 }] });
  expect([...device.services.photoStorage.files.keys()]).toEqual([bake.photos[0].localUri]);
});

test('the Log names the half-written bake', async () => {
  await killAppWhileWriting();

  expect(screen.getByText('Your bake of Country Loaf isn’t saved yet.')).toBeOnTheScreen();
});

test('saving ends the offer', async () => {
  await killAppWhileWriting();
  await press('Continue');
  await press('Save bake');

  expect(screen.queryByText(DRAFT_OFFER)).not.toBeOnTheScreen();
});

test('discarding a draft ends the offer and deletes its photo file', async () => {
  const device = await killAppWhileWriting();
  await press('Continue');
  await press('Close');
  await press('Discard');

  expect(screen.queryByText(DRAFT_OFFER)).not.toBeOnTheScreen();
  expect(device.services.photoStorage.files.size).toBe(0);
});

test('Start over returns to the recipe’s values and deletes the photo file', async () => {
  const device = await killAppWhileWriting();
  await press('Continue');
  await press('Start over');
  await press('Discard');

  expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('350');
  expect(device.services.photoStorage.files.size).toBe(0);
});

test('another recipe does not restore the draft', async () => {
  const device = await killAppWhileWriting();
  await restartApp(device, `/bakes/new?recipeId=${otherRecipe.id}`);

  expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('350');
});

test('a draft whose recipe was deleted is saved unlinked', async () => {
  const device = await killAppWhileWriting();
  await deleteRecipe(device.database, recipe.id, 'keep');
  await press('Continue');
  await press('Save bake');

  expect(await readStoredBake(device)).toMatchObject({ recipeId: null, rating: 4 });
});

test('an invalid draft is ignored', async () => {
  const device = await renderApp('/log', { recipes: [recipe] });
  await saveDraft(device.database, buildNewBakeDraftKey(recipe.id), { weights: 7 });
  await restartApp(device, EDITOR_URL);

  expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('350');
});

test('a half-written edit is restored', async () => {
  const bake = buildBake(recipe);
  const device = await renderApp(`/bakes/${bake.id}/edit`, { recipes: [recipe], bakes: [bake] });
  await enterText('Notes', 'Better toasted');
  await restartApp(device, `/bakes/${bake.id}/edit`);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Better toasted');
});

test('an untouched editor leaves no draft after a cancelled photo picker', async () => {
  const device = await renderApp('/log');
  device.services.photoSource.pickFromLibrary = async () => ({ status: 'selected', uris: [] });
  await press('Log a bake');
  await press('Add photos from your library');
  await press('Close');
  await restartApp(device, '/log');

  expect(screen.queryByText(DRAFT_OFFER)).not.toBeOnTheScreen();
});

test('choosing a recipe is unsaved input that persists after the process is killed', async () => {
  const device = await renderApp('/bakes/new', { recipes: [recipe] });
  await press(/^Choose a recipe/);
  await press(/^Country Loaf/, 'radio');
  await restartApp(device, '/bakes/new');

  expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('350');
});

test('the Log discards a draft and its photo file without opening the editor', async () => {
  const device = await killAppWhileWriting();
  await press('Discard draft');
  await press('Discard');

  expect(screen.queryByText(DRAFT_OFFER)).not.toBeOnTheScreen();
  expect(device.services.photoStorage.files.size).toBe(0);
});

test('the Log keeps a draft when discarding is cancelled', async () => {
  await killAppWhileWriting();
  await press('Discard draft');
  await press('Cancel');

  expect(screen.getByText(DRAFT_OFFER)).toBeOnTheScreen();
});

test('an edit draft does not revert a later import of its bake', async () => {
  const bake = buildBake(recipe);
  const device = await renderApp(`/bakes/${bake.id}/edit`, { recipes: [recipe], bakes: [bake] });
  await enterText('Notes', 'Better toasted');
  const changes = { notes: 'Imported', photos: [buildPhoto()] };
  const importedBake = { ...bake, ...changes, updatedAt: '2027-06-01T00:00:00.000Z' };
  await importJournal(device.database, buildJournal({ bakes: [importedBake] }));

  await restartApp(device, `/bakes/${bake.id}/edit`);
  await press('Save bake');

  expect(await readStoredBake(device)).toMatchObject(changes);
});
