import { buildIngredient, buildRecipe } from '@dev/sample/builders';
import { listStoredBakes, rateAndSaveBake, readStoredBake } from '@test/bakeEditor';
import { enterText, press, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { resolveBakedRecipe } from '@/lib/bake';

const loaf = buildRecipe();

function openEditor(recipe = loaf, locale = {}) {
  return renderApp(`/bakes/new?recipeId=${recipe.id}`, { recipes: [recipe], locale });
}

async function addChange(name: RegExp) {
  await press('Add an ingredient or another change');
  await press(name);
}

async function saveModifications(device) {
  await rateAndSaveBake();
  return (await readStoredBake(device)).modifications;
}

describe('weights', () => {
  test('a changed weight is tied to its ingredient’s id when two rows share a name', async () => {
    const ingredients = [buildIngredient('Water', 300), buildIngredient('Water', 50)];
    const device = await openEditor(buildRecipe({ ingredients }));
    fireEvent.changeText(screen.getAllByLabelText('Water, grams')[1], '80');

    expect(await saveModifications(device)).toMatchObject([
      { kind: 'weight', ingredientId: ingredients[1].id, fromValue: 50, toValue: 80 },
    ]);
  });

  test('a changed weight shows the recipe’s', async () => {
    await openEditor();
    await enterText('Water, grams', '380');

    expect(screen.getByText('Recipe says 350 g')).toBeOnTheScreen();
  });

  test('Reset returns to the recipe’s weight', async () => {
    const device = await openEditor();
    await enterText('Water, grams', '380');
    await press('Reset Water');

    expect(await saveModifications(device)).toEqual([]);
  });

  test('the same weight typed another way is no modification', async () => {
    const device = await openEditor();
    await enterText('Flour, grams', '0.5 kg');

    expect(await saveModifications(device)).toEqual([]);
  });

  test('a weight follows the phone’s decimal separator', async () => {
    const device = await openEditor(loaf, { decimalSeparator: ',' });
    await enterText('Salt, grams', '1,250');

    expect(await saveModifications(device)).toMatchObject([{ toValue: 1.25 }]);
  });

  test.each([
    ['', /Enter the weight in grams/],
    ['abc', /Enter the weight in grams/],
    ['-5', /at most 100000 g/],
    ['100001', /at most 100000 g/],
  ])('the weight "%s" is refused at its field', async (text, expectedMessage) => {
    const device = await openEditor();
    await enterText('Water, grams', text);
    await rateAndSaveBake();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await listStoredBakes(device)).toEqual([]);
  });

  test('a weight of 0 leaves the ingredient out', async () => {
    const device = await openEditor();
    await enterText('Salt, grams', '0');
    await rateAndSaveBake();

    const { ingredients } = resolveBakedRecipe(await readStoredBake(device));
    expect(ingredients.map(({ name }) => name)).toEqual(['Flour', 'Water']);
  });

  test('“Leave out” sets the weight to 0', async () => {
    const device = await openEditor();
    await addChange(/^Leave out an ingredient/);
    await press('Salt. 10 g');

    expect(await saveModifications(device)).toMatchObject([{ ingredientName: 'Salt', toValue: 0 }]);
  });
});

