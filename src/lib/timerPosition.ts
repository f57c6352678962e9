import type { RecipePosition, Timer, TimerRequest } from './timer';

type StageTimer = Timer & { position: RecipePosition };

export function selectRecipeTimers(timers: Timer[], recipeId: string): StageTimer[] {
  return timers.filter((timer): timer is StageTimer => timer.position?.recipeId === recipeId);
}

export function getStageId({ stages, stageIndex }: RecipePosition): string | undefined {
  return stages[stageIndex]?.id;
}

/** Returns the timer of the latest stage. Stages may overlap, so a recipe can have several. */
export function findFurthestTimer(recipeTimers: StageTimer[]): StageTimer | undefined {
  return [...recipeTimers]
    .sort((left, right) => left.position.stageIndex - right.position.stageIndex)
    .at(-1);
}

/** Returns the ids of the stages that precede the furthest timer or whose own timer is done. */
export function listFinishedStageIds(recipeTimers: StageTimer[]): string[] {
  const position = findFurthestTimer(recipeTimers)?.position;
  if (!position) return [];
  const activeStageIds = recipeTimers
    .filter((timer) => timer.state !== 'done')
    .map((timer) => getStageId(timer.position));
  return position.stages
    .slice(0, position.stageIndex + 1)
    .map((stage) => stage.id)
    .filter((stageId) => !activeStageIds.includes(stageId));
}

/** Returns null after the last stage. */
export function buildNextStageRequest(position: RecipePosition): TimerRequest | null {
  const stageIndex = position.stageIndex + 1;
  const stage = position.stages[stageIndex];
  if (!stage) return null;
  return { label: stage.name, minutes: stage.minutes, position: { ...position, stageIndex } };
}

/**
 * Returns `timers` with `newTimer`. A stage timer replaces the done timers of its recipe, and is
 * left out when its stage already has an unfinished timer.
 */
export function addTimer(timers: Timer[], newTimer: Timer): Timer[] {
  const { position } = newTimer;
  if (!position) return [...timers, newTimer];

  const keptTimers = timers.filter(
    (timer) => timer.state !== 'done' || timer.position?.recipeId !== position.recipeId,
  );
  return hasTimerForStage(keptTimers, newTimer) ? keptTimers : [...keptTimers, newTimer];
}

/** Returns `timers` with `removedTimers`, except those whose stage has a timer again. */
export function restoreTimers(timers: Timer[], removedTimers: Timer[]): Timer[] {
  return [...timers, ...removedTimers.filter((timer) => !hasTimerForStage(timers, timer))];
}

function hasTimerForStage(timers: Timer[], { position }: Timer): boolean {
  if (!position) return false;
  return selectRecipeTimers(timers, position.recipeId).some(
    (timer) => getStageId(timer.position) === getStageId(position),
  );
}
