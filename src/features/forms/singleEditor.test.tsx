import { buildBake, buildRecipe } from '@dev/sample/builders';
import { rateAndSaveBake, readStoredBake } from '@test/bakeEditor';
import { enterText, flushUpdates, press, renderApp, restartApp } from '@test/renderApp';
import { suspendAppForMinutes } from '@test/timers';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

const recipe = buildRecipe();
const RECIPE_URL = `/recipes/${recipe.id}`;

async function openLink(url: string) {
  act(() => router.push(url));
  await flushUpdates();
}

describe('the alert of a last-stage timer', () => {
  async function startLastStageAndEditRecipe() {
    const device = await renderApp(RECIPE_URL, { recipes: [recipe] });
    await press(/^Start stage timer: Bake/);
    await openLink(`${RECIPE_URL}/edit`);
    return device;
  }

  test('does not offer to log a bake over an editor', async () => {
    await suspendAppForMinutes(await startLastStageAndEditRecipe(), 45);

    expect(screen.getByRole('button', { name: 'Dismiss timer' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Log/ })).not.toBeOnTheScreen();
  });

  test('offers to log a bake once the editor has closed', async () => {
    const device = await startLastStageAndEditRecipe();
    await press('Close');
    await suspendAppForMinutes(device, 45);

    await press('Log a bake');

    expect(screen).toHavePathname('/bakes/new');
  });
});

describe('a second editor', () => {
  test('closes, and says why', async () => {
    await renderApp('/recipes/new');
    await enterText('Name', 'Focaccia');

    await openLink('/bakes/new');

    expect(screen).toHavePathname('/recipes/new');
    expect(screen.getByText(/^Save or close/)).toBeOnTheScreen();
  });

  test('keeps the draft that it shares with the first', async () => {
    const device = await renderApp('/recipes/new');
    await enterText('Name', 'Focaccia');

    await openLink('/recipes/new');
    await restartApp(device, '/recipes/new');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Focaccia');
  });

  test('leaves the first able to save', async () => {
    const device = await renderApp(`/bakes/new?recipeId=${recipe.id}`, { recipes: [recipe] });
    await enterText('Notes', 'Open crumb');

    await openLink(`${RECIPE_URL}/edit`);
    await rateAndSaveBake();

    expect(await readStoredBake(device)).toMatchObject({ notes: 'Open crumb' });
  });

  test('closes when another screen covers the first', async () => {
    const bake = buildBake(recipe);
    await renderApp('/recipes/new', { recipes: [recipe], bakes: [bake] });
    await openLink(`/bakes/${bake.id}`);

    await openLink(`/bakes/${bake.id}/edit`);

    expect(screen).toHavePathname(`/bakes/${bake.id}`);
  });
});
