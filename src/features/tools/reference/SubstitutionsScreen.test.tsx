import { enterText, press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

const SEARCH_LABEL = 'What are you out of?';

test('a search shows the swap with its ratio and note', async () => {
  await renderApp('/substitutions');
  await enterText(SEARCH_LABEL, 'cake flour');
  expect(screen.getByText('1 cup = 14 tbsp flour + 2 tbsp cornstarch')).toBeOnTheScreen();
  expect(screen.getByText(/^Sift them together/)).toBeOnTheScreen();
});

test('a category hides the other swaps', async () => {
  await renderApp('/substitutions');
  await press('Sugars', 'radio');
  expect(screen.getByText('Brown sugar')).toBeOnTheScreen();
  expect(screen.queryByText('Buttermilk')).not.toBeOnTheScreen();
});

test('a search with no result offers the whole list again', async () => {
  await renderApp('/substitutions');
  await enterText(SEARCH_LABEL, 'saffron');
  await press('Show everything');
  expect(screen.getByText('Milk and lemon juice')).toBeOnTheScreen();
});
