import { buildIngredient } from '@dev/sample/builders';

import { computeBakerPercentages, computeHydration, scaleGrams } from './formula';

const flour = buildIngredient('Flour', 500, 'flour');

test('each row is a percentage of the total flour, rounded by itself', () => {
  const flours = ['Wheat', 'Rye', 'Spelt'].map((name) => buildIngredient(name, 100, 'flour'));
  expect(computeBakerPercentages([...flours, buildIngredient('Water', 200)])).toEqual([
    33.3, 33.3, 33.3, 66.7,
  ]);
});

test('there are no percentages without flour', () => {
  expect(computeBakerPercentages([buildIngredient('Sugar', 200)])).toBeNull();
});

test('hydration counts only rows with the water role', () => {
  const rows = [flour, buildIngredient('Water', 350, 'water'), buildIngredient('Milk', 50)];
  expect(computeHydration(rows)).toBe(70);
});

test('there is no hydration without a water row', () => {
  expect(computeHydration([flour])).toBeNull();
});

test.each([
  [350, 1.5, 525],
  [7.5, 1, 7.5],
  [7.5, 3, 23],
  [25, 0.58, 15],
  [1, 0.25, 0.25],
  [0.01, 0.1, 0.01],
  [0, 2, 0],
])('%d g scaled by %d is %d g', (grams, factor, expected) => {
  expect(scaleGrams(grams, factor)).toBe(expected);
});
