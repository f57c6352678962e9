import { scaleGrams, sumGrams } from '../formula';
import { roundTo, sumBy } from '../numbers';
import type { Ingredient } from '../recipe';

const MIN_BATCH_DEVIATION = 0.05;
// The most that rounding moves a weight is from just under 1.5 g to 1 g.
const MAX_RELATIVE_ROUNDING = 1 / 3;

interface Batch {
  factor: number;
  /** The relative error that rounded weights may have put into `factor`. */
  factorError: number;
}

export interface WeightPair {
  baselineGrams: number;
  targetGrams: number;
  /** Set when the baker typed the weight on exactly one side. */
  modifiedSide: 'baseline' | 'target' | null;
}

/** Returns the batch change that explains most of `matchedWeights`, or null. */
export function detectBatch(
  baseline: Ingredient[],
  target: Ingredient[],
  matchedWeights: WeightPair[],
): Batch | null {
  const hasFlour = [baseline, target].every((rows) => rows.some((row) => row.isFlour));
  const baselineBasis = baseline.filter((row) => row.isFlour || !hasFlour);
  const targetBasis = target.filter((row) => row.isFlour || !hasFlour);
  if (baselineBasis.length === 0 || targetBasis.length === 0) return null;

  const batch = {
    factor: sumGrams(targetBasis) / sumGrams(baselineBasis),
    factorError: computeRelativeError(baselineBasis) + computeRelativeError(targetBasis),
  };
  if (roundTo(Math.abs(batch.factor - 1), 6) < MIN_BATCH_DEVIATION) return null;

  const movedCount = matchedWeights.filter((weights) => hasMovedWithBatch(weights, batch)).length;
  return movedCount > matchedWeights.length / 2 ? batch : null;
}

export function classifyWeights(
  weights: WeightPair,
  batch: Batch | null,
): 'unchanged' | 'changed' | 'scaled' {
  const { baselineGrams, targetGrams } = weights;
  if (!batch) return baselineGrams === targetGrams ? 'unchanged' : 'changed';
  if (baselineGrams !== targetGrams)
    return hasMovedWithBatch(weights, batch) ? 'scaled' : 'changed';

  const isLostInRounding = [batch.factor, 1 / batch.factor].some(
    (factor) => scaleGrams(baselineGrams, factor) === targetGrams,
  );
  return isLostInRounding ? 'unchanged' : 'changed';
}

function hasMovedWithBatch(weights: WeightPair, batch: Batch): boolean {
  const { baselineGrams, targetGrams, modifiedSide } = weights;
  if (baselineGrams === targetGrams) return false;
  const expectedGrams = baselineGrams * batch.factor;
  const deviation = Math.abs(targetGrams - expectedGrams);
  const largerGrams = Math.max(targetGrams, expectedGrams);
  const factorTolerance = largerGrams * batch.factorError;
  const targetTolerance = getRoundingError(targetGrams);
  const baselineTolerance = getRoundingError(baselineGrams) * batch.factor;

  // The common case: the larger batch was scaled up from the smaller one and rounded.
  const largerBatchTolerance = batch.factor > 1 ? targetTolerance : baselineTolerance;
  if (deviation <= largerBatchTolerance + factorTolerance) return true;

  // Both may have been scaled and rounded, which cannot explain a weight typed in the other.
  const tolerance =
    (modifiedSide === 'baseline' ? 0 : targetTolerance) +
    (modifiedSide === 'target' ? 0 : baselineTolerance) +
    factorTolerance;
  return deviation <= tolerance && deviation < largerGrams * MAX_RELATIVE_ROUNDING;
}

/** Scaling rounds to whole grams, and to 0.01 g below 1 g. */
function getRoundingError(grams: number): number {
  return Number.isInteger(grams) ? 0.5 : 0.005;
}

function computeRelativeError(rows: Ingredient[]): number {
  return sumBy(rows, (row) => getRoundingError(row.grams)) / sumGrams(rows);
}
