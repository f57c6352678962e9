import { getSideRole, selectDefaultPair, selectPairFor } from '.';

/** Oldest first. A bake's id is its position, from 1. */
function buildBakes(...ratings) {
  return ratings.map((rating, index) => ({
    id: String(index + 1),
    rating,
    bakedAt: `2027-01-0${index + 1}`,
    createdAt: '2027-01-10T00:00:00.000Z',
  }));
}

function getIds({ baseline, target }) {
  return [baseline.id, target.id];
}

test('one bake gives no pair', () => {
  expect(selectDefaultPair(buildBakes(5))).toBeNull();
});

test('ratings 3, 5, 5, 4 give the third against the fourth', () => {
  expect(getIds(selectDefaultPair(buildBakes(3, 5, 5, 4)))).toEqual(['3', '4']);
});

test('ratings 4, 3, 5 give the first against the third', () => {
  expect(getIds(selectDefaultPair(buildBakes(4, 3, 5)))).toEqual(['1', '3']);
});

test('of two bakes on one day, the one logged later is the latest', () => {
  const [first, second] = buildBakes(3, 3);
  const loggedLater = { ...first, bakedAt: second.bakedAt, createdAt: '2027-01-10T08:00:00.000Z' };
  expect(getIds(selectDefaultPair([second, loggedLater]))).toEqual(['2', '1']);
});

test.each([
  [[5, 4], 'best'],
  [[4, 4], 'previousBest'],
  [[4, 5], 'previousBest'],
])('with ratings %j the baseline is the %s', (ratings, expectedRole) => {
  const pair = selectDefaultPair(buildBakes(...ratings));
  expect(getSideRole(pair.baseline, pair.target, pair)).toBe(expectedRole);
});

test('bakes outside the default pair are named by their order', () => {
  const bakes = buildBakes(2, 3, 5, 4);
  const defaultPair = selectDefaultPair(bakes);
  expect(getSideRole(bakes[0], bakes[1], defaultPair)).toBe('earlier');
  expect(getSideRole(bakes[1], bakes[0], defaultPair)).toBe('later');
});

test('a bake outside the default pair opens against the best', () => {
  const bakes = buildBakes(2, 4, 5);
  expect(getIds(selectPairFor(bakes[0], selectDefaultPair(bakes)))).toEqual(['3', '1']);
});
