import { findBake } from '@/db/bakes';
import { listPairCandidates } from '@/db/comparisons';
import type { SqlExecutor } from '@/db/database';
import { findRecipe } from '@/db/recipes';
import type { Bake } from '@/lib/bake';
import { selectDefaultPair, selectPairFor, type BakePair } from '@/lib/compare';
import type { Recipe } from '@/lib/recipe';

/** The route's parameters: a recipe or a bake, and optionally the two sides. */
export type ComparisonRequest = {
  recipeId?: string;
  bakeId?: string;
  baselineId?: string;
  targetId?: string;
};

export interface LoadedPair {
  status: 'ready';
  recipe: Recipe;
  pair: BakePair<Bake>;
  defaultPair: BakePair<Bake>;
  /** True when a requested bake is gone and `pair` fell back to the default. */
  isFallback: boolean;
}

type LoadedComparison =
  | LoadedPair
  | { status: 'noBakes' | 'oneBake'; recipe: Recipe }
  | { status: 'unlinked'; bake: Bake };

/** Returns null when the request names no existing recipe or bake. */
export async function loadComparison(
  executor: SqlExecutor,
  request: ComparisonRequest,
): Promise<LoadedComparison | null> {
  const anchorBake = request.bakeId ? await findBake(executor, request.bakeId) : null;
  if (anchorBake?.recipeId === null) return { status: 'unlinked', bake: anchorBake };

  const recipeId = anchorBake?.recipeId ?? request.recipeId;
  const recipe = recipeId ? await findRecipe(executor, recipeId) : null;
  if (!recipe) return null;

  const candidates = await listPairCandidates(executor, recipe.id);
  const defaultPair = selectDefaultPair(candidates);
  if (!defaultPair) return { status: candidates.length === 0 ? 'noBakes' : 'oneBake', recipe };

  let requestedPair: BakePair<Bake> | null = defaultPair;
  if (request.baselineId && request.targetId) {
    requestedPair = await findPair(executor, recipe.id, request.baselineId, request.targetId);
  } else if (request.bakeId) {
    requestedPair = anchorBake && selectPairFor(anchorBake, defaultPair);
  }
  const pair = requestedPair ?? defaultPair;
  return { status: 'ready', recipe, pair, defaultPair, isFallback: requestedPair === null };
}

async function findPair(
  executor: SqlExecutor,
  recipeId: string,
  baselineId: string,
  targetId: string,
): Promise<BakePair<Bake> | null> {
  const baseline = await findBake(executor, baselineId);
  const target = await findBake(executor, targetId);
  return baseline?.recipeId === recipeId && target?.recipeId === recipeId
    ? { baseline, target }
    : null;
}
