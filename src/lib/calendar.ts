import dayjs from 'dayjs';

/** Returns the local calendar day of `instant` as YYYY-MM-DD. */
export function toCalendarDay(instant: Date | number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns local midnight of a YYYY-MM-DD `day`. `new Date(day)` would give midnight in UTC. */
export function fromCalendarDay(day: string): Date {
  return dayjs(day).toDate();
}
