import { DEGREE_SUFFIXES, parseHoursAndMinutes, parseQuantity, toDurationText } from './quantity';

describe.each(['.', ','])('where the decimal separator is "%s"', (separator) => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['0,250', 0.25],
    ['0.250', 0.25],
    ['1 250', 1250],
    ['1\u202f250,5', 1250.5],
    ['1’250', 1250],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250,000', 1250000],
    ['1250.500', 1250.5],
    ['2 1/2', 2.5],
    ['1¾', 1.75],
    ['1 ¾', 1.75],
    ['½', 0.5],
    ['.5', 0.5],
    ['5.', 5],
    [' 500g ', 500],
    ['500 Grams', 500],
    ['５００', 500],
    ['1 kg', 1000],
    ['1,1kg', 1100],
    ['-5', -5],
    ['−5', -5],
  ])('"%s" is %d', (text, expected) => {
    expect(parseQuantity(text, separator)).toBe(expected);
  });

  test.each(['1e9', '1/0', '1.2.3', 'abc', '', ' ', '.', '-', '1 2', '2-3', '2 cups', '1,25,0'])(
    '"%s" is unreadable',
    (text) => {
      expect(parseQuantity(text, separator)).toBeNull();
    },
  );
});

test.each([
  ['1,250', '.', 1250],
  ['1,250', ',', 1.25],
  ['1.250', '.', 1.25],
  ['1.250', ',', 1250],
])('"%s" with the decimal separator "%s" is %d', (text, separator, expected) => {
  expect(parseQuantity(text, separator)).toBe(expected);
});

test('a temperature may carry its own unit', () => {
  expect(parseQuantity('230 °C', '.', DEGREE_SUFFIXES.C)).toBe(230);
});

test('a temperature in the other unit is unreadable', () => {
  expect(parseQuantity('230 °F', '.', DEGREE_SUFFIXES.C)).toBeNull();
});

test.each([
  ['1', '30', 90],
  ['1,5', '', 90],
  ['', '90 min', 90],
  ['', '', null],
  ['1', '-5', null],
  ['soon', '5', null],
])('"%s" hours and "%s" minutes give %s minutes', (hours, minutes, expected) => {
  expect(parseHoursAndMinutes({ hours, minutes }, '.')).toBe(expected);
});

test.each([0, 45, 60, 4320])('%d minutes round-trip through the form fields', (minutes) => {
  expect(parseHoursAndMinutes(toDurationText(minutes), '.')).toBe(minutes);
});
