import { buildBake, buildIngredient, buildRecipe, buildStage } from '@dev/sample/builders';

import { scaleSetup } from '../bake';
import { compareBakes, listChanges, selectLargestChanges, toBakeValues } from '.';

const recipe = buildRecipe();

function compareBuiltBakes(baseline, target) {
  return compareBakes(toBakeValues(baseline), toBakeValues(target));
}

function compareFields(baselineFields, targetFields) {
  return compareBuiltBakes(buildBake(recipe, baselineFields), buildBake(recipe, targetFields));
}

function compareRecipes(baselineFields, targetFields) {
  return compareBuiltBakes(
    buildBake({ ...recipe, ...baselineFields }),
    buildBake({ ...recipe, ...targetFields }),
  );
}

/** The first weight of each list is flour, and the second water. */
function compareWeights(baselineGrams, targetGrams) {
  const types = ['flour', 'water'];
  const buildRows = (weights) =>
    weights.map((grams, index) => buildIngredient(`Row ${index}`, grams, types[index]));
  return compareRecipes(
    { ingredients: buildRows(baselineGrams) },
    { ingredients: buildRows(targetGrams) },
  );
}

function listStatuses(comparison, kind = 'ingredient') {
  return comparison.rows.filter((row) => row.kind === kind).map((row) => row.status);
}

describe('ingredients', () => {
  test('a recipe edit between two unmodified bakes is a change', () => {
    const ingredients = recipe.ingredients.map((row) =>
      row.name === 'Water' ? { ...row, grams: 380 } : row,
    );
    expect(listChanges(compareRecipes({}, { ingredients }))).toMatchObject([
      { name: 'Water', values: { baseline: 350, target: 380 } },
    ]);
  });

  test('a modification that later became the recipe is no change', () => {
    const ingredients = recipe.ingredients.map((row) =>
      row.name === 'Water' ? { ...row, grams: 370 } : row,
    );
    const modifiedBake = buildBake(recipe, { grams: { Water: 370 } });
    expect(
      listChanges(compareBuiltBakes(modifiedBake, buildBake({ ...recipe, ingredients }))),
    ).toEqual([]);
  });

  test('renaming a row is no change', () => {
    const ingredients = recipe.ingredients.map((row) => ({ ...row, name: `Organic ${row.name}` }));
    expect(listChanges(compareRecipes({}, { ingredients }))).toEqual([]);
  });

  test('rows with new ids match by normalized name', () => {
    const comparison = compareRecipes(
      { ingredients: [buildIngredient('Crème  fraîche', 100)] },
      { ingredients: [buildIngredient('creme fraiche', 100)] },
    );
    expect(listStatuses(comparison)).toEqual(['unchanged']);
  });

  test('repeated names match in order', () => {
    const comparison = compareRecipes(
      { ingredients: [buildIngredient('Flour', 60), buildIngredient('Flour', 240)] },
      { ingredients: [buildIngredient('Flour', 60), buildIngredient('Flour', 245)] },
    );
    expect(listStatuses(comparison)).toEqual(['unchanged', 'changed']);
  });

  test('a match by id takes priority over an earlier match by name', () => {
    const sponge = buildIngredient('Flour', 60);
    const comparison = compareRecipes(
      { ingredients: [sponge] },
      { ingredients: [buildIngredient('Flour', 240), sponge] },
    );
    expect(listStatuses(comparison)).toEqual(['added', 'unchanged']);
  });

  test('a flour flag corrected between two bakes applies to both', () => {
    const rye = buildIngredient('Rye', 100);
    const comparison = compareRecipes(
      { ingredients: [...recipe.ingredients, rye] },
      { ingredients: [...recipe.ingredients, { ...rye, isFlour: true }] },
    );
    expect(comparison.hydration).toEqual({ baseline: 58.3, target: 58.3, isChanged: false });
  });

  test('a row on one side only is added or removed', () => {
    const comparison = compareFields({}, { grams: { Salt: 0, Walnuts: 80 } });
    expect(listChanges(comparison)).toMatchObject([
      { name: 'Walnuts', status: 'added' },
      { name: 'Salt', status: 'removed' },
    ]);
  });
});

