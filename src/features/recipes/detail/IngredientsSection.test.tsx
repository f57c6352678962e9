import { buildIngredient, buildRecipe } from '@dev/sample/builders';
import { enterText, press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import type { Ingredient } from '@/lib/recipe';

const FLOUR = buildIngredient('Flour', 500, 'flour');
const WATER = buildIngredient('Water', 350, 'water');

async function openRecipeWith(...ingredients: Ingredient[]) {
  const recipe = buildRecipe({ ingredients });
  await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe] });
}

async function applyScale(fieldLabel: string, text: string) {
  await press('Scale');
  await enterText(fieldLabel, text);
  await press('Apply');
}

describe('Baker’s %', () => {
  test('acceptance 2: Baker’s % shows flour at 100.0% and water at 70.0%', async () => {
    await openRecipeWith(FLOUR, WATER);

    await press('Baker’s %', 'switch');

    expect(screen.getByLabelText('Flour, 500 g, 100.0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Water, 350 g, 70.0%')).toBeOnTheScreen();
  });

  test('asks for a flour when no row is marked', async () => {
    await openRecipeWith(WATER);

    await press('Baker’s %', 'switch');

    expect(screen.getByText('Mark at least one flour')).toBeOnTheScreen();
  });

  test('the flour total is 100% when its rows round to less', async () => {
    await openRecipeWith(
      ...['Rye', 'Spelt', 'Wheat'].map((name) => buildIngredient(name, 100, 'flour')),
    );

    await press('Baker’s %', 'switch');

    expect(screen.getAllByText('33.3%')).toHaveLength(3);
    expect(screen.getByText('Flour 300 g · 100%')).toBeOnTheScreen();
  });
});

describe('published formulas', () => {
  // Each row is a name, its grams, and the source's printed percentage to one decimal.
  const FORMULAS = {
    // github.com/hendricius/the-sourdough-framework, CC BY-SA 4.0.
    'whole rye sourdough': [
      ['Whole rye flour', 1000, '100.0%'],
      ['Water', 800, '80.0%'],
      ['Sourdough starter', 200, '20.0%'],
      ['Salt', 20, '2.0%'],
    ],
    // github.com/hendricius/the-bread-code, MIT.
    Mischbrot: [
      ['Rye flour', 250, '50.0%'],
      ['Wheat flour', 250, '50.0%'],
      ['Sourdough starter', 100, '20.0%'],
      ['Warm water', 325, '65.0%'],
      ['Salt', 10, '2.0%'],
    ],
    // app.ckbk.com/recipe/prof83497c09s001ss001r013
    'sponge-method brioche': [
      ['Milk', 60, '20.0%'],
      ['Yeast, fresh', 15, '5.0%'],
      ['Bread flour', 60, '20.0%'],
      ['Eggs', 150, '50.0%'],
      ['Bread flour', 240, '80.0%'],
      ['Sugar', 15, '5.0%'],
      ['Salt', 6, '2.0%'],
      ['Butter, softened', 210, '70.0%'],
    ],
    // wildyeastblog.com/bakers-percentage-4, which prints 0.06% for the yeast.
    'baguette poolish': [
      ['Flour', 468, '100.0%'],
      ['Water', 468, '100.0%'],
      ['Instant yeast', 0.3, '0.1%'],
    ],
  };

  test.each(Object.entries(FORMULAS))('%s, as typed, shows its percentages', async (name, rows) => {
    await renderApp('/recipes/new');
    await enterText('Name', name);
    for (const [index, [ingredientName, grams]] of rows.entries()) {
      await enterText(`Ingredient ${index + 1}, name`, ingredientName);
      await enterText(`Ingredient ${index + 1}, grams`, String(grams));
    }
    await press('Save recipe');

    await press('Baker’s %', 'switch');

    for (const [ingredientName, grams, percent] of rows) {
      expect(screen.getByLabelText(`${ingredientName}, ${grams} g, ${percent}`)).toBeOnTheScreen();
    }
  });
});

test('the totals show flour, hydration and total weight', async () => {
  await openRecipeWith(FLOUR, WATER);

  for (const text of ['Flour 500 g', 'Hydration 70.0%', 'Total 850 g']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a percentage that rounds to 0.0 shows as "<0.1%"', async () => {
  await openRecipeWith(FLOUR, buildIngredient('Yeast', 0.1));

  await press('Baker’s %', 'switch');

  expect(screen.getByLabelText('Yeast, 0.1 g, <0.1%')).toBeOnTheScreen();
});

describe('scaling', () => {
  test('acceptance 3: scaling to 750 g of flour shows 525 g of water', async () => {
    await openRecipeWith(FLOUR, WATER);

    await applyScale('Total flour', '750');

    expect(screen.getByLabelText('Water, 525 g')).toBeOnTheScreen();
  });

  test('a flour target fills in the multiplier', async () => {
    await openRecipeWith(FLOUR, WATER);
    await press('Scale');

    await enterText('Total flour', '750');

    expect(screen.getByLabelText('Multiplier')).toHaveDisplayValue('1.5');
  });

  test('a recipe with no flour scales by a quick choice', async () => {
    await openRecipeWith(WATER);

    await press('Scale');
    expect(screen.queryByLabelText('Total flour')).not.toBeOnTheScreen();
    await press('×2', 'radio');

    expect(screen.getByLabelText('Water, 700 g')).toBeOnTheScreen();
  });

  test('a result under 1 g keeps two decimals', async () => {
    await openRecipeWith(FLOUR, buildIngredient('Yeast', 1));

    await applyScale('Multiplier', '1/4');

    expect(screen.getByLabelText('Yeast, 0.25 g')).toBeOnTheScreen();
  });

  test('a second factor starts from the stored weights', async () => {
    await openRecipeWith(FLOUR, buildIngredient('Salt', 11));
    await applyScale('Multiplier', '0.1');

    await applyScale('Total flour', '1000');

    expect(screen.getByLabelText('Salt, 22 g')).toBeOnTheScreen();
  });

  test('rounding a small batch keeps the percentages', async () => {
    await openRecipeWith(FLOUR, buildIngredient('Salt', 10));
    await applyScale('Multiplier', '0.25');

    await press('Baker’s %', 'switch');

    expect(screen.getByLabelText('Salt, 3 g, 2.0%')).toBeOnTheScreen();
  });

  test('times and the temperature stay the same', async () => {
    await openRecipeWith(FLOUR, WATER);

    await applyScale('Multiplier', '2');

    expect(screen.getByText('Bread · 1 loaf ×2 · 230 °C')).toBeOnTheScreen();
    expect(screen.getByText('105 min in all')).toBeOnTheScreen();
  });

  test('Reset restores the unrounded weights', async () => {
    await openRecipeWith(FLOUR, buildIngredient('Salt', 7.5));
    await applyScale('Multiplier', '3');

    await press('Reset');

    expect(screen.getByLabelText('Salt, 7.5 g')).toBeOnTheScreen();
  });

  test.each([
    ['Multiplier', '201', 'That takes an ingredient past 100000 g.'],
    ['Multiplier', '0', 'The smallest batch is ×0.01.'],
    ['Multiplier', 'double', 'Enter a number, like 2.'],
    ['Total flour', '', 'Enter the weight in grams, like 350.'],
  ])('%s "%s" is refused', async (fieldLabel, text, message) => {
    await openRecipeWith(FLOUR, WATER);

    await applyScale(fieldLabel, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await press('Close');

    expect(screen.getByLabelText('Water, 350 g')).toBeOnTheScreen();
  });
});
