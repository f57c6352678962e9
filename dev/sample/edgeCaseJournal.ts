import { writeBakes } from '@/db/bakes';
import type { Database } from '@/db/database';
import { writeRecipes } from '@/db/recipes';

import { buildBake, buildIngredient, buildRecipe, buildSampleId, buildStage } from './builders';

const GRAINS = ['emmer', 'einkorn', 'khorasan', 'spelt', 'barley', 'buckwheat', 'millet', 'teff'];
const FORMS = [
  'Stoneground wholemeal',
  'Toasted and cracked',
  'Sprouted',
  'Overnight-soaked',
  'Malted',
];

const LONG_RECIPE = buildRecipe({
  name: 'Harvest Festival Many-Grain Sourdough with Soaked Seeds and a Malted Crust',
  yieldText: '24 large loaves for the village hall',
  ingredients: FORMS.flatMap((form, formIndex) =>
    GRAINS.map((grain, grainIndex) =>
      buildIngredient(
        `${form} heritage ${grain} from the mill`,
        formIndex === 0 ? 12500 : 125.5 * (grainIndex + 1),
        formIndex === 0 ? 'flour' : null,
      ),
    ),
  ),
  stages: [
    buildStage('Soak the grains in the coldest part of the fridge', 4320, 'rest'),
    buildStage('Proof', 95, 'proof'),
  ],
});

const MERINGUE = buildRecipe({
  name: 'Meringue Kisses',
  category: 'other',
  ovenTemp: 210,
  tempUnit: 'F',
  ingredients: [
    buildIngredient('Egg whites', 120),
    buildIngredient('Sugar', 240, 'sugar'),
    buildIngredient('Vanilla', 4),
  ],
  stages: [],
});

const RECIPES = {
  long: LONG_RECIPE,
  noFlour: MERINGUE,
  noBakes: buildRecipe({ name: 'Croissants', category: 'pastry' }),
  oneBake: buildRecipe({ name: 'Focaccia' }),
  unchanged: buildRecipe({ name: 'Milk Rolls' }),
  batch: buildRecipe({ name: 'Pizza Dough' }),
};
Object.values(RECIPES).forEach((recipe, index) => {
  recipe.id = buildSampleId(6, index + 1);
});

const [EARLIER, LATER] = [{ bakedAt: '2025-11-28' }, { bakedAt: '2027-01-05' }];
const CHANGED_GRAMS = Object.fromEntries(
  LONG_RECIPE.ingredients.slice(6, 12).map((row, index) => [row.name, index * 2100.25]),
);

const BAKES = [
  buildBake(buildRecipe({ name: 'Banana Bread', ingredients: [], stages: [] }), { recipeId: null }),
  buildBake(buildRecipe({ name: 'Soda Bread' }), { recipeId: null }),
  buildBake(RECIPES.long, { ...EARLIER, rating: 4, texts: ['Baked on the stone, door ajar'] }),
  buildBake(RECIPES.long, {
    ...LATER,
    rating: 4,
    grams: CHANGED_GRAMS,
    minutes: { Proof: 0 },
    texts: ['Swapped half of the water for the whey left over from straining yoghurt'],
    notes: 'Heavier than last year, but it kept for a week and toasted beautifully. '.repeat(4),
  }),
  buildBake(RECIPES.noFlour, { ...EARLIER, rating: 5 }),
  buildBake(RECIPES.noFlour, { ...LATER, grams: { Sugar: 200 } }),
  buildBake(RECIPES.oneBake, LATER),
  buildBake(RECIPES.unchanged, EARLIER),
  buildBake(RECIPES.unchanged, { ...LATER, rating: 5 }),
  buildBake(RECIPES.batch, { ...EARLIER, rating: 5 }),
  buildBake(RECIPES.batch, { ...LATER, grams: { Flour: 1000, Water: 760, Salt: 20 } }),
].map((bake, index) => ({ ...bake, id: buildSampleId(7, index + 1) }));

/** Adds records that strain a layout or have something missing. */
export function loadEdgeCaseJournal(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeRecipes(transaction, Object.values(RECIPES));
    await writeBakes(transaction, BAKES);
  });
}
