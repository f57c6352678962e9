import { buildBake, buildRecipe } from '@dev/sample/builders';
import { press, renderApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { screen } from 'expo-router/testing-library';

import { findBake } from '@/db/bakes';
import { findRecipe } from '@/db/recipes';

const recipe = buildRecipe();
const bestBake = buildBake(recipe, {
  bakedAt: '2027-01-02',
  rating: 5,
  grams: { Water: 380 },
  minutes: { Proof: 90 },
  actualOvenTemp: 245,
});
const latestBake = buildBake(recipe, { bakedAt: '2027-01-09' });

async function bakeBestAgain() {
  const device = await renderApp(`/compare?recipeId=${recipe.id}`, {
    recipes: [recipe],
    bakes: [bestBake, latestBake],
  });
  await press('Bake the best again');
  return device;
}

test('the recipe opens with the best bake’s values, labelled', async () => {
  await bakeBestAgain();

  expect(screen.getByText('Your bake of 2 Jan')).toBeOnTheScreen();
  expect(screen.getByText('380 g')).toBeOnTheScreen();
  expect(screen.getByText(/245 °C/)).toBeOnTheScreen();
});

test('a stage timer starts from the best bake’s minutes', async () => {
  await bakeBestAgain();

  await press(/^Start stage timer: Proof/);

  expect(screen.getByText(/^1:(30:00|29:59)$/)).toBeOnTheScreen();
});

test('“Log a bake” starts from the best bake’s weights', async () => {
  await bakeBestAgain();

  await press('Log a bake');

  expect(screen.getByDisplayValue('380')).toBeOnTheScreen();
});

test('the saved recipe can be shown again', async () => {
  await bakeBestAgain();

  await press('Show the saved recipe');

  expect(screen.getByText('350 g')).toBeOnTheScreen();
});

test('“Make this the recipe” lists the changes and changes nothing yet', async () => {
  const { database } = await bakeBestAgain();

  await press('Make this the recipe');

  expect(screen.getByLabelText(/^Water: Now 350 g .* New 380 g/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Proof: Now 60 min, New 90 min/)).toBeOnTheScreen();
  expect(await findRecipe(database, recipe.id)).toEqual(recipe);
});

test('confirming updates the recipe and leaves past bakes as they were', async () => {
  const { database } = await bakeBestAgain();

  await press('Make this the recipe');
  await press('Update the recipe');

  expect(screen.queryByText('Baking again')).not.toBeOnTheScreen();
  expect(screen.getByText('380 g')).toBeOnTheScreen();
  expect(await findBake(database, latestBake.id)).toEqual(latestBake);
});

test('a failed update says so and keeps the recipe', async () => {
  const { connection, database } = await bakeBestAgain();
  await press('Make this the recipe');
  connection.failStatements(isWriteStatement);

  await press('Update the recipe');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(await findRecipe(database, recipe.id)).toEqual(recipe);
});