describe('batch size', () => {
  test('every weight ×1.5 is one batch change and nothing else', () => {
    const comparison = compareWeights([500, 350, 10], [750, 525, 15]);
    expect(listChanges(comparison)).toMatchObject([{ kind: 'batch', factor: 1.5 }]);
    expect(listStatuses(comparison)).toEqual(['scaled', 'scaled', 'scaled']);
  });

  test('a row that the factor does not explain is changed, in baker’s percent', () => {
    expect(listChanges(compareWeights([500, 350, 10], [1000, 760, 20]))).toMatchObject([
      { kind: 'batch', factor: 2 },
      { status: 'changed', percentages: { baseline: 70, target: 76 } },
    ]);
  });

  test('more flour alone changes the flour and the hydration, not the batch', () => {
    const comparison = compareWeights([500, 350, 10], [550, 350, 10]);
    expect(comparison.batchFactor).toBe(1);
    expect(listStatuses(comparison)).toEqual(['changed', 'unchanged', 'unchanged']);
    expect(comparison.hydration).toEqual({ baseline: 70, target: 63.6, isChanged: true });
  });

  test.each([
    [[1040, 728, 104], 1],
    [[1050, 735, 105], 1.05],
    [[950, 665, 95], 0.95],
  ])('the factor must be 5%% from 1: %j gives %d', (targetGrams, expectedFactor) => {
    expect(compareWeights([1000, 700, 100], targetGrams).batchFactor).toBe(expectedFactor);
  });

  test('exactly half of the rows moving is not a batch change', () => {
    expect(compareWeights([500, 350, 100, 10], [1000, 700, 100, 10]).batchFactor).toBe(1);
  });

  test('a row with the same grams does not count as having moved', () => {
    expect(compareWeights([500, 350, 1, 2], [550, 350, 1, 2]).batchFactor).toBe(1);
  });

  test('a row that was not scaled with the batch is changed', () => {
    const comparison = compareWeights([500, 350, 10], [1000, 700, 10]);
    expect(listStatuses(comparison)).toEqual(['scaled', 'scaled', 'changed']);
  });

  test('a row too small to move in rounding is unchanged', () => {
    const comparison = compareWeights([500, 350, 2], [550, 385, 2]);
    expect(listStatuses(comparison)).toEqual(['scaled', 'scaled', 'unchanged']);
  });

  test('two bakes that were both scaled and rounded differ only in batch', () => {
    const comparison = compareWeights([250, 175, 8], [500, 350, 17]);
    expect(listChanges(comparison)).toMatchObject([{ kind: 'batch' }]);
  });

  test('0.74 g doubled and rounded to 1 g is scaled', () => {
    expect(listStatuses(compareWeights([12.25, 0.74], [25, 1]))).toEqual(['scaled', 'scaled']);
  });

  test('tripled yeast in a doubled batch is a change', () => {
    const comparison = compareWeights([500, 350, 1], [1000, 700, 3]);
    expect(listStatuses(comparison)).toEqual(['scaled', 'scaled', 'changed']);
  });

  test('1 g typed over a scaled weight is a change, not rounding', () => {
    const doubledRecipe = { ...recipe, ...scaleSetup(buildBake(recipe), 2).snapshot };
    const comparison = compareBuiltBakes(
      buildBake(recipe),
      buildBake(doubledRecipe, { grams: { Salt: 21 } }),
    );
    expect(listStatuses(comparison)).toEqual(['scaled', 'scaled', 'changed']);
  });

  test('rounding in a scaled batch does not change the hydration', () => {
    const { hydration } = compareWeights([500, 353, 10], [125, 88, 3]);
    expect(hydration).toEqual({ baseline: 70.6, target: 70.4, isChanged: false });
  });

  test('with no flour the factor comes from the total weight', () => {
    const comparison = compareRecipes(
      { ingredients: [buildIngredient('Egg whites', 100), buildIngredient('Sugar', 200)] },
      { ingredients: [buildIngredient('Egg whites', 300), buildIngredient('Sugar', 600)] },
    );
    expect(listChanges(comparison)).toMatchObject([{ kind: 'batch', factor: 3 }]);
  });
});

