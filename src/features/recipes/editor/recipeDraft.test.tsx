import { buildRecipe } from '@dev/sample/builders';
import { enterText, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

import { saveDraft } from '@/db/drafts';
import { saveRecipe } from '@/db/recipes';

import { buildDraftKey } from './recipeDraft';

const recipe = buildRecipe();
const editUrl = `/recipes/${recipe.id}/edit`;

test('Close asks before discarding input', async () => {
  await renderApp('/recipes/new');
  await enterText('Name', 'Focaccia');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Focaccia');
});

test('an untouched form closes with no question', async () => {
  await renderApp(editUrl, { recipes: [recipe] });

  await press('Close');

  expect(screen).toHavePathname('/');
});

test('an untouched form leaves no draft', async () => {
  const device = await renderApp(editUrl, { recipes: [recipe] });

  await restartApp(device, editUrl);

  expect(screen.queryByText('Start over')).not.toBeOnTheScreen();
});

test('an edit persists after the process is killed', async () => {
  const device = await renderApp(editUrl, { recipes: [recipe] });
  await enterText('Stage 1, minutes', '30');

  await restartApp(device, editUrl);

  expect(screen.getByLabelText('Stage 1, minutes')).toHaveDisplayValue('30');
});

test('Start over returns to the saved recipe', async () => {
  const device = await renderApp(editUrl, { recipes: [recipe] });
  await enterText('Name', 'Renamed');
  await restartApp(device, editUrl);

  await press('Start over');
  await press('Discard');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Country Loaf');
});

test('a draft in an unknown shape is ignored', async () => {
  const device = await createTestDevice();
  await saveDraft(device.database, buildDraftKey(null), { name: 'Old', ingredients: 3 });

  await launchApp(device, '/recipes/new');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('the list discards a draft without opening the editor', async () => {
  const device = await renderApp('/recipes/new');
  await enterText('Name', 'Focaccia');
  await restartApp(device);

  await press('Discard draft');
  await press('Discard');

  expect(screen.queryByText(/isn’t saved yet/)).not.toBeOnTheScreen();
});

test('an edit draft is ignored after its recipe has changed', async () => {
  const device = await renderApp(editUrl, { recipes: [recipe] });
  await enterText('Name', 'Renamed');
  const updatedAt = '2027-06-01T00:00:00.000Z';
  await saveRecipe(device.database, { ...recipe, name: 'Newer Loaf', updatedAt });

  await restartApp(device, editUrl);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Newer Loaf');
});
