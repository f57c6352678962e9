import fc from 'fast-check';

import { convertMeasure, MEASURE_SUFFIXES, VOLUME_UNITS, WEIGHT_UNITS } from './measures';
import { parseQuantity } from './quantity';

const FLOUR_GRAMS_PER_CUP = 120;

test.each([
  [1, 'lb', 'g', 453.592],
  [1, 'lb', 'oz', 16],
  [1, 'cup', 'tbsp', 16],
  [1, 'tbsp', 'tsp', 3],
  [1, 'cup', 'ml', 236.588],
  [240, 'g', 'cup', 2],
  [1, 'tbsp', 'g', 7.5],
  [1, 'lb', 'cup', 3.78],
])('%d %s of flour in %s is %d', (amount, unit, toUnit, expectedAmount) => {
  expect(convertMeasure({ amount, unit }, toUnit, FLOUR_GRAMS_PER_CUP)).toBeCloseTo(expectedAmount);
});

test('converting there and back returns the amount, for any two units', () => {
  const anyUnit = fc.constantFrom(...WEIGHT_UNITS, ...VOLUME_UNITS);
  const anyAmount = fc.double({ min: 0.01, max: 100_000, noNaN: true });
  fc.assert(
    fc.property(anyAmount, anyUnit, anyUnit, (amount, unit, toUnit) => {
      const converted = convertMeasure({ amount, unit }, toUnit, FLOUR_GRAMS_PER_CUP);
      const restored = convertMeasure(
        { amount: converted, unit: toUnit },
        unit,
        FLOUR_GRAMS_PER_CUP,
      );
      expect(restored).toBeCloseTo(amount);
    }),
  );
});

test.each([
  ['1 kg', 'g', 1000],
  ['1 kg', 'cup', null],
  ['500 g', 'oz', null],
  ['2 tsp', 'tbsp', null],
  ['1½ cups', 'cup', 1.5],
  ['0.5 l', 'ml', 500],
])('"%s" in a field of %s reads as %s', (text, unit, expectedAmount) => {
  expect(parseQuantity(text, '.', MEASURE_SUFFIXES[unit])).toBe(expectedAmount);
});
