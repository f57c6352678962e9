import type { SqlExecutor } from '@/db/database';
import { findDraft, RECIPE_PREFIX } from '@/db/drafts';

import { isBlankForm, recipeValuesSchema, type RecipeValues } from './formValues';

/** A null `recipeId` stands for the new recipe. */
export function buildDraftKey(recipeId: string | null): string {
  return RECIPE_PREFIX + (recipeId ?? 'new');
}

/** Returns null when the draft is absent, blank, or not in the form's current shape. */
export async function findRecipeDraft(
  executor: SqlExecutor,
  recipeId: string | null,
): Promise<RecipeValues | null> {
  const { data } = recipeValuesSchema.safeParse(await findDraft(executor, buildDraftKey(recipeId)));
  return data && !isBlankForm(data) ? data : null;
}
