import { listModificationTexts, resolveBakedRecipe, type Bake } from '@/lib/bake';

import type { Schemas } from './errors';

// The limits of AdvisorRequest in server/openapi.yaml that a valid bake can exceed.
const MAX_SENT_INGREDIENT_COUNT = 100;
const MAX_SENT_MODIFICATION_COUNT = 200;
const MAX_SENT_MODIFICATION_LENGTH = 500;

/** Lists each field that is sent, so that photos and ids never leave the phone. */
export function buildAdvisorRequest(
  question: string,
  bake: Bake | null,
): Schemas['AdvisorRequest'] {
  if (!bake) return { question };
  return {
    question,
    bake: {
      recipe: describeBakedRecipe(bake),
      modifications: describeModifications(bake)
        .slice(0, MAX_SENT_MODIFICATION_COUNT)
        .map((text) => truncateText(text, MAX_SENT_MODIFICATION_LENGTH)),
      notes: bake.notes,
      rating: bake.rating,
    },
  };
}

function describeBakedRecipe(bake: Bake): Schemas['AdvisorRecipeRequest'] {
  const recipe = resolveBakedRecipe(bake);
  return {
    name: recipe.name,
    category: recipe.category,
    ovenTemp: recipe.ovenTemp,
    tempUnit: recipe.tempUnit,
    ingredients: recipe.ingredients
      .slice(0, MAX_SENT_INGREDIENT_COUNT)
      .map(({ name, grams }) => ({ name, grams })),
    stages: recipe.stages.map(({ name, minutes }) => ({ name, minutes })),
  };
}

/** The recipe is sent as baked, so only these lines tell the advisor what it was before. */
function describeModifications(bake: Bake): string[] {
  const { snapshot, modifications, actualOvenTemp, actualStageMinutes } = bake;
  const lines: string[] = [];

  function addChange(name: string, from: number | null, to: number | null, unit: string): void {
    if (from === null || to === null || from === to) return;
    lines.push(`${name}: ${from} ${unit} → ${to} ${unit}`);
  }

  for (const modification of modifications) {
    if (modification.kind !== 'weight') continue;
    addChange(modification.ingredientName, modification.fromValue, modification.toValue, 'g');
  }
  addChange('Oven', snapshot.ovenTemp, actualOvenTemp, `°${snapshot.tempUnit}`);
  for (const stage of snapshot.stages) {
    addChange(stage.name, stage.minutes, actualStageMinutes[stage.id] ?? null, 'min');
  }
  return [...lines, ...listModificationTexts(modifications)];
}

/** Counts code points, as the server does, and so never splits a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}
