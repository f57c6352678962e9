import { normalizeSearchText } from './search';

test.each([
  ['Éclair', 'eclair'],
  ['Rugbrød', 'rugbrod'],
  ['Weißbrot', 'weissbrot'],
  ['  Nan’s   100%  RYE ', "nan's 100% rye"],
  ['Бородинский', 'бородинскии'],
])('"%s" normalizes to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