describe('other changes', () => {
  async function addRyeFlour() {
    await addChange(/^Add an ingredient\./);
    await enterText('Ingredient name', 'Rye flour');
    await enterText('Ingredient weight', '50');
  }

  test('an added ingredient takes the type that its name suggests', async () => {
    const device = await openEditor();
    await addRyeFlour();

    expect(await saveModifications(device)).toMatchObject([
      { kind: 'weight', ingredientName: 'Rye flour', fromValue: 0, toValue: 50, isFlour: true },
    ]);
  });

  test('the baker’s choice of type overrides the suggestion', async () => {
    const device = await openEditor();
    await addRyeFlour();
    await press('Counts as: Flour');
    await press('Other', 'radio');

    expect(await saveModifications(device)).toMatchObject([{ isFlour: false, role: 'other' }]);
  });

  test('a swap records what it was and what was used', async () => {
    const device = await openEditor();
    await addChange(/^Swap something/);
    await enterText('From', 'Butter');
    await enterText('To', 'Oil');

    expect(await saveModifications(device)).toMatchObject([
      { kind: 'swap', ingredientName: null, fromValue: 'Butter', toValue: 'Oil' },
    ]);
  });

  test('half a swap is refused', async () => {
    await openEditor();
    await addChange(/^Swap something/);
    await enterText('From', 'Butter');
    await rateAndSaveBake();

    expect(screen.getByText('Enter what you used.')).toBeOnTheScreen();
  });

  test('removing a change keeps the one after it', async () => {
    const device = await openEditor();
    await addRyeFlour();
    await addChange(/^Describe another change/);
    await enterText('Other change', 'No lid');
    await press('Remove: Added ingredient');

    expect(await saveModifications(device)).toMatchObject([{ kind: 'text', text: 'No lid' }]);
  });

  test('a change that was left blank is dropped', async () => {
    const device = await openEditor();
    await addChange(/^Swap something/);

    expect(await saveModifications(device)).toEqual([]);
  });
});

describe('oven and stages', () => {
  test('a changed oven temperature is stored', async () => {
    const device = await openEditor();
    await enterText('Oven temperature', '245');
    await rateAndSaveBake();

    expect((await readStoredBake(device)).actualOvenTemp).toBe(245);
  });

  test('an oven temperature out of range is refused', async () => {
    await openEditor();
    await enterText('Oven temperature', '450');
    await rateAndSaveBake();

    expect(screen.getByText('Use 50 to 300 °C.')).toBeOnTheScreen();
  });

  test('only the stages that changed are stored', async () => {
    const device = await openEditor();
    await press(/^Stage times/);
    await enterText('Proof, minutes', '30');
    await rateAndSaveBake();

    expect((await readStoredBake(device)).actualStageMinutes).toEqual({ [loaf.stages[0].id]: 90 });
  });

  test('a stage of 0 minutes is saved and shown as Skipped', async () => {
    await openEditor();
    await press(/^Stage times/);
    await enterText('Proof, hours', '0');
    await rateAndSaveBake();
    await press(/^Country Loaf\./);

    expect(screen.getByLabelText('Proof, Skipped')).toBeOnTheScreen();
  });

  test('collapsed stage times open to show an error', async () => {
    await openEditor();
    await press(/^Stage times/);
    await enterText('Proof, hours', '73');
    await press(/^Stage times/);
    await rateAndSaveBake();

    expect(screen.getByText('Use 0 min to 72 hours.')).toBeOnTheScreen();
  });
});

describe('choosing a recipe after adding an ingredient', () => {
  async function addIngredientAndChooseRecipe(name: string, grams: string) {
    const device = await renderApp('/bakes/new', { recipes: [loaf] });
    await addChange(/^Add an ingredient/);
    await enterText('Ingredient name', name);
    await enterText('Ingredient weight', grams);
    await press(/^Choose a recipe/);
    await press(/^Country Loaf/, 'radio');
    return device;
  }

  test('moves its weight into the row of the same name', async () => {
    const device = await addIngredientAndChooseRecipe(' FLOUR ', '450');

    expect(await saveModifications(device)).toMatchObject([
      { ingredientId: loaf.ingredients[0].id, fromValue: 500, toValue: 450 },
    ]);
  });

  test('keeps the recipe’s weight when none was entered', async () => {
    const device = await addIngredientAndChooseRecipe('Flour', '');

    expect(await saveModifications(device)).toEqual([]);
  });

  test('keeps an ingredient that the recipe lacks', async () => {
    const device = await addIngredientAndChooseRecipe('Walnuts', '80');

    expect(await saveModifications(device)).toMatchObject([
      { ingredientName: 'Walnuts', fromValue: 0, toValue: 80 },
    ]);
  });
});
