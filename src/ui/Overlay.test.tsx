import { press, renderApp } from '@test/renderApp';
import { startQuickTimer, suspendAppForMinutes } from '@test/timers';
import { screen } from 'expo-router/testing-library';

test('an open sheet hides the screen from screen readers', async () => {
  await renderApp('/converter');

  await press('Ingredient: Flour');

  expect(screen.queryByRole('button', { name: 'Swap units' })).toBeNull();
});

test('closing the sheet exposes the screen again', async () => {
  await renderApp('/converter');
  await press('Ingredient: Flour');

  await press('Close');

  expect(screen.getByRole('button', { name: 'Swap units' })).toBeOnTheScreen();
});

test('a dialog hides the sheet below it from screen readers', async () => {
  const device = await renderApp('/timers');
  await startQuickTimer(5);
  await press('Tools', 'tab');
  await press(/^Converter/);
  await press('Ingredient: Flour');

  await suspendAppForMinutes(device, 5);

  expect(screen.getByRole('heading', { name: 'Time’s up: 5 min timer' })).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});
