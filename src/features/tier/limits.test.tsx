import { buildBake, buildRecipe } from '@dev/sample/builders';
import { buyPro, revokePro } from '@test/proSteps';
import { enterText, press, renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

const recipe = buildRecipe();

function buildJournal(recipeCount: number, bakeCount: number) {
  const otherRecipes = Array.from({ length: recipeCount - 1 }, (_, index) =>
    buildRecipe({ name: `Recipe ${index + 1}` }),
  );
  const bakes = Array.from({ length: bakeCount }, (_, index) =>
    buildBake(recipe, {
      rating: index === 0 ? 5 : 3,
      bakedAt: index === 0 ? '2027-01-02' : '2027-01-09',
    }),
  );
  return { recipes: [recipe, ...otherRecipes], bakes };
}

const fullJournal = buildJournal(10, 20);
const [bestBake] = fullJournal.bakes;

describe('the free limits', () => {
  test.each(['/recipes/new', '/bakes/new'])('%s opens for the last free record', async (path) => {
    await renderApp(path, buildJournal(9, 19));
    expect(screen).toHavePathname(path);
  });

  test.each([
    ['/recipes/new', 'recipes'],
    ['/bakes/new', 'bakes'],
    [`/bakes/new?recipeId=${recipe.id}&sourceBakeId=${bestBake.id}`, 'bakes'],
  ])('link %# opens Upgrade at the limit', async (url, reason) => {
    await renderApp(url, fullJournal);
    expect(screen).toHavePathname('/upgrade');
    expect(screen).toHaveSearchParams({ reason, next: url });
  });

  test.each([
    ['Recipes', '/', ['Add recipe']],
    ['Log', '/log', ['Log a bake']],
    ['Recipe detail', `/recipes/${recipe.id}`, ['Log a bake']],
    ['Compare', `/compare?recipeId=${recipe.id}`, ['Bake the best again', 'Log a bake']],
    ['Bake detail', `/bakes/${bestBake.id}`, [/^Bake this again/, 'Log a bake']],
  ])('creating from %s opens Upgrade at the limit', async (_, url, buttonNames) => {
    await renderApp(url, fullJournal);
    for (const name of buttonNames) await press(name);
    expect(screen).toHavePathname('/upgrade');
  });

  test('a full recipe list does not block a bake', async () => {
    await renderApp('/bakes/new', buildJournal(10, 0));
    expect(screen).toHavePathname('/bakes/new');
  });

  test('saving the last free bake blocks the next one', async () => {
    await renderApp(`/bakes/new?recipeId=${recipe.id}`, buildJournal(1, 19));
    await press(/^4 of 5 stars/, 'radio');
    await press('Save bake');
    await press('Log a bake');
    expect(screen).toHavePathname('/upgrade');
  });

  test('deleting a bake allows another', async () => {
    await renderApp('/log', fullJournal);
    await press(/^Country Loaf\. 3 of 5 stars/);
    await press('More actions');
    await press(/^Delete bake/);
    await press('Log a bake');
    expect(screen).toHavePathname('/bakes/new');
  });

  test('closing Upgrade returns to where the baker was', async () => {
    await renderApp('/log', fullJournal);
    await press('Log a bake');
    await press('Close');
    expect(screen).toHavePathname('/log');
  });

  test('a purchase continues to the form with its parameters', async () => {
    await renderApp(`/bakes/new?recipeId=${recipe.id}&factor=2`, fullJournal);
    await buyPro();
    expect(screen.getByLabelText('Water, grams')).toHaveDisplayValue('700');
  });
});

describe.each(['altitude', 'advisor'])('a link to the Pro screen /%s', (feature) => {
  test('opens Upgrade for a free baker', async () => {
    await renderApp(`/${feature}`);
    expect(screen).toHavePathname('/upgrade');
    expect(screen).toHaveSearchParams({ reason: feature, next: `/${feature}` });
  });

  test('opens for a Pro baker', async () => {
    await renderApp(`/${feature}`, { isPro: true });
    expect(screen).toHavePathname(`/${feature}`);
  });
});

describe('after Pro lapses with records past the limit', () => {
  const largeJournal = buildJournal(12, 25);
  const lastRecipe = largeJournal.recipes.at(-1);
  const lastBake = largeJournal.bakes.at(-1);

  async function openAfterLapse(url: string) {
    const device = await renderApp('/', { ...largeJournal, isPro: true });
    await revokePro(device);
    await restartApp(device, url);
  }

  test.each(['/recipes/new', '/bakes/new'])('%s opens Upgrade', async (path) => {
    await openAfterLapse(path);
    expect(screen).toHavePathname('/upgrade');
  });

  test.each([
    ['/', '12 recipes'],
    ['/log', '25 bakes'],
  ])('%s still counts %s', async (path, expectedLabel) => {
    await openAfterLapse(path);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('a recipe can be read and edited', async () => {
    await openAfterLapse(`/recipes/${lastRecipe.id}`);
    await press('More actions');
    await press(/^Edit recipe/);
    await enterText('Name', 'Seeded Rye');
    await press('Save recipe');
    expect(screen.getByRole('heading', { name: 'Seeded Rye' })).toBeOnTheScreen();
  });

  test('a bake can be read and edited', async () => {
    await openAfterLapse(`/bakes/${lastBake.id}`);
    await press('Edit');
    await enterText('Notes', 'Better on day two.');
    await press('Save bake');
    expect(screen.getByText('Better on day two.')).toBeOnTheScreen();
  });

  test('a form that was already open can still be saved', async () => {
    const device = await renderApp(`/bakes/new?recipeId=${recipe.id}`, {
      ...largeJournal,
      isPro: true,
    });
    await press(/^4 of 5 stars/, 'radio');
    await revokePro(device);
    await press('Save bake');
    expect(screen.getByText('26 bakes')).toBeOnTheScreen();
  });
});
