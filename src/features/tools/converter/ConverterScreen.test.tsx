import { enterText, press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

describe('ingredients', () => {
  async function selectUnit(side: 'From' | 'To', unitName: string) {
    await press(new RegExp(`^${side}:`));
    await press(unitName, 'radio');
  }

  test('1 cup of butter is 227 g, 8.0 oz and 0.5 lb', async () => {
    await renderApp('/converter');
    await enterText('Amount', '1');
    await press('Ingredient: Flour');
    await press(/^Butter\./, 'radio');
    expect(screen.getByLabelText('1 cup · Butter: 227 g. 8.0 oz · 0.5 lb')).toBeOnTheScreen();
  });

  test('after a swap, 160 g of flour shows as a decimal and as a kitchen measure', async () => {
    await renderApp('/converter');
    await press('Swap units');
    await enterText('Amount', '160');
    expect(screen.getByLabelText('160 g · Flour: 1.33 cups. About 1⅓ cups')).toBeOnTheScreen();
  });

  test('a fraction chip replaces the fraction and keeps the whole number', async () => {
    await renderApp('/converter');
    await enterText('Amount', '2.25');
    await press('Use the fraction ½');
    expect(screen.getByText('300 g')).toBeOnTheScreen();
  });

  test('"1 kg" is not read as cups', async () => {
    await renderApp('/converter');
    await enterText('Amount', '1 kg');
    expect(screen.getByText('Enter the amount in cups as a number.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount below')).toBeOnTheScreen();
  });

  test('a negative amount gets a range message', async () => {
    await renderApp('/converter');
    await enterText('Amount', '-5');
    expect(screen.getByText('Use an amount from 0 to 100,000.')).toBeOnTheScreen();
  });

  test('two volumes need no ingredient', async () => {
    await renderApp('/converter');
    await selectUnit('To', 'Tablespoons');
    expect(screen.queryByRole('button', { name: /^Ingredient:/ })).not.toBeOnTheScreen();
  });

  test('choosing the unit of the other side swaps the two', async () => {
    await renderApp('/converter');
    await selectUnit('From', 'Grams');
    expect(screen.getByRole('button', { name: 'To: cups' })).toBeOnTheScreen();
  });

  test('the ingredient search matches alternative names', async () => {
    await renderApp('/converter');
    await press('Ingredient: Flour');
    await enterText('Search ingredients', 'powdered');
    expect(screen.getByRole('radio', { name: /per cup$/ })).toHaveAccessibleName(/^Icing sugar/);
  });

  test('a comma-decimal phone reads and shows commas', async () => {
    await renderApp('/converter', { locale: { decimalSeparator: ',' } });
    await enterText('Amount', '1,5');
    expect(screen.getByText('6,3 oz · 0,4 lb')).toBeOnTheScreen();
  });

  test('the amount is kept after switching to Temperature and back', async () => {
    await renderApp('/converter');
    await enterText('Amount', '2');
    await press('Temperature', 'radio');
    await press('Ingredients', 'radio');
    expect(screen.getByText('240 g')).toBeOnTheScreen();
  });
});

describe('temperature', () => {
  async function openTemperature(tempUnit = 'C') {
    await renderApp('/converter', { locale: { tempUnit } });
    await press('Temperature', 'radio');
  }

  test('acceptance 7: 180 °C shows 356 °F', async () => {
    await openTemperature();
    await enterText('Degrees', '180');
    expect(screen.getByText('356 °F')).toBeOnTheScreen();
  });

  test('"-5" is a valid temperature', async () => {
    await openTemperature();
    await enterText('Degrees', '-5');
    expect(screen.getByText('23 °F')).toBeOnTheScreen();
  });

  test('the sign button makes a temperature negative without a minus key', async () => {
    await openTemperature();
    await enterText('Degrees', '18');
    await press('Switch between above and below zero');
    expect(screen.getByText('-0.4 °F')).toBeOnTheScreen();
  });

  test('a sign with no digits yet is not an error', async () => {
    await openTemperature();
    await press('Switch between above and below zero');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('a Fahrenheit baker gets the nearest Celsius oven setting', async () => {
    await openTemperature('F');
    await press('350 °F', 'radio');
    expect(screen.getByLabelText('350 °F: 176.7 °C. Set the oven to 180 °C')).toBeOnTheScreen();
  });

  test('"350 F" is not read as Celsius', async () => {
    await openTemperature();
    await enterText('Degrees', '350 F');
    expect(screen.getByText('Enter the temperature in °C as a number.')).toBeOnTheScreen();
  });
});
