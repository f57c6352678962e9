import { buildIngredient, buildRecipe, buildStage } from '@dev/sample/builders';
import { enterText, flushUpdates, press, renderApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import type { TestDevice } from '@test/testDevice';
import { fireEvent, screen } from 'expo-router/testing-library';

import { queryDocuments } from '@/db/jsonRows';
import { RECIPE_DOCUMENT } from '@/db/recipes';
import type { Recipe } from '@/lib/recipe';

import * as ingredientTagModule from './IngredientTag';

const recipe = buildRecipe();
const editUrl = `/recipes/${recipe.id}/edit`;

function listStoredRecipes({ database }: TestDevice) {
  return queryDocuments<Recipe>(database, `SELECT ${RECIPE_DOCUMENT} AS document FROM recipes`);
}

async function saveAndReadRecipe(device: TestDevice) {
  await press('Save recipe');
  return (await listStoredRecipes(device))[0];
}

async function enterIngredient(number: number, name: string, grams: string) {
  await enterText(`Ingredient ${number}, name`, name);
  await enterText(`Ingredient ${number}, grams`, grams);
}

async function startValidRecipe(options = {}) {
  const device = await renderApp('/recipes/new', options);
  await enterText('Name', 'Focaccia');
  await enterIngredient(1, 'Flour', '500');
  return device;
}

describe('a new recipe', () => {
  test('is saved with every field', async () => {
    const device = await startValidRecipe();
    await press('Other', 'radio');
    await enterText('Makes', '1 tray');
    await enterText('Oven', '450');
    await press('°F', 'radio');
    await enterIngredient(2, 'Warm water', '400');
    await enterText('Stage 1, name', 'First rise');
    await enterText('Stage 1, hours', '2');
    await enterText('Stage 1, minutes', '30');
    await enterText('Stage 1, instructions', 'Until doubled.');
    await enterText('Notes', 'Oil the tray well.');

    expect(await saveAndReadRecipe(device)).toMatchObject({
      name: 'Focaccia',
      category: 'other',
      yieldText: '1 tray',
      ovenTemp: 450,
      tempUnit: 'F',
      notes: 'Oil the tray well.',
      ingredients: [
        { name: 'Flour', grams: 500, isFlour: true, role: null },
        { name: 'Warm water', grams: 400, isFlour: false, role: 'water' },
      ],
      stages: [{ name: 'First rise', kind: 'bulk', minutes: 150, instruction: 'Until doubled.' }],
    });
  });

  test('opens its detail once saved', async () => {
    const { id } = await saveAndReadRecipe(await startValidRecipe());

    expect(screen).toHavePathname(`/recipes/${id}`);
  });

  test('starts with the preferred temperature unit', async () => {
    await renderApp('/recipes/new', { locale: { tempUnit: 'F' } });

    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  });

  test('shows its hydration while it is typed', async () => {
    await startValidRecipe();

    await enterIngredient(2, 'Water', '375');

    expect(screen.getByText('Hydration 75.0%')).toBeOnTheScreen();
  });

  test('reads "1,250" as 1.25 g on a comma-decimal phone', async () => {
    const device = await startValidRecipe({ locale: { decimalSeparator: ',' } });

    await enterIngredient(2, 'Yeast', '1,250');

    expect((await saveAndReadRecipe(device)).ingredients[1].grams).toBe(1.25);
  });

  test('shows an unreadable weight at its field and saves nothing', async () => {
    const device = await startValidRecipe();

    await enterIngredient(2, 'Salt', 'a pinch');

    expect(await saveAndReadRecipe(device)).toBeUndefined();
    expect(screen.getByText('Enter the weight in grams, like 350.')).toBeOnTheScreen();
  });

  test('loses its oven error when the unit is corrected', async () => {
    await startValidRecipe();
    await enterText('Oven', '450');
    await press('Save recipe');
    expect(screen.getByText('Use 50 to 300 °C.')).toBeOnTheScreen();

    await press('°F', 'radio');

    expect(screen.queryByText('Use 50 to 300 °C.')).not.toBeOnTheScreen();
  });

  test('is stored once when Save is tapped twice', async () => {
    const device = await startValidRecipe();

    const saveButton = screen.getByRole('button', { name: 'Save recipe' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listStoredRecipes(device)).toHaveLength(1);
  });
});

describe('suggested types', () => {
  test('the tag follows the name', async () => {
    await startValidRecipe();

    await enterText('Ingredient 1, name', 'Flour for dusting');

    expect(screen.getByLabelText('Options for Flour for dusting: No tag')).toBeOnTheScreen();
  });

  test('a chosen flour flag is kept when the name changes', async () => {
    const device = await startValidRecipe();
    await press('Options for Flour: Flour');
    await press('Counts as flour', 'switch');
    await press('Done');

    await enterText('Ingredient 1, name', 'Rice flour');

    expect((await saveAndReadRecipe(device)).ingredients[0].isFlour).toBe(false);
  });

  test('a role can be chosen', async () => {
    const device = await startValidRecipe();
    await enterIngredient(2, 'Milk', '300');

    await press('Options for Milk: No tag');
    await press('Water', 'radio');
    await press('Done');

    expect((await saveAndReadRecipe(device)).ingredients[1].role).toBe('water');
  });

  test('a chosen stage kind is kept when the name changes', async () => {
    const device = await startValidRecipe();
    await enterText('Stage 1, name', 'Overnight');
    await enterText('Stage 1, hours', '12');
    await press('Options for stage Overnight: Other');
    await press('Proof', 'radio');
    await press('Done');

    await enterText('Stage 1, name', 'Overnight rest');

    expect((await saveAndReadRecipe(device)).stages[0].kind).toBe('proof');
  });
});

describe('editing a recipe', () => {
  test.each(['.', ','])('changes no value or id with the separator "%s"', async (separator) => {
    const stored = buildRecipe({
      ovenTemp: 232.5,
      ingredients: [buildIngredient('Flour', 1250), buildIngredient('Yeast', 1.125, 'other')],
      stages: [buildStage('Mix', 4320, 'rest', 'One.\nTwo.')],
    });
    const device = await renderApp(`/recipes/${stored.id}/edit`, {
      recipes: [stored],
      locale: { decimalSeparator: separator },
    });

    expect(await saveAndReadRecipe(device)).toEqual({
      ...stored,
      updatedAt: expect.stringMatching(/^2027-01/),
    });
  });

  test('returns to its detail, which shows the change', async () => {
    await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe] });
    await press('More actions');
    await press('Edit recipe');

    await enterText('Ingredient 2, grams', '380');
    await press('Save recipe');

    expect(screen.getByLabelText('Water, 380 g')).toBeOnTheScreen();
  });

  test('Move up reorders the stages, which keep their ids and values', async () => {
    const device = await renderApp(editUrl, { recipes: [recipe] });

    await press('Options for stage Bake: Bake');
    await press('Move up');
    await press('Done');

    expect((await saveAndReadRecipe(device)).stages).toEqual([recipe.stages[1], recipe.stages[0]]);
  });

  test('the last stage cannot move down', async () => {
    await renderApp(editUrl, { recipes: [recipe] });

    await press('Options for stage Bake: Bake');

    expect(screen.getByRole('button', { name: 'Move down' })).toBeDisabled();
  });

  test.each([
    ['ingredients', 'Options for Flour: Flour'],
    ['stages', 'Options for stage Proof: Proof'],
  ])('Remove drops only that row of the %s', async (listName, tagLabel) => {
    const device = await renderApp(editUrl, { recipes: [recipe] });

    await press(tagLabel);
    await press('Remove');

    expect((await saveAndReadRecipe(device))[listName]).toEqual(recipe[listName].slice(1));
  });

  test('Undo puts a removed stage back in its position', async () => {
    const device = await renderApp(editUrl, { recipes: [recipe] });
    await press('Options for stage Proof: Proof');
    await press('Remove');

    await press('Undo');

    expect((await saveAndReadRecipe(device)).stages).toEqual(recipe.stages);
  });

  test('Undo is withdrawn once the recipe is saved', async () => {
    await renderApp(editUrl, { recipes: [recipe] });
    await press('Options for Salt: Salt');
    await press('Remove');

    await press('Save recipe');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('a recipe that does not exist is not found', async () => {
    await renderApp(editUrl);

    expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test.each([1, 2, 3, 4, 5, 6])('at statement %i changes nothing', async (failingNumber) => {
    const device = await renderApp(editUrl, { recipes: [recipe] });
    await enterText('Name', 'Renamed');
    let writeCount = 0;
    device.connection.failStatements(
      (sql) => isWriteStatement(sql) && (writeCount += 1) === failingNumber,
    );

    expect(await saveAndReadRecipe(device)).toEqual(recipe);
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('keeps the input for another try', async () => {
    const device = await startValidRecipe();
    device.connection.failStatements(isWriteStatement);
    await press('Save recipe');
    device.connection.failStatements(null);

    expect((await saveAndReadRecipe(device)).name).toBe('Focaccia');
  });
});

test('a keystroke renders one row of 40 ingredients', async () => {
  const ingredients = Array.from({ length: 40 }, (_, index) => buildIngredient(`Seed ${index}`, 5));
  const tagSpy = jest.spyOn(ingredientTagModule, 'IngredientTag');
  await renderApp(editUrl, { recipes: [{ ...recipe, ingredients }] });
  await enterText('Ingredient 20, grams', '1');
  tagSpy.mockClear();

  await enterText('Ingredient 20, grams', '12');

  expect(new Set(tagSpy.mock.calls.map(([props]) => props.index))).toEqual(new Set([19]));
});
