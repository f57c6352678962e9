import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { advanceTime, enterText, press, renderApp } from '@test/renderApp';
import { render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { ANNOUNCEMENT_DEBOUNCE_MS } from './useAnnouncement';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);
const recipe = buildRecipe();
const bakes = [
  buildBake(recipe, { bakedAt: '2027-01-01', rating: 5, photos: [buildPhoto(), buildPhoto()] }),
  buildBake(recipe, { bakedAt: '2027-01-02', rating: 3, grams: { Water: 380 } }),
];
const journal = { recipes: [recipe], bakes };

/** Returns the messages spoken since the previous call. */
async function takeAnnouncements() {
  await advanceTime(ANNOUNCEMENT_DEBOUNCE_MS);
  const messages = announceMock.mock.calls.flatMap(([text]) => text.split('\n'));
  announceMock.mockClear();
  return messages;
}

beforeEach(() => {
  jest.useFakeTimers();
  announceMock.mockClear();
});

test('a failed save announces the notice and only the first field error', async () => {
  await renderApp('/recipes/new');
  await enterText('Ingredient 1, grams', 'abc');

  await press('Save recipe');

  const [firstError, ...otherErrors] = screen.getAllByRole('alert');
  expect(otherErrors).not.toHaveLength(0);
  expect((await takeAnnouncements()).sort()).toEqual(
    ['Check the marked fields.', firstError.props.children].sort(),
  );
});

test('a repeated notice is announced again', async () => {
  await renderApp('/recipes/new');
  await press('Save recipe');
  await takeAnnouncements();

  await press('Save recipe');

  expect(await takeAnnouncements()).toEqual(['Check the marked fields.']);
});

test.each([
  ['error', ['Message']],
  ['warning', ['Message']],
  ['info', []],
] as const)('a banner with the tone %s announces %j', async (tone, expectedMessages) => {
  render(<Banner tone={tone} message="Message" />);

  expect(await takeAnnouncements()).toEqual(expectedMessages);
});

test('the answer is not announced when Compare opens', async () => {
  await renderApp(`/compare?recipeId=${recipe.id}`, journal);

  expect(await takeAnnouncements()).toEqual([]);
});

test('the answer is announced for a new pair', async () => {
  await renderApp(`/compare?recipeId=${recipe.id}`, journal);

  await press(/^Swap/);

  expect(await takeAnnouncements()).toEqual([expect.stringContaining('30 g less water')]);
});

test('the photo counter is announced for the next photo', async () => {
  await renderApp(`/bakes/${bakes[0].id}/photos`, journal);

  await press('Next photo');

  expect(await takeAnnouncements()).toEqual(['2 of 2']);
});

test('a moved row announces its position', async () => {
  await renderApp(`/recipes/${recipe.id}/edit`, journal);
  await press('Options for stage Bake: Bake');

  await press('Move up');

  expect(await takeAnnouncements()).toEqual([expect.stringContaining('1 of 2')]);
});

test('fast typing in the converter announces only the last result', async () => {
  await renderApp('/converter');

  await enterText('Amount', '2');
  await enterText('Amount', '2.5');

  expect(await takeAnnouncements()).toEqual(['300 g']);
});
