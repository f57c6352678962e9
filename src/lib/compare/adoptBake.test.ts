import { buildBake, buildRecipe } from '@dev/sample/builders';

import { adoptBake } from '.';

const recipe = buildRecipe();

test('takes the weights, temperature and minutes of the bake', () => {
  const bake = buildBake(recipe, {
    grams: { Water: 380 },
    minutes: { Proof: 90 },
    actualOvenTemp: 245,
  });
  expect(adoptBake(recipe, bake)).toMatchObject({
    ovenTemp: 245,
    ingredients: [{ grams: 500 }, { grams: 380 }, { grams: 10 }],
    stages: [{ minutes: 90 }, { minutes: 45 }],
  });
});

test('keeps the names and order that the recipe has now', () => {
  const stages = recipe.stages.map((stage) => ({ ...stage, name: `New ${stage.name}` })).reverse();
  expect(adoptBake({ ...recipe, stages }, buildBake(recipe)).stages).toEqual(stages);
});

test('puts a row that only the bake has back after the row before it', () => {
  const ingredients = recipe.ingredients.filter((row) => row.name !== 'Water');
  const adopted = adoptBake({ ...recipe, ingredients }, buildBake(recipe));
  expect(adopted.ingredients).toEqual(recipe.ingredients);
});

test('removes a left-out ingredient and a skipped stage', () => {
  const bake = buildBake(recipe, { grams: { Salt: 0 }, minutes: { Proof: 0 } });
  expect(adoptBake(recipe, bake)).toMatchObject({
    ingredients: [{ name: 'Flour' }, { name: 'Water' }],
    stages: [{ name: 'Bake' }],
  });
});