describe('oven', () => {
  test('230 °C and 446 °F are the same temperature', () => {
    const comparison = compareRecipes({}, { ovenTemp: 446, tempUnit: 'F' });
    expect(listStatuses(comparison, 'oven')).toEqual(['unchanged']);
  });

  test('temperatures are whole degrees in the target’s unit', () => {
    const comparison = compareRecipes({ ovenTemp: 350, tempUnit: 'F' }, { ovenTemp: 180 });
    expect(listChanges(comparison)).toMatchObject([
      { unit: 'C', values: { baseline: 177, target: 180 } },
    ]);
  });

  test('there is no row when neither bake has a temperature', () => {
    const comparison = compareRecipes({ ovenTemp: null }, { ovenTemp: null });
    expect(listStatuses(comparison, 'oven')).toEqual([]);
  });
});

describe('stages', () => {
  test('actual minutes replace the recipe’s', () => {
    expect(listChanges(compareFields({}, { minutes: { Proof: 90 } }))).toMatchObject([
      { name: 'Proof', values: { baseline: 60, target: 90 } },
    ]);
  });

  test('a skipped stage is a change to 0 minutes', () => {
    expect(listChanges(compareFields({}, { minutes: { Proof: 0 } }))).toMatchObject([
      { status: 'changed', values: { target: 0 } },
    ]);
  });

  test('a stage that was skipped and then removed from the recipe is no change', () => {
    const skippingBake = buildBake(recipe, { minutes: { Proof: 0 } });
    const laterBake = buildBake({ ...recipe, stages: recipe.stages.slice(1) });
    expect(listChanges(compareBuiltBakes(skippingBake, laterBake))).toEqual([]);
  });

  test('a stage added to the recipe is added', () => {
    const stages = [buildStage('Autolyse', 30), ...recipe.stages];
    expect(listChanges(compareRecipes({}, { stages }))).toMatchObject([{ status: 'added' }]);
  });
});

describe('modifications', () => {
  test('texts match ignoring case, accents and spacing', () => {
    const comparison = compareFields(
      { texts: ['Pâte fermentée, 10 min'] },
      { texts: [' pate  FERMENTEE,10min'] },
    );
    expect(listStatuses(comparison, 'modification')).toEqual(['unchanged']);
  });

  test('a text on one side is added or removed', () => {
    const comparison = compareFields({ texts: ['Lid on'] }, { texts: ['Steam'] });
    expect(listStatuses(comparison, 'modification')).toEqual(['added', 'removed']);
  });

  test('a swap is compared as text', () => {
    const swap = {
      kind: 'swap',
      id: 'a',
      ingredientName: null,
      fromValue: 'butter',
      toValue: 'oil',
    };
    expect(listChanges(compareFields({}, { modifications: [swap] }))).toMatchObject([
      { kind: 'modification', name: 'butter → oil' },
    ]);
  });
});

test('a different rating alone is no change', () => {
  const comparison = compareFields({ rating: 3 }, { rating: 5 });
  expect(listChanges(comparison)).toEqual([]);
  expect(comparison.ratingDelta).toBe(2);
});

test('the largest changes are selected by relative size and keep the order of the rows', () => {
  const comparison = compareFields(
    {},
    { grams: { Water: 355, Salt: 13 }, actualOvenTemp: 228, minutes: { Proof: 120 } },
  );
  expect(selectLargestChanges(comparison, 2).map((change) => change.name)).toEqual([
    'Salt',
    'Proof',
  ]);
});
