import { buildBake, buildIngredient, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { press, renderApp } from '@test/renderApp';
import { screen, within } from 'expo-router/testing-library';

const recipe = buildRecipe();
const compareUrl = `/compare?recipeId=${recipe.id}`;

/** One bake a day from 1 January, oldest first. */
function buildBakes(...fieldsList) {
  return fieldsList.map((fields, index) =>
    buildBake(fields.recipe ?? recipe, { bakedAt: `2027-01-0${index + 1}`, ...fields }),
  );
}

function openCompare(...fieldsList) {
  return renderApp(compareUrl, { recipes: [recipe], bakes: buildBakes(...fieldsList) });
}

function expectSides(baseline, target) {
  const labels = screen
    .getAllByRole('button', { name: /Choose another bake$/ })
    .map((button) => button.props.accessibilityLabel.split(',')[0]);
  expect(labels).toEqual([baseline, target]);
}

describe('differences', () => {
  test('acceptance 6: proof minutes of 60 and 90 are highlighted as changed', async () => {
    await openCompare({ rating: 5 }, { minutes: { Proof: 90 } });

    const row = screen.getByLabelText('Proof: Best 60 min, Latest 90 min, +30 min.');
    expect(within(row).getByTestId('change-highlight')).toBeOnTheScreen();
  });

  test('the answer has the change count and the rating difference', async () => {
    await openCompare({ rating: 5 }, { grams: { Water: 380 }, actualOvenTemp: 215 });

    expect(screen.getByText('2 changes · 2 stars lower')).toBeOnTheScreen();
    expect(
      screen.getByText('Your latest had 30 g more water and a cooler oven.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ grams: { Water: 380 } }, 'Water: Best 350 g (70.0%), Latest 380 g (76.0%), +30 g.'],
    [{ grams: { Flour: 550 } }, 'Hydration: Best 70.0%, Latest 63.6%, −6.4 pts.'],
    [{ grams: { Walnuts: 50 } }, 'Walnuts: Best none, Latest 50 g (10.0%), Added.'],
    [{ grams: { Salt: 0 } }, 'Salt: Best 10 g (2.0%), Latest none, Left out.'],
    [{ actualOvenTemp: 215 }, 'Oven: Best 230 °C, Latest 215 °C, −15 °C.'],
    [{ minutes: { Proof: 0 } }, 'Proof: Best 60 min, Latest Skipped, −60 min.'],
    [{ minutes: { Proof: 90 } }, 'Latest: 2 h 15 in total.'],
    [{ texts: ['Steam'] }, 'Steam: Latest only.'],
  ])('a screen reader reads %j as one sentence', async (fields, expectedSentence) => {
    await openCompare({ rating: 5 }, fields);

    expect(screen.getByLabelText(expectedSentence)).toBeOnTheScreen();
  });

  test('a batch change is distinguished from a formula change', async () => {
    await openCompare({ rating: 5 }, { grams: { Flour: 1000, Water: 760, Salt: 20 } });

    expect(screen.getByLabelText(/^Batch ×2: 2 ingredients scaled/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Salt: Best 10 g .* Latest 20 g .* scaled/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Water: .*70\.0%.*76\.0%.*\+6\.0 pts/)).toBeOnTheScreen();
  });

  test('unchanged rows are collapsed until they are opened', async () => {
    await openCompare({ rating: 5 }, { grams: { Water: 380 } });
    expect(screen.queryByText('Salt')).not.toBeOnTheScreen();

    await press('Ingredients: 2 unchanged');

    const row = screen.getByLabelText(/^Salt: .* unchanged\.$/);
    expect(within(row).queryByTestId('change-highlight')).not.toBeOnTheScreen();
  });

  test('both bakes’ notes are shown', async () => {
    await openCompare({ notes: 'Open crumb' }, { notes: 'Tight crumb' });

    expect(screen.getByText('Open crumb')).toBeOnTheScreen();
    expect(screen.getByText('Tight crumb')).toBeOnTheScreen();
  });
});

describe('choosing the pair', () => {
  test('it opens on the best against the latest', async () => {
    await openCompare({ rating: 3 }, { rating: 5 }, { rating: 5 }, { rating: 4 });

    expectSides('Best: 3 Jan', 'Latest: 4 Jan');
  });

  test('either side can be replaced from the picker', async () => {
    await openCompare({ rating: 2 }, { rating: 5 }, { rating: 4 });

    await press(/^Best: 2 Jan/);
    await press('1 Jan, 2 of 5 stars', 'radio');

    expectSides('Earlier: 1 Jan', 'Latest: 3 Jan');
  });

  test('picking the other side’s bake swaps the sides', async () => {
    await openCompare({ rating: 5 }, { rating: 4 });

    await press(/^Best: 1 Jan/);
    await press('2 Jan, 4 of 5 stars', 'radio');

    expectSides('Latest: 2 Jan', 'Best: 1 Jan');
  });

  test('swapping the sides reverses the differences', async () => {
    await openCompare({ rating: 5 }, { grams: { Water: 380 } });

    await press('Swap sides');

    expect(screen.getByText(/your best had 30 g less water/)).toBeOnTheScreen();
  });

  test('“Compare with…” keeps that bake on one side', async () => {
    const bakes = buildBakes({ rating: 2 }, { rating: 5 }, { rating: 4 });
    await renderApp(`/bakes/${bakes[0].id}`, { recipes: [recipe], bakes });

    await press('Compare with…');

    expectSides('Best: 2 Jan', 'Earlier: 1 Jan');
  });

  test('a photo opens full screen', async () => {
    const bakes = buildBakes({ rating: 5, photos: [buildPhoto()] }, {});
    await renderApp(compareUrl, { recipes: [recipe], bakes });

    await press('Open the photos of 1 Jan');

    expect(screen).toHavePathname(`/bakes/${bakes[0].id}/photos`);
  });
});

describe('states', () => {
  test('with no bakes it offers to log one', async () => {
    await openCompare();
    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();

    await press('Log a bake');

    expect(screen).toHavePathnameWithParams(`/bakes/new?recipeId=${recipe.id}`);
  });

  test('with one bake it asks for another', async () => {
    await openCompare({});

    expect(screen.getByText('One more bake to go')).toBeOnTheScreen();
  });

  test('with identical values it says so and shows the stars gained', async () => {
    await openCompare({ rating: 3 }, { rating: 5 });

    expect(screen.getByText(/^Nothing you recorded changed/)).toBeOnTheScreen();
    expect(screen.getByText('No changes · 2 stars higher')).toBeOnTheScreen();
  });

  test('a latest bake that rates highest is the new best', async () => {
    await openCompare({ rating: 4 }, { rating: 3 }, { rating: 5 });

    expectSides('Previous best: 1 Jan', 'Latest: 3 Jan');
    expect(screen.getByText('New best')).toBeOnTheScreen();
  });

  test('bakes with no photos have no photo buttons', async () => {
    await openCompare({}, {});

    expectSides('Previous best: 1 Jan', 'Latest: 2 Jan');
    expect(screen.queryByRole('button', { name: /^Open the photos/ })).not.toBeOnTheScreen();
  });

  test('with no flour row it shows grams without percentages', async () => {
    const ingredients = ['Egg whites', 'Sugar', 'Cocoa'].map((name) => buildIngredient(name, 100));
    const meringue = { ...recipe, ingredients };
    await openCompare({ recipe: meringue, rating: 5 }, { recipe: meringue, grams: { Sugar: 120 } });

    expect(screen.getByLabelText('Sugar: Best 100 g, Latest 120 g, +20 g.')).toBeOnTheScreen();
    expect(screen.getByText(/marked as flour/)).toBeOnTheScreen();
  });

  test('40 changed ingredients are all listed', async () => {
    const names = Array.from({ length: 40 }, (_, index) => `Stoneground heritage grain ${index}`);
    const longRecipe = { ...recipe, ingredients: names.map((name) => buildIngredient(name, 100)) };
    const grams = Object.fromEntries(names.map((name) => [name, 101]));
    await openCompare({ recipe: longRecipe }, { recipe: longRecipe, grams });

    expect(screen.getAllByLabelText(/^Stoneground .* \+1 g\.$/)).toHaveLength(40);
  });

  test.each([
    ['This bake has no recipe', { ...recipe, ingredients: [], stages: [] }],
    ['Its recipe was deleted', recipe],
  ])('an unlinked bake says why it cannot be compared: %s', async (expectedTitle, snapshot) => {
    const bake = buildBake(snapshot, { recipeId: null });
    await renderApp(`/compare?bakeId=${bake.id}`, { bakes: [bake] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a bake deleted while Compare is open is replaced by the default pair', async () => {
    const bakes = buildBakes({ rating: 2 }, { rating: 5 }, { rating: 4 });
    await renderApp(`/compare?bakeId=${bakes[0].id}`, { recipes: [recipe], bakes });

    await press(/^Earlier notes/);
    await press('More actions');
    await press(/^Delete/);

    expect(screen.getByText(/A bake you were comparing was deleted/)).toBeOnTheScreen();
    expectSides('Best: 2 Jan', 'Latest: 3 Jan');
  });

  test('an unknown recipe is not found', async () => {
    await renderApp('/compare?recipeId=unknown');

    expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
  });
});
