import { buildIngredient, buildRecipe, buildSampleId, buildStage } from './builders';

export const SOURDOUGH = buildRecipe({
  id: buildSampleId(1, 1),
  name: 'Country Sourdough',
  ovenTemp: 245,
  notes: 'Feed the starter the night before. Aim for dough at 25 °C.',
  ingredients: [
    buildIngredient('Bread flour', 450, 'flour'),
    buildIngredient('Whole wheat flour', 50, 'flour'),
    buildIngredient('Water', 350, 'water'),
    buildIngredient('Starter', 100, 'leavening'),
    buildIngredient('Salt', 10, 'salt'),
  ],
  stages: [
    buildStage('Mix and rest', 45, 'mix', 'Mix until no dry flour remains.'),
    buildStage('Bulk ferment', 300, 'bulk', 'Four folds, 30 minutes apart.'),
    buildStage('Shape', 20, 'shape', 'Tight round, seam side up.'),
    buildStage('Proof', 60, 'proof', 'Until a poke springs back slowly.'),
    buildStage('Bake', 45, 'bake', 'Lid on for the first half.'),
  ],
});

export const COOKIES = buildRecipe({
  id: buildSampleId(1, 2),
  name: 'Brown Butter Cookies',
  category: 'cookie',
  yieldText: '18 cookies',
  ovenTemp: 350,
  tempUnit: 'F',
  ingredients: [
    buildIngredient('Plain flour', 280, 'flour'),
    buildIngredient('Butter', 200, 'fat'),
    buildIngredient('Brown sugar', 180, 'sugar'),
    buildIngredient('White sugar', 70, 'sugar'),
    buildIngredient('Eggs', 100),
    buildIngredient('Baking soda', 4, 'leavening'),
    buildIngredient('Salt', 4, 'salt'),
    buildIngredient('Dark chocolate', 220),
  ],
  stages: [
    buildStage('Brown the butter', 10, 'other', 'Stop when it smells of hazelnuts.'),
    buildStage('Mix', 10, 'mix', 'Fold in the chocolate last.'),
    buildStage('Chill', 120, 'rest'),
    buildStage('Bake', 12, 'bake', 'Take them out while the middles look soft.'),
  ],
});

export const LEMON_CAKE = buildRecipe({
  id: buildSampleId(1, 3),
  name: 'Lemon Layer Cake',
  category: 'cake',
  yieldText: '12 slices',
  ovenTemp: 175,
  ingredients: [
    buildIngredient('Cake flour', 300, 'flour'),
    buildIngredient('Sugar', 300, 'sugar'),
    buildIngredient('Butter', 225, 'fat'),
    buildIngredient('Eggs', 200),
    buildIngredient('Buttermilk', 240),
    buildIngredient('Lemon juice', 45),
    buildIngredient('Baking powder', 10, 'leavening'),
  ],
  stages: [
    buildStage('Cream and fold', 15, 'mix'),
    buildStage('Bake', 28, 'bake', 'Two 20 cm tins, middle shelf.'),
    buildStage('Cool', 60, 'rest'),
  ],
});

export const RYE = buildRecipe({
  id: buildSampleId(1, 4),
  name: 'Seeded Rye',
  ovenTemp: 200,
  ingredients: [
    buildIngredient('Rye flour', 500, 'flour'),
    buildIngredient('Water', 420, 'water'),
    buildIngredient('Rye starter', 150, 'leavening'),
    buildIngredient('Sunflower seeds', 100),
    buildIngredient('Salt', 11, 'salt'),
  ],
  stages: [
    buildStage('Mix', 10, 'mix', 'It stays a thick paste.'),
    buildStage('Proof', 240, 'proof', 'In the tin, until the top cracks.'),
    buildStage('Bake', 70, 'bake'),
  ],
});

export const SAMPLE_RECIPES = [SOURDOUGH, COOKIES, LEMON_CAKE, RYE];
