import { buildBake, buildRecipe } from '@dev/sample/builders';
import { press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

const recipe = buildRecipe();
const bakes = [
  buildBake(recipe, { bakedAt: '2027-01-01', rating: 3 }),
  buildBake(recipe, { bakedAt: '2027-01-02', rating: 5, grams: { Water: 380 } }),
  buildBake(recipe, { bakedAt: '2027-01-03', rating: 4, grams: { Water: 380, Salt: 12 } }),
];
const historyUrl = `/recipes/${recipe.id}/history`;

test('each bake shows what changed from the one before and how the rating moved', async () => {
  await renderApp(historyUrl, { recipes: [recipe], bakes });

  const labels = screen
    .getAllByRole('button', { name: /^Compare \d/ })
    .map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual([
    'Compare 3 Jan with 2 Jan: Salt +2 g, 1 star lower',
    'Compare 2 Jan with 1 Jan: Water +30 g, 2 stars higher',
  ]);
});

test('the best bake is marked', async () => {
  await renderApp(historyUrl, { recipes: [recipe], bakes });

  expect(screen.getByRole('button', { name: '2 Jan, 5 of 5 stars, Best' })).toBeOnTheScreen();
});

test('a row opens its own comparison', async () => {
  await renderApp(historyUrl, { recipes: [recipe], bakes });

  await press(/^Compare 2 Jan with 1 Jan/);

  expect(screen.getByText(/your best had 30 g more water/)).toBeOnTheScreen();
});

test('with no bakes it says so', async () => {
  await renderApp(historyUrl, { recipes: [recipe] });

  expect(screen.getByText('No bakes yet')).toBeOnTheScreen();
});

test('the summary card on Recipe detail opens Compare in one tap', async () => {
  await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe], bakes });

  await press('Compare. Best against latest: 1 change, 1 star lower. 2 Jan and 3 Jan');

  expect(screen.getByText(/your latest had 2 g more salt/)).toBeOnTheScreen();
});
