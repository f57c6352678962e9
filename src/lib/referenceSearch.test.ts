import { searchReference } from './referenceSearch';

const ITEMS = [
  { title: 'Oil', details: 'melted butter' },
  { title: 'Butter', details: 'neutral oil' },
  { title: 'Crème fraîche' },
  { title: 'Egg', details: 'flaxseed' },
];

test.each([
  ['a blank query keeps every item', ' ', ['Oil', 'Butter', 'Crème fraîche', 'Egg']],
  ['title matches come first', 'butter', ['Butter', 'Oil']],
  ['accents and case are ignored', 'CREME', ['Crème fraîche']],
  ['a plural finds the singular', 'eggs', ['Egg']],
  ['terms can match the title and the details', 'flax egg', ['Egg']],
  ['every term must match', 'egg butter', []],
])('%s', (_name, query, expectedTitles) => {
  const matches = searchReference(ITEMS, query, (item) => item);
  expect(matches.map((item) => item.title)).toEqual(expectedTitles);
});
