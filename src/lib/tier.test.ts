import { canCreateRecord } from './tier';

test.each([
  ['recipes', 9, true],
  ['recipes', 10, false],
  ['recipes', 11, false],
  ['bakes', 19, true],
  ['bakes', 20, false],
  ['bakes', 21, false],
] as const)('a free baker with %s at %i can create one: %s', (kind, recordCount, expected) => {
  expect(canCreateRecord(kind, recordCount, false)).toBe(expected);
});

test('a Pro baker has no limit', () => {
  expect(canCreateRecord('bakes', 20_000, true)).toBe(true);
});
