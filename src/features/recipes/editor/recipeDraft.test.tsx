import { buildRecipe } from '@dev/sample/builders';
import { enterText, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

import { saveDraft } from '@/db/drafts';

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

test('an edit survives the app being killed', async () => {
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
