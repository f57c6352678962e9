import fc from 'fast-check';

import {
  createTimer,
  formatCountdown,
  getRemainingMs,
  getRemainingSeconds,
  getTimerState,
  MS_PER_MINUTE,
  pauseTimer,
  resumeTimer,
  sortTimers,
} from './timer';

const NOW = Date.UTC(2027, 0, 10, 12);
const TEN_MINUTE_TIMER = createTimer({ label: 'Proof', minutes: 10 }, NOW);
const END_TIME = NOW + 10 * MS_PER_MINUTE;

test.each([
  [0, '0:00'],
  [59, '0:59'],
  [360, '6:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [9668, '2:41:08'],
  [72 * 3600, '72:00:00'],
])('formatCountdown shows %i seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test('the last millisecond still counts as one second', () => {
  expect(getRemainingSeconds(TEN_MINUTE_TIMER, END_TIME - 1)).toBe(1);
});

test('a timer is done from its end time', () => {
  expect(getTimerState(TEN_MINUTE_TIMER, END_TIME - 1)).toBe('running');
  expect(getTimerState(TEN_MINUTE_TIMER, END_TIME)).toBe('done');
});

test('a clock that was set back leaves at most the full duration', () => {
  expect(getRemainingSeconds(TEN_MINUTE_TIMER, NOW - 60 * MS_PER_MINUTE)).toBe(600);
});

test('pausing at the end time changes nothing', () => {
  expect(pauseTimer(TEN_MINUTE_TIMER, END_TIME)).toBe(TEN_MINUTE_TIMER);
});

test('resuming a running timer does not restart it', () => {
  expect(resumeTimer(TEN_MINUTE_TIMER, NOW + MS_PER_MINUTE)).toBe(TEN_MINUTE_TIMER);
});

test('only running time counts, over any sequence of pauses', () => {
  const intervalArbitrary = fc.record({ runningMs: fc.nat(50_000), pausedMs: fc.nat(10 ** 9) });
  fc.assert(
    fc.property(fc.array(intervalArbitrary, { maxLength: 10 }), (intervals) => {
      let timer = TEN_MINUTE_TIMER;
      let now = NOW;
      let expectedRemainingMs = timer.durationMs;
      for (const { runningMs, pausedMs } of intervals) {
        timer = resumeTimer(pauseTimer(timer, now + runningMs), now + runningMs + pausedMs);
        now += runningMs + pausedMs;
        expectedRemainingMs -= runningMs;
      }
      expect(getRemainingMs(timer, now)).toBe(expectedRemainingMs);
    }),
  );
});

test('sortTimers orders by end time, with paused timers last', () => {
  const timers = [
    pauseTimer(createTimer({ label: 'Paused', minutes: 1 }, NOW), NOW),
    createTimer({ label: 'Later', minutes: 5 }, NOW),
    createTimer({ label: 'Sooner', minutes: 30 }, NOW - 29 * MS_PER_MINUTE),
  ];

  expect(sortTimers(timers).map((timer) => timer.label)).toEqual(['Sooner', 'Later', 'Paused']);
});
