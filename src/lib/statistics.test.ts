import { addMonths, buildCountTicks } from './statistics';

test.each([
  [0, [0, 1, 2]],
  [1, [0, 1, 2]],
  [4, [0, 1, 2, 3, 4]],
  [5, [0, 2, 4, 6]],
  [31, [0, 10, 20, 30, 40]],
  [171, [0, 50, 100, 150, 200]],
  [20_000, [0, 5000, 10_000, 15_000, 20_000]],
])('a count of %d gets the ticks %j', (maxCount, expectedTicks) => {
  expect(buildCountTicks(maxCount)).toEqual(expectedTicks);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -11)).toBe('2026-02');
});
