import dayjs from 'dayjs';

import { t } from '@/i18n';
import { toCalendarDay } from '@/lib/calendar';
import type { Formatter } from '@/lib/format';
import { getEndTime, MS_PER_MINUTE, type RecipePosition, type Timer } from '@/lib/timer';
import { buildNextStageRequest } from '@/lib/timerPosition';

/** "20 min timer", the label of a timer that has no name. */
export function buildDefaultLabel(minutes: number, formatter: Formatter): string {
  return t('timers.defaultLabel', { duration: formatter.formatDuration(minutes) });
}

/** "Country Sourdough · 2 of 5" */
export function describePosition({ recipeName, stages, stageIndex }: RecipePosition): string {
  return t('timers.position', {
    recipeName,
    stageNumber: stageIndex + 1,
    stageCount: stages.length,
  });
}

/** "Next: Shape" or "Last stage" */
export function describeNextStage(position: RecipePosition): string {
  const nextStage = buildNextStageRequest(position);
  return nextStage ? t('timers.nextStage', { name: nextStage.label }) : t('timers.lastStage');
}

/** "Paused", "Done at 4:12 PM", "Done tomorrow at 8:00 AM" or "Finished at 4:12 PM" */
export function describeStatus(timer: Timer, now: number, formatter: Formatter): string {
  const endTime = getEndTime(timer);
  if (endTime === null) return t('timers.paused');
  const time = formatter.formatTimeOfDay(endTime);
  const day = describeDay(endTime, now, formatter);
  const isDone = timer.state === 'done';
  if (day === null) return t(isDone ? 'timers.finishedAt' : 'timers.doneAt', { time });
  return t(isDone ? 'timers.finishedOnDayAt' : 'timers.doneOnDayAt', { day, time });
}

/** Returns null when `instant` is on the same calendar day as `now`. */
function describeDay(instant: number, now: number, formatter: Formatter): string | null {
  const today = dayjs(now);
  if (today.isSame(instant, 'day')) return null;
  if (today.add(1, 'day').isSame(instant, 'day')) return t('timers.tomorrow');
  if (today.subtract(1, 'day').isSame(instant, 'day')) return t('timers.yesterday');
  return formatter.formatDay(toCalendarDay(instant));
}

/** The text of the notification and of the in-app alert. */
export function describeCompletion(
  { label, durationMs, position }: Timer,
  formatter: Formatter,
): { title: string; body: string } {
  const title = t('timers.finished.title', { label });
  if (!position) {
    const duration = formatter.formatDuration(durationMs / MS_PER_MINUTE);
    return { title, body: t('timers.finished.message', { duration }) };
  }
  const { recipeName } = position;
  const nextStage = buildNextStageRequest(position);
  const body = nextStage
    ? t('timers.finished.nextStageMessage', { recipeName, name: nextStage.label })
    : t('timers.finished.lastStageMessage', { recipeName });
  return { title, body };
}

/** "1 running · 1 paused" */
export function summarizeTimers(timers: Timer[]): string {
  const parts = (['done', 'running', 'paused'] as const).flatMap((state) => {
    const count = timers.filter((timer) => timer.state === state).length;
    return count > 0 ? [t(`timers.summary.${state}`, { count })] : [];
  });
  return parts.length > 0 ? parts.join(' · ') : t('timers.summary.none');
}
