import { buildBake, buildRecipe } from '@dev/sample/builders';
import { enterText, flushUpdates, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

function buildRecipes(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildRecipe({ name: `Loaf ${String(index + 1).padStart(2, '0')}` }),
  );
}

function listShownNames() {
  return screen
    .queryAllByRole('button', { name: /\. Not baked yet$/ })
    .map((card) => card.props.accessibilityLabel.split('. ')[0]);
}

test('acceptance 1: a fresh install shows the empty state with an Add button', async () => {
  await renderApp('/');

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  await press('Add your first recipe');
  expect(screen.getByText('New recipe')).toBeOnTheScreen();
});

test('acceptance 4: Add opens Upgrade at 10 free recipes', async () => {
  await renderApp('/', { recipes: buildRecipes(10) });

  await press('Add recipe');

  expect(screen).toHavePathname('/upgrade');
});

test.each([
  { tier: 'a free baker with 9 recipes', count: 9, isPro: false },
  { tier: 'a Pro baker with 10 recipes', count: 10, isPro: true },
])('Add opens the editor for $tier', async ({ count, isPro }) => {
  await renderApp('/', { recipes: buildRecipes(count), isPro });

  await press('Add recipe');

  expect(screen.getByText('New recipe')).toBeOnTheScreen();
});

describe('a recipe baked on 3 and 9 May', () => {
  const recipe = buildRecipe();
  const earlier = buildBake(recipe, { bakedAt: '2026-05-03', rating: 5 });
  const later = buildBake(recipe, { bakedAt: '2026-05-09', rating: 2 });
  const journal = { recipes: [recipe], bakes: [earlier, later] };

  test('shows its category, average, bake count and last date', async () => {
    await renderApp('/', journal);

    expect(
      screen.getByLabelText('Country Loaf. Bread. Rated 3.5 on average. 2 bakes. Last on 9 May'),
    ).toBeOnTheScreen();
  });

  test('shows 3 May and a new average after the later bake is deleted', async () => {
    await renderApp('/', journal);
    act(() => router.push(`/bakes/${later.id}`));

    await press('More actions');
    await press(/^Delete/);

    expect(
      screen.getByLabelText('Country Loaf. Bread. Rated 5.0 on average. 1 bake. Last on 3 May'),
    ).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  const recipes = [
    buildRecipe({ name: 'Éclair', category: 'pastry' }),
    buildRecipe({ name: 'Rugbrød' }),
    buildRecipe({ name: '100% Rye' }),
    buildRecipe({ name: '100 Hour Rye Brownies', category: 'cake' }),
  ];

  test.each([
    ['eclair', 'Éclair'],
    ['rugbrod', 'Rugbrød'],
    ['100%', '100% Rye'],
    [' BROWNIES  rye', '100 Hour Rye Brownies'],
  ])('"%s" finds only %s', async (searchText, name) => {
    await renderApp('/', { recipes });

    await enterText('Search recipes', searchText);

    expect(listShownNames()).toEqual([name]);
  });

  test('a category narrows the search', async () => {
    await renderApp('/', { recipes });

    await enterText('Search recipes', 'rye');
    await press('Bread', 'radio');

    expect(listShownNames()).toEqual(['100% Rye']);
  });

  test('a search with no result offers all recipes again', async () => {
    await renderApp('/', { recipes });

    await enterText('Search recipes', '_');
    expect(screen.getByText('No recipes match')).toBeOnTheScreen();
    await press('Show all recipes');

    expect(listShownNames()).toHaveLength(4);
  });
});

test('scrolling reaches a recipe on the second page', async () => {
  await renderApp('/', { recipes: buildRecipes(25), isPro: true });

  for (const y of [1200, 1700]) {
    fireEvent.scroll(screen.getAllByText(/^Loaf/)[0], {
      nativeEvent: { contentOffset: { x: 0, y } },
    });
    await flushUpdates();
  }

  expect(screen.getByText('Loaf 25')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const device = await createTestDevice({ recipes: [buildRecipe()] });
  device.connection.failStatements((sql) => sql.includes('coverPhoto'));
  await launchApp(device, '/');
  device.connection.failStatements(null);

  await press('Try again');

  expect(listShownNames()).toEqual(['Country Loaf']);
});

describe('after the app is killed with a new recipe half written', () => {
  beforeEach(async () => {
    const device = await renderApp('/recipes/new');
    await enterText('Name', 'Focaccia');
    await enterText('Ingredient 1, grams', '50');
    await restartApp(device);
  });

  test('Continue reopens it with its input', async () => {
    expect(screen.getByText('“Focaccia” isn’t saved yet.')).toBeOnTheScreen();

    await press('Continue');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Focaccia');
    expect(screen.getByLabelText('Ingredient 1, grams')).toHaveDisplayValue('50');
  });

  test('discarding it ends the offer', async () => {
    await press('Continue');

    await press('Close');
    await press('Discard');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Continue')).not.toBeOnTheScreen();
  });

  test('saving it ends the offer', async () => {
    await press('Continue');
    await enterText('Ingredient 1, name', 'Flour');

    await press('Save recipe');
    await press('Back');

    expect(listShownNames()).toEqual(['Focaccia']);
    expect(screen.queryByText('Continue')).not.toBeOnTheScreen();
  });
});
