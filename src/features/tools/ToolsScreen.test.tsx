import { buildBake, buildRecipe } from '@dev/sample/builders';
import { press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test.each([
  ['Converter', '/converter'],
  ['Substitutions', '/substitutions'],
  ['Troubleshooting', '/troubleshooting'],
  ['Statistics', '/statistics'],
  ['Altitude', '/altitude'],
  ['Advisor', '/advisor'],
])('the %s tile opens %s', async (title, expectedPath) => {
  await renderApp('/tools', { isPro: true });
  await press(new RegExp(`^${title}\\.`));
  expect(screen).toHavePathname(expectedPath);
});

test.each(['Altitude', 'Advisor'])('the locked %s tile opens Upgrade', async (title) => {
  await renderApp('/tools');
  await press(new RegExp(`^${title}\\..*Locked, needs Pro$`));
  expect(screen).toHavePathname('/upgrade');
});

test('a Pro baker sees no lock', async () => {
  await renderApp('/tools', { isPro: true });
  expect(screen.queryByText('Pro')).not.toBeOnTheScreen();
});

test('the Statistics tile shows the count and average', async () => {
  const recipe = buildRecipe();
  const bakes = [3, 4].map((rating) => buildBake(recipe, { rating }));
  await renderApp('/tools', { recipes: [recipe], bakes });
  expect(screen.getByText('2 bakes, 3.5 stars on average')).toBeOnTheScreen();
});
