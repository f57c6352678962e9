import { buildBake, buildRecipe } from '@dev/sample/builders';
import { rateAndSaveBake } from '@test/bakeEditor';
import { enterText, press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

const loaf = buildRecipe();
const cookies = buildRecipe({ name: 'Cookies', category: 'cookie' });
const journal = {
  recipes: [loaf, cookies],
  bakes: [
    buildBake(loaf, { bakedAt: '2026-12-12', rating: 4 }),
    buildBake(loaf, { bakedAt: '2027-01-09', rating: 3, grams: { Water: 380 } }),
    buildBake(cookies, { bakedAt: '2027-01-04', rating: 5 }),
  ],
};

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: / of 5 stars\. / })
    .map((row) => row.props.accessibilityLabel);
}

function listRowTitles() {
  return listRowLabels().map((label) => label.slice(0, label.indexOf(' of 5')));
}

async function filterByRecipe(name: RegExp) {
  await press(/^Filter by recipe/);
  await press(name, 'radio');
}

async function filterByRating(name: string) {
  await press(/^Filter by rating/);
  await press(name, 'radio');
}

test('an empty Log invites the first bake', async () => {
  await renderApp('/log');
  expect(screen.getByText('Log your first bake')).toBeOnTheScreen();

  await press('Log a bake');
  expect(screen).toHavePathname('/bakes/new');
});

test('bakes are listed newest first', async () => {
  await renderApp('/log', journal);

  expect(listRowTitles()).toEqual(['Country Loaf. 3', 'Cookies. 5', 'Country Loaf. 4']);
});

test('each month has one heading, with its year unless it is this year', async () => {
  await renderApp('/log', journal);

  expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('a row says what was changed', async () => {
  await renderApp('/log', journal);

  expect(screen.getByText('Water +30 g')).toBeOnTheScreen();
});

test('only a recipe with two bakes or more has a Best', async () => {
  await renderApp('/log', journal);

  expect(listRowLabels().filter((label) => label.includes('Best'))).toEqual([
    expect.stringContaining('Country Loaf. 4 of 5'),
  ]);
});

test('the header counts the free bakes', async () => {
  await renderApp('/log', journal);

  expect(screen.getByText('3 of 20 free bakes')).toBeOnTheScreen();
});

test('the recipe filter keeps that recipe’s bakes', async () => {
  await renderApp('/log', journal);
  await filterByRecipe(/^Cookies/);

  expect(listRowTitles()).toEqual(['Cookies. 5']);
});

test('the rating filter keeps that rating and higher', async () => {
  await renderApp('/log', journal);
  await filterByRating('4 stars and up');

  expect(listRowTitles()).toEqual(['Cookies. 5', 'Country Loaf. 4']);
});

test('filters that match nothing can be cleared', async () => {
  await renderApp('/log', journal);
  await filterByRecipe(/^Country Loaf/);
  await filterByRating('5 stars');
  expect(screen.getByText('No bakes match')).toBeOnTheScreen();

  await press('Clear filters');
  expect(listRowTitles()).toHaveLength(3);
});

test('saving a bake clears a filter that would hide it', async () => {
  await renderApp('/log', journal);
  await filterByRating('5 stars');
  await press('Log a bake');
  await enterText('Or name this bake', 'Scones');
  await rateAndSaveBake(2);

  expect(screen.getByRole('button', { name: 'Filter by rating: Any rating' })).toBeOnTheScreen();
  expect(listRowTitles()).toContain('Scones. 2');
});

test('a backdated bake is shown at the top after it is saved', async () => {
  const bakes = [3, 4, 5].map((rating) => buildBake(loaf, { bakedAt: '2027-01-10', rating }));
  await renderApp('/bakes/new', { recipes: [loaf], bakes });
  await enterText('Or name this bake', 'Scones');
  await press(/^Baked on/);
  await press('Yesterday', 'radio');
  await rateAndSaveBake(2);

  expect(screen.getByText('Just logged · January')).toBeOnTheScreen();
  expect(listRowTitles()[0]).toBe('Scones. 2');
});
