import { buildBake, buildIngredient, buildPhoto, buildRecipe } from '@dev/sample/builders';

import { buildAdvisorRequest } from './advisorRequest';

const recipe = buildRecipe();

test('sends only the question when no bake is linked', () => {
  expect(buildAdvisorRequest('Why?', null)).toEqual({ question: 'Why?' });
});

test('sends what was baked, the modifications, notes and rating, and no photos', () => {
  const bake = buildBake(recipe, {
    grams: { Water: 380, Salt: 0 },
    minutes: { Proof: 90, Bake: 45 },
    actualOvenTemp: 220,
    texts: ['No lid'],
    notes: 'Flat.',
    rating: 2,
    photos: [buildPhoto()],
  });
  expect(buildAdvisorRequest('Why?', bake).bake).toEqual({
    recipe: {
      name: 'Country Loaf',
      category: 'bread',
      ovenTemp: 220,
      tempUnit: 'C',
      ingredients: [
        { name: 'Flour', grams: 500 },
        { name: 'Water', grams: 380 },
      ],
      stages: [
        { name: 'Proof', minutes: 90 },
        { name: 'Bake', minutes: 45 },
      ],
    },
    modifications: [
      'Water: 350 g → 380 g',
      'Salt: 10 g → 0 g',
      'Oven: 230 °C → 220 °C',
      'Proof: 60 min → 90 min',
      'No lid',
    ],
    notes: 'Flat.',
    rating: 2,
  });
});

test('sends at most 100 ingredients', () => {
  const ingredients = Array.from({ length: 100 }, (_, index) => buildIngredient(`${index}`, 1));
  const bake = buildBake(buildRecipe({ ingredients }), { grams: { Walnuts: 80 } });
  expect(buildAdvisorRequest('Why?', bake).bake?.recipe?.ingredients).toHaveLength(100);
});

test('sends at most 200 modifications', () => {
  const bake = buildBake(recipe, { texts: Array(200).fill('No lid'), actualOvenTemp: 220 });
  expect(buildAdvisorRequest('Why?', bake).bake?.modifications).toHaveLength(200);
});

test('truncates a modification to 500 whole characters', () => {
  const bake = buildBake(recipe, { texts: ['🍞'.repeat(501)] });
  expect(buildAdvisorRequest('Why?', bake).bake?.modifications).toEqual(['🍞'.repeat(500)]);
});
