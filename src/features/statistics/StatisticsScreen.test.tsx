import { buildBake, buildRecipe } from '@dev/sample/builders';
import { buyPro } from '@test/proSteps';
import { flushUpdates, launchApp, press, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

const loaf = buildRecipe();
const cookies = buildRecipe({ name: 'Cookies', category: 'cookie' });
const recipes = [loaf, cookies];
const bakes = [
  buildBake(loaf, { bakedAt: '2026-12-05', rating: 2 }),
  buildBake(loaf, { bakedAt: '2027-01-09', rating: 4 }),
  buildBake(cookies, { bakedAt: '2027-01-03', rating: 5 }),
];

test('with no bakes, it offers to log one', async () => {
  await renderApp('/statistics');
  await press('Log a bake');
  expect(screen).toHavePathname('/bakes/new');
});

test('acceptance 12: a deleted bake disappears from Statistics', async () => {
  await renderApp('/statistics', { recipes, bakes, isPro: true });
  act(() => router.push(`/bakes/${bakes[2].id}`));
  await flushUpdates();
  await press('More actions');
  await press('Delete bake');
  expect(screen.getByLabelText(/^2 bakes logged, .* 3\.0 stars$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/January 2027: 1 bake\./)).toBeOnTheScreen();
  expect(screen.queryByText('Cookies')).not.toBeOnTheScreen();
});

describe('for a free baker', () => {
  test('shows the count and average', async () => {
    await renderApp('/statistics', { recipes, bakes });
    expect(screen.getByLabelText(/^3 bakes logged, .* 3\.7 stars$/)).toBeOnTheScreen();
  });

  test('the preview holds no chart and no recipe', async () => {
    await renderApp('/statistics', { recipes, bakes });
    expect(screen.queryByRole('img')).not.toBeOnTheScreen();
    expect(screen.queryByText(/Country Loaf|Cookies/)).not.toBeOnTheScreen();
  });

  test('a purchase returns to the charts', async () => {
    await renderApp('/statistics', { recipes, bakes });
    await press('Unlock full statistics');
    await buyPro();
    expect(screen.getByRole('img', { name: /^Rating of Country Loaf/ })).toBeOnTheScreen();
  });
});

describe('for a Pro baker', () => {
  const options = { recipes, bakes, isPro: true };

  test('charts the most baked recipe first', async () => {
    await renderApp('/statistics', options);
    const summary =
      /^Rating of Country Loaf over 2 bakes, from 2 stars on 5 Dec to 4 stars on 9 Jan/;
    expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
  });

  test('charts a chosen recipe that has one bake', async () => {
    await renderApp('/statistics', options);
    await press('Recipe: Country Loaf');
    await press(/^Cookies/, 'radio');
    expect(screen.getByLabelText('Rating of Cookies: 5 stars on 3 Jan')).toBeOnTheScreen();
  });

  test('counts the bakes of each month', async () => {
    await renderApp('/statistics', options);
    const summary = 'Bakes per month. December 2026: 1 bake. January 2027: 2 bakes.';
    expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
  });

  test('pages back to earlier months', async () => {
    const oldBake = buildBake(loaf, { bakedAt: '2025-06-01' });
    await renderApp('/statistics', { ...options, bakes: [oldBake] });
    await press('Earlier months');
    expect(screen.getByLabelText('Bakes per month. June 2025: 1 bake.')).toBeOnTheScreen();
  });

  test('the highest rated recipe ranks first and opens', async () => {
    await renderApp('/statistics', options);
    await press('Number 1, Cookies, 5.0 stars on average over 1 bake');
    expect(screen).toHavePathname(`/recipes/${cookies.id}`);
  });

  test('explains the missing rating chart when no bake has a recipe', async () => {
    await renderApp('/statistics', { ...options, recipes: [] });
    expect(screen.getByText(/^Link a bake to one of your recipes/)).toBeOnTheScreen();
  });

  test('Try again loads the charts after a failed read', async () => {
    const device = await createTestDevice(options);
    device.connection.failStatements((sql) => sql.includes('ntile'));
    await launchApp(device, '/statistics');
    device.connection.failStatements(null);
    await press('Try again');
    expect(screen.getByText('Top recipes')).toBeOnTheScreen();
  });
});
