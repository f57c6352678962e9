import { createFormatter } from './format';
import { parseQuantity } from './quantity';

const getNow = () => new Date(2027, 0, 10, 12).getTime();
const formatter = createFormatter({ decimalSeparator: '.', uses24HourClock: false }, getNow);
const commaFormatter = createFormatter({ decimalSeparator: ',', uses24HourClock: true }, getNow);

test.each([1250, 1.125, 0.25, 100000])('%d round-trips through formatting and parsing', (value) => {
  expect(parseQuantity(formatter.formatNumber(value), '.')).toBe(value);
  expect(parseQuantity(commaFormatter.formatNumber(value), ',')).toBe(value);
});

test('a percentage that rounded to 0 shows as under 0.1%', () => {
  expect(formatter.formatPercent(0)).toBe('<0.1%');
});

test('a percentage uses the phone’s decimal separator', () => {
  expect(commaFormatter.formatPercent(70)).toBe('70,0%');
});

test.each([
  [90, '90 min'],
  [120, '2 h'],
  [485, '8 h 05'],
])('%d minutes show as "%s"', (minutes, expected) => {
  expect(formatter.formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2026-12-12', '12 Dec'],
  ['2026-01-09', '9 Jan 2026'],
])('%s shows as "%s"', (day, expected) => {
  expect(formatter.formatDay(day)).toBe(expected);
});

test('the time of day follows the phone’s clock setting', () => {
  const instant = new Date(2027, 0, 10, 16, 12).getTime();
  expect(formatter.formatTimeOfDay(instant)).toBe('4:12 PM');
  expect(commaFormatter.formatTimeOfDay(instant)).toBe('16:12');
});
