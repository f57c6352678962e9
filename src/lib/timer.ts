import { createId } from './ids';
import type { Stage } from './recipe';

export const MAX_ACTIVE_TIMER_COUNT = 10;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

export type TimerState = 'running' | 'paused' | 'done';

export type TimedStage = Pick<Stage, 'id' | 'name' | 'minutes'>;

/** A stage timer's position in the recipe, as the recipe was shown when the baker started it. */
export interface RecipePosition {
  recipeId: string;
  recipeName: string;
  isRecipeDeleted: boolean;
  stages: TimedStage[];
  stageIndex: number;
  logBakePath: string;
}

export interface Timer {
  /** Also the id of the timer's notification. */
  id: string;
  label: string;
  durationMs: number;
  /** The last start or resume, in epoch milliseconds. Null while paused. */
  startedAt: number | null;
  /** The time that was left at `startedAt`, or at the pause. */
  remainingMs: number;
  /** Derived from the timestamps when the timer is loaded, and never stored. */
  state: TimerState;
  /** True once the baker has seen that the timer is done. */
  isAcknowledged: boolean;
  position: RecipePosition | null;
}

export interface TimerRequest {
  label: string;
  minutes: number;
  position?: RecipePosition;
}

type TimerTimes = Pick<Timer, 'startedAt' | 'remainingMs'>;

export function createTimer({ label, minutes, position }: TimerRequest, now: number): Timer {
  const durationMs = minutes * MS_PER_MINUTE;
  return {
    id: createId(),
    label,
    durationMs,
    startedAt: now,
    remainingMs: durationMs,
    state: 'running',
    isAcknowledged: false,
    position: position ?? null,
  };
}

/** Returns the epoch milliseconds at which `timer` finishes, or null while it is paused. */
export function getEndTime({ startedAt, remainingMs }: TimerTimes): number | null {
  return startedAt === null ? null : startedAt + remainingMs;
}

export function getRemainingMs({ startedAt, remainingMs }: TimerTimes, now: number): number {
  if (startedAt === null) return remainingMs;
  // `now` is before `startedAt` when the phone's clock was set back.
  const elapsedMs = Math.max(0, now - startedAt);
  return Math.max(0, remainingMs - elapsedMs);
}

/** Rounds up, so that the result is 0 only when the timer is done. */
export function getRemainingSeconds(timer: TimerTimes, now: number): number {
  return Math.ceil(getRemainingMs(timer, now) / MS_PER_SECOND);
}

export function getTimerState(timer: TimerTimes, now: number): TimerState {
  if (timer.startedAt === null) return 'paused';
  return getRemainingMs(timer, now) === 0 ? 'done' : 'running';
}

export function pauseTimer(timer: Timer, now: number): Timer {
  if (getTimerState(timer, now) !== 'running') return timer;
  return { ...timer, state: 'paused', startedAt: null, remainingMs: getRemainingMs(timer, now) };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return timer.state === 'paused' ? { ...timer, state: 'running', startedAt: now } : timer;
}

export function exceedsTimerLimit(timers: Timer[]): boolean {
  return timers.filter((timer) => timer.state !== 'done').length > MAX_ACTIVE_TIMER_COUNT;
}

/** Orders done timers first, then running timers by end time, then paused timers by time left. */
export function sortTimers(timers: Timer[]): Timer[] {
  const getSortTime = (timer: Timer): number => getEndTime(timer) ?? timer.remainingMs;
  const getPausedRank = (timer: Timer): number => (timer.state === 'paused' ? 1 : 0);
  return [...timers].sort(
    (left, right) =>
      getPausedRank(left) - getPausedRank(right) || getSortTime(left) - getSortTime(right),
  );
}

/** "6:05" below an hour, then "2:41:08" or "72:00:00". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${secondsText}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`;
}
