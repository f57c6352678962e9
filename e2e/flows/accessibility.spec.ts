import { expect, test, type Page } from '@playwright/test';

import { buildSampleId } from '../../dev/sample/builders';
import { openApp } from '../support/app';

const MIN_TARGET_SIZE = 44;
const RECIPE_ID = buildSampleId(1, 1);
const BAKE_ID = buildSampleId(2, 1);

const PATHS = [
  '/',
  '/log',
  '/timers',
  '/tools',
  '/profile',
  '/recipes/new',
  `/recipes/${RECIPE_ID}`,
  `/recipes/${RECIPE_ID}/edit`,
  `/recipes/${RECIPE_ID}/history`,
  `/compare?recipeId=${RECIPE_ID}`,
  '/bakes/new',
  `/bakes/${BAKE_ID}`,
  `/bakes/${BAKE_ID}/edit`,
  `/bakes/${BAKE_ID}/photos`,
  '/converter',
  '/substitutions',
  '/troubleshooting',
  '/statistics',
  '/altitude',
  '/advisor',
  '/upgrade',
  '/restore',
];

/** Returns a description of each control on screen that lacks a role, a label or enough size. */
function listControlFaults(page: Page) {
  return page.evaluate((minSize) => {
    const controls = [...document.querySelectorAll('button, input, textarea, [tabindex="0"]')];
    return controls.flatMap((control) => {
      const { width, height, top } = control.getBoundingClientRect();
      // The keyboard toolbar waits below the screen, outside any scroll view.
      const isToolbar = top >= innerHeight && control.closest('[data-testid^="keyboard.toolbar"]');
      if (!control.checkVisibility() || isToolbar) return [];

      const isField = control.matches('input, textarea');
      const label = control.getAttribute('aria-label');
      // A field's padded frame is not part of its input, so only its height is checked.
      const smallestSide = isField ? height : Math.min(width, height);
      return [
        !isField && !control.getAttribute('role') && 'no role',
        !label && 'no label',
        smallestSide < minSize - 0.5 && `${width} × ${height}`,
      ]
        .filter(Boolean)
        .map((fault) => `${label ?? control.outerHTML.slice(0, 120)}: ${fault}`);
    });
  }, MIN_TARGET_SIZE);
}

test('every control has a role, a label and a 44 pt target at 320 pt', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/?journal=sample&pro=on&server=fake');

  for (const path of PATHS) {
    await openApp(page, path);
    await page.waitForLoadState('networkidle');
    expect.soft(await listControlFaults(page), path).toEqual([]);
  }
});
