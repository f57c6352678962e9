import { suggestIngredientType } from './ingredientSuggestion';

test.each([
  'Bread flour',
  'FLOUR',
  'Self-raising flour',
  'Rice flour',
  'Water chestnut flour',
  'Flour for the levain',
  'Starter flour',
  'Plain flour, plus extra for dusting',
  'Whole wheat',
  'Dark rye (sifted)',
  'Semolina',
  'T65',
  'Roggenmehl',
])('%s is a flour with no role', (name) => {
  expect(suggestIngredientType(name)).toEqual({ isFlour: true, role: null });
});

test.each([
  ['Warm water', 'water'],
  ['Water for the starter', 'water'],
  ['Boiling water', 'water'],
  ['Rye starter', 'leavening'],
  ['Rye flour starter', 'leavening'],
  ['Levain (50% whole wheat flour)', 'leavening'],
  ['Yeast, fresh', 'leavening'],
  ['Baking soda', 'leavening'],
  ['Fine sea salt', 'salt'],
  ['Brown sugar', 'sugar'],
  ['Honey', 'sugar'],
  ['Salted butter', 'fat'],
  ['Butter, softened', 'fat'],
  ['Olive oil', 'fat'],
])('%s has the role %s', (name, role) => {
  expect(suggestIngredientType(name)).toEqual({ isFlour: false, role });
});

test.each([
  'Flour for dusting',
  'Rice flour (for the banneton)',
  'Water for steam',
  'Butter for the tin',
  'Cornflour',
  'Buttermilk',
  'Peanut butter',
  'Rose water',
  'Watermelon',
  'Salted caramel',
  'Rye flakes',
  'Boiled potato',
  'Cooked rice',
  'Tomatoes in oil',
  '',
])('"%s" has no flour flag and no role', (name) => {
  expect(suggestIngredientType(name)).toEqual({ isFlour: false, role: null });
});
