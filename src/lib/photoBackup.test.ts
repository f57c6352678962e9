import { computeRemainingDelay } from './photoBackup';

test.each([
  ['no due time', null, 0],
  ['a past due time', 500, 0],
  ['a future due time', 4000, 3000],
  ['a due time set before the clock went back a day', 86_400_000, 0],
])('the remaining delay for %s', (_, dueAt, expectedDelayMs) => {
  expect(computeRemainingDelay(dueAt, 1000)).toBe(expectedDelayMs);
});
