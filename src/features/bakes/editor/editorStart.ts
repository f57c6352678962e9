import { buildEditedBakeDraftKey, buildNewBakeDraftKey } from '@/db/bakeDrafts';
import { findBake } from '@/db/bakes';
import type { SqlExecutor } from '@/db/database';
import { deleteDraft, findDraft } from '@/db/drafts';
import { findRecipe } from '@/db/recipes';
import {
  createUnmodifiedSetup,
  resolveBakedRecipe,
  scaleSetup,
  type Bake,
  type BakeSetup,
} from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import { isValidGrams } from '@/lib/limits';
import type { TempUnit } from '@/lib/temperature';

import {
  bakeFormValuesSchema,
  createBlankSnapshot,
  RECIPE_ORIGIN,
  toSetupValues,
  type BakeFormValues,
} from './bakeFormValues';

/** Everything that the editor reads once, when it opens. */
export interface EditorStart {
  draftKey: string;
  /** The values with no draft, which "Start over" returns to. */
  initialValues: BakeFormValues;
  draftValues: BakeFormValues | null;
  /** Null for a new bake. */
  storedBake: Bake | null;
}

/** The query string of /bakes/new, unvalidated. */
export type NewBakeParams = { recipeId?: string; factor?: string; sourceBakeId?: string };

interface NewBakeDefaults {
  today: string;
  tempUnit: TempUnit;
}

/** Returns null when `params.recipeId` names no recipe and has no draft. */
export async function loadNewBakeStart(
  executor: SqlExecutor,
  params: NewBakeParams,
  defaults: NewBakeDefaults,
  formatter: Formatter,
): Promise<EditorStart | null> {
  const draftKey = buildNewBakeDraftKey(params.recipeId);
  const draftValues = await loadDraftValues(executor, draftKey);
  const recipe = params.recipeId ? await findRecipe(executor, params.recipeId) : null;
  if (params.recipeId && !recipe && !draftValues) return null;

  const requestedBake = params.sourceBakeId ? await findBake(executor, params.sourceBakeId) : null;
  const sourceBake = recipe && requestedBake?.recipeId === recipe.id ? requestedBake : null;
  const snapshot = recipe ?? createBlankSnapshot(defaults.tempUnit);
  const baseSetup = sourceBake ?? createUnmodifiedSetup(snapshot);
  const factor = recipe ? parseFactor(params.factor, baseSetup) : 1;
  const setupValues = toSetupValues(scaleSetup(baseSetup, factor), formatter);

  const initialValues: BakeFormValues = {
    ...setupValues,
    // The recipe may have been renamed since the source bake.
    snapshot: { ...setupValues.snapshot, name: snapshot.name, category: snapshot.category },
    recipeId: recipe?.id ?? null,
    isPastSnapshot: sourceBake !== null,
    origin: { sourceBakeDay: sourceBake?.bakedAt ?? null, factor },
    bakedAt: defaults.today,
    rating: null,
    notes: '',
    photos: [],
  };
  return { draftKey, initialValues, draftValues, storedBake: null };
}

/** Returns null when there is no such bake. */
export async function loadEditedBakeStart(
  executor: SqlExecutor,
  bakeId: string,
  formatter: Formatter,
): Promise<EditorStart | null> {
  const storedBake = await findBake(executor, bakeId);
  if (!storedBake) return null;
  const { recipeId, bakedAt, rating, notes, photos } = storedBake;
  const draftKey = buildEditedBakeDraftKey(bakeId);
  const initialValues: BakeFormValues = {
    ...toSetupValues(storedBake, formatter),
    recipeId,
    isPastSnapshot: true,
    origin: RECIPE_ORIGIN,
    bakedAt,
    rating,
    notes,
    photos,
  };
  const draftValues = await loadDraftValues(executor, draftKey);
  return { draftKey, initialValues, draftValues, storedBake };
}

/** Returns 1 unless `text` is a positive number that keeps every weight of `setup` in range. */
function parseFactor(text: string | undefined, setup: BakeSetup): number {
  const factor = Number(text);
  if (!Number.isFinite(factor) || factor <= 0) return 1;
  const scaledSetup = scaleSetup(setup, factor);
  const ingredients = [
    ...scaledSetup.snapshot.ingredients,
    ...resolveBakedRecipe(scaledSetup).ingredients,
  ];
  return ingredients.every(({ grams }) => isValidGrams(grams)) ? factor : 1;
}

async function loadDraftValues(
  executor: SqlExecutor,
  draftKey: string,
): Promise<BakeFormValues | null> {
  const draft = await findDraft(executor, draftKey);
  if (draft === null) return null;
  const result = bakeFormValuesSchema.safeParse(draft);
  if (result.success) return result.data;
  // The Log would otherwise keep offering a draft that cannot be restored.
  await deleteDraft(executor, draftKey);
  return null;
}
