import { expect, test, type Page } from '@playwright/test';

import { findField, findText, openApp, press } from '../support/app';

async function enterRecipe(page: Page) {
  await press(page, 'Add recipe');
  await findField(page, 'Name').fill('Everyday Loaf');
  await findField(page, 'Oven').fill('230');
  const ingredients = [
    ['Bread flour', '500'],
    ['Water', '350'],
    ['Salt', '10'],
  ];
  for (const [index, [name, grams]] of ingredients.entries()) {
    await findField(page, `Ingredient ${index + 1}, name`).fill(name);
    await findField(page, `Ingredient ${index + 1}, grams`).fill(grams);
  }
  await findField(page, 'Stage 1, name').fill('Proof');
  await findField(page, 'Stage 1, minutes').fill('60');
  await press(page, 'Save recipe');
}

async function openRecipe(page: Page) {
  await press(page, 'Recipes', 'tab');
  await press(page, /^Everyday Loaf\./);
}

async function saveBake(page: Page, rating: number) {
  await press(page, new RegExp(`^${rating} of 5 stars`), 'radio');
  await press(page, 'Save bake');
  await expect(page).toHaveURL(/\/log/);
}

test('a recipe and two bakes survive a restart, and Compare shows what changed', async ({
  page,
}) => {
  await openApp(page, '/');
  await enterRecipe(page);
  await press(page, 'Log a bake');
  await saveBake(page, 5);

  await openRecipe(page);
  await press(page, 'Log a bake');
  await findField(page, 'Water, grams').fill('380');
  await press(page, /^Stage times/);
  await findField(page, 'Proof, minutes').fill('30');
  await saveBake(page, 3);

  await page.reload();
  await openRecipe(page);
  await press(page, /^Compare\. Best against latest/);

  await expect(findText(page, '2 changes · 2 stars lower')).toBeVisible();
  await expect(findText(page, 'Your latest had 30 g more water and a longer proof.')).toBeVisible();
  await expect(findField(page, 'Proof: Best 60 min, Latest 90 min, +30 min.')).toBeVisible();
});
