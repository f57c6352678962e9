import { enterText, press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

async function enterElevation(text: string, unitName: 'Feet' | 'Metres') {
  await renderApp('/altitude', { isPro: true });
  await press(unitName, 'radio');
  await enterText('Your elevation', text);
}

test('acceptance 10: 5000 ft shows +15 °F and reduced leavening', async () => {
  await enterElevation('5000', 'Feet');
  expect(screen.getByText('+15 °F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leavening: ⅛–¼ tsp less per tsp')).toBeOnTheScreen();
});

test('914 m needs no adjustment', async () => {
  await enterElevation('914', 'Metres');
  expect(screen.getByText('No adjustment needed')).toBeOnTheScreen();
});

test('915 m raises the oven by 8 °C', async () => {
  await enterElevation('915', 'Metres');
  expect(screen.getByLabelText('Oven: +15 °F or +8 °C')).toBeOnTheScreen();
});

test('6,000 ft doubles the sugar and liquid changes', async () => {
  await enterElevation('6,000', 'Feet');
  expect(screen.getByLabelText('Sugar: 2 tbsp less per cup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Liquid: 2–4 tbsp more per cup')).toBeOnTheScreen();
});

test('a typed unit overrides the selected one', async () => {
  await enterElevation('1500 m', 'Feet');
  expect(screen.getByText('At 4,921 ft · 1,500 m')).toBeOnTheScreen();
});

test.each([
  ['high', 'Enter the elevation as a number, like 1500.'],
  ['50000', 'Use -1,500 to 18,000 ft.'],
])('"%s" gets a message at the field', async (text, expectedMessage) => {
  await enterElevation(text, 'Feet');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
