import { DENSITIES } from './densities';
import { SUBSTITUTION_CATEGORIES, SUBSTITUTIONS } from './substitutions';
import { TROUBLE_CATEGORIES, TROUBLE_ENTRIES } from './troubleshooting';

test.each([
  ['density names', DENSITIES.map((density) => density.name), 30],
  ['substitution ids', SUBSTITUTIONS.map((substitution) => substitution.id), 40],
  ['troubleshooting ids', TROUBLE_ENTRIES.map((entry) => entry.id), 24],
])('the %s are unique and reach their minimum count', (_name, keys, minCount) => {
  expect(keys).toEqual([...new Set(keys)]);
  expect(keys.length).toBeGreaterThanOrEqual(minCount);
});

describe('densities', () => {
  test.each([
    ['Flour', 120],
    ['Sugar', 200],
    ['Butter', 227],
    ['Water', 236],
    ['Milk', 240],
  ])('a cup of %s weighs %d g', (name, gramsPerCup) => {
    expect(DENSITIES).toContainEqual(expect.objectContaining({ name, gramsPerCup }));
  });

  test('every density lies between those of cocoa and syrup', () => {
    expect(DENSITIES.filter(({ gramsPerCup }) => gramsPerCup < 80 || gramsPerCup > 350)).toEqual(
      [],
    );
  });
});

describe('substitutions', () => {
  test('each has an amount on both sides of its ratio, and a note', () => {
    for (const { ratio, note } of SUBSTITUTIONS) {
      expect(ratio).toMatch(/^[\d¼½¾].* = [\d¼½¾]/);
      expect(note).toMatch(/\w.*\.$/);
    }
  });

  test('every category has entries', () => {
    const categories = new Set(SUBSTITUTIONS.map((substitution) => substitution.category));
    expect(categories).toEqual(new Set(SUBSTITUTION_CATEGORIES));
  });
});

describe('troubleshooting', () => {
  test('exactly the first six entries are free', () => {
    expect(TROUBLE_ENTRIES.filter((entry) => entry.free)).toEqual(TROUBLE_ENTRIES.slice(0, 6));
  });

  test.each(['Flat cookies', 'Dense bread', 'Sunken cake'])('"%s" is free', (title) => {
    expect(TROUBLE_ENTRIES).toContainEqual(expect.objectContaining({ title, free: true }));
  });

  test('each has symptoms, and at least two causes and two fixes', () => {
    const incompleteEntries = TROUBLE_ENTRIES.filter(
      ({ symptoms, causes, fixes }) => symptoms === '' || causes.length < 2 || fixes.length < 2,
    );
    expect(incompleteEntries).toEqual([]);
  });

  test('each id is a valid path segment', () => {
    expect(TROUBLE_ENTRIES.filter((entry) => !/^[a-z-]+$/.test(entry.id))).toEqual([]);
  });

  test('every category has entries', () => {
    const categories = new Set(TROUBLE_ENTRIES.map((entry) => entry.category));
    expect(categories).toEqual(new Set(TROUBLE_CATEGORIES));
  });
});
