import dayjs from 'dayjs';

import { writeBakes } from '@/db/bakes';
import type { Database } from '@/db/database';
import { writeRecipes } from '@/db/recipes';
import type { Bake } from '@/lib/bake';
import { toCalendarDay } from '@/lib/calendar';
import type { Recipe } from '@/lib/recipe';

import { buildBake, buildSampleId } from './builders';
import { SAMPLE_RECIPES, SOURDOUGH } from './sampleRecipes';

const BATCH_SIZE = 1000;
const MAX_DAY_SPAN = 3650;
const RATING_CYCLE = [3, 4, 2, 5, 4, 3, 4, 1, 5, 3, 4];

interface JournalSize {
  recipeCount: number;
  bakeCount: number;
}

/** Adds numbered recipes, and bakes spread evenly over them and over up to ten years. */
export async function loadLargeJournal(database: Database, size: JournalSize): Promise<void> {
  const recipes = Array.from({ length: size.recipeCount }, (_, index) => {
    const template = SAMPLE_RECIPES[index % SAMPLE_RECIPES.length] ?? SOURDOUGH;
    return { ...template, id: buildSampleId(4, index + 1), name: `${template.name} ${index + 1}` };
  });
  const daysPerBake = Math.min(2, MAX_DAY_SPAN / size.bakeCount);

  await database.runTransaction(async (transaction) => {
    await writeRecipes(transaction, recipes);
    for (let startIndex = 0; startIndex < size.bakeCount; startIndex += BATCH_SIZE) {
      const length = Math.min(BATCH_SIZE, size.bakeCount - startIndex);
      const bakes = Array.from({ length }, (_, offset) => {
        const index = startIndex + offset;
        const recipe = recipes[index % recipes.length] ?? SOURDOUGH;
        return buildVariedBake(recipe, index, Math.floor(index * daysPerBake) + 1);
      });
      await writeBakes(transaction, bakes);
    }
  });
}

function buildVariedBake(recipe: Recipe, index: number, daysAgo: number): Bake {
  const ingredient = recipe.ingredients[index % recipe.ingredients.length];
  const stage = recipe.stages[index % recipe.stages.length];
  return buildBake(recipe, {
    id: buildSampleId(5, index + 1),
    bakedAt: toCalendarDay(dayjs().subtract(daysAgo, 'day').toDate()),
    rating: RATING_CYCLE[index % RATING_CYCLE.length],
    notes: `Attempt ${index + 1}. Even colour, with a slightly tight crumb near the base.`,
    grams:
      ingredient && index % 3 !== 0
        ? { [ingredient.name]: ingredient.grams + (index % 7) + 1 }
        : {},
    minutes: stage && index % 7 < 4 ? { [stage.name]: stage.minutes + 5 * ((index % 3) + 1) } : {},
    texts: index % 9 === 0 ? ['Steam for the first ten minutes'] : [],
  });
}
