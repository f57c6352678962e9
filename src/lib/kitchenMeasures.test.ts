import fc from 'fast-check';

import { formatFraction, splitIntoKitchenMeasures } from './kitchenMeasures';
import { convertUnit } from './measures';
import { sumBy } from './numbers';

const anyTeaspoons = fc.double({ min: 0, max: 1000, noNaN: true });

test.each([
  [4 / 3, 'cup', '1⅓ cup'],
  [0.99, 'cup', '1 cup'],
  [0.8125, 'cup', '¾ cup + 1 tbsp'],
  [4.17, 'cup', '4 cup + 3 tbsp'],
  [8, 'tbsp', '½ cup'],
  [1.5, 'tbsp', '1 tbsp + 1½ tsp'],
  [2.9, 'tsp', '1 tbsp'],
  [0.12, 'tsp', '⅛ tsp'],
  [5, 'ml', '1 tsp'],
  [0.01, 'tsp', ''],
])('%d %s is measured as "%s"', (amount, unit, expectedText) => {
  const parts = splitIntoKitchenMeasures({ amount, unit });
  const text = parts.map((part) => `${formatFraction(part.amount)} ${part.unit}`).join(' + ');
  expect(text).toBe(expectedText);
});

test('the parts add up to within 3% of the volume, or ⅛ tsp of a small one', () => {
  fc.assert(
    fc.property(anyTeaspoons, (amount) => {
      const parts = splitIntoKitchenMeasures({ amount, unit: 'tsp' });
      const error = Math.abs(sumBy(parts, (part) => convertUnit(part, 'tsp')) - amount);
      expect(error).toBeLessThanOrEqual(Math.max(amount * 0.03, 1 / 8) + 1e-9);
    }),
  );
});

test('every part is a whole number or a kitchen fraction', () => {
  fc.assert(
    fc.property(anyTeaspoons, (amount) => {
      for (const part of splitIntoKitchenMeasures({ amount, unit: 'tsp' })) {
        expect(formatFraction(part.amount)).toMatch(/^\d*[⅛¼⅓½⅔¾]?$/);
      }
    }),
  );
});
