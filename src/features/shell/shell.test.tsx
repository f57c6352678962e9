import { buildRecipe } from '@dev/sample/builders';
import { launchApp, press, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

import * as formula from '@/lib/formula';

const recipe = buildRecipe();

afterEach(() => jest.restoreAllMocks());

test('the tab bar opens each tab', async () => {
  await renderApp('/');

  for (const name of ['Log', 'Timers', 'Tools', 'Profile', 'Recipes']) {
    await press(name, 'tab');
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a database that cannot be opened is reported, and opens whole on retry', async () => {
  const device = await createTestDevice({ recipes: [recipe] });
  device.connection.failStatements(() => true);
  await launchApp(device, '/');
  expect(screen.getByText('Your journal couldn’t be opened')).toBeOnTheScreen();

  device.connection.failStatements(null);
  await press('Try again');

  expect(screen.getByText(recipe.name)).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const device = await createTestDevice();
  await device.connection.executeScript('PRAGMA user_version = 99');

  await launchApp(device, '/');

  expect(screen.getByText('Update Crumbnote')).toBeOnTheScreen();
});

test('a failed read offers a retry', async () => {
  const device = await renderApp('/', { recipes: [recipe] });
  device.connection.failStatements(() => true);
  await press(new RegExp(recipe.name));
  expect(screen.getByText('This couldn’t be loaded')).toBeOnTheScreen();

  device.connection.failStatements(null);
  await press('Try again');

  expect(screen.getByText('350 g')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, which leads back into the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp('/', { recipes: [recipe] });
  const spy = jest.spyOn(formula, 'computeHydration').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await press(new RegExp(recipe.name));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  spy.mockRestore();
  await press('Try again');

  expect(screen.getByText(recipe.name)).toBeOnTheScreen();
});

test('an unknown link leads back to Recipes', async () => {
  await renderApp('/no-such-screen');

  await press('Go to Recipes');

  expect(screen).toHavePathname('/');
});
