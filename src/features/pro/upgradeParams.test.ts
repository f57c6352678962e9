import { parseNextPath } from './upgradeParams';

test.each(['/', '/advisor', '/bakes/new?recipeId=1f-2a&factor=1.5'])(
  '%s is an in-app path',
  (path) => {
    expect(parseNextPath(path)).toBe(path);
  },
);

test.each([
  ['https://shop.example/pay'],
  ['//shop.example'],
  ['/\\shop.example'],
  ['tel:123'],
  ['../profile'],
  [''],
  [['/log', '/tools']],
  [undefined],
])('%j is not an in-app path', (value) => {
  expect(parseNextPath(value)).toBeNull();
});
