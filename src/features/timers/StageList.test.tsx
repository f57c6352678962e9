import { buildBake, buildRecipe, buildStage } from '@dev/sample/builders';
import { press, renderApp, restartApp } from '@test/renderApp';
import type { TestDevice } from '@test/testDevice';
import { listNotifications, pressTimerButton, suspendAppForMinutes } from '@test/timers';
import { screen } from 'expo-router/testing-library';

import { writeRecipes } from '@/db/recipes';
import { MS_PER_MINUTE } from '@/lib/timer';

const [MIX, PROOF, BAKE] = [buildStage('Mix', 10), buildStage('Proof', 60), buildStage('Bake', 45)];
const RECIPE = buildRecipe({ stages: [MIX, PROOF, BAKE] });
const RECIPE_PATH = `/recipes/${RECIPE.id}`;
const NO_POSITION = ['Stage 1', 'Stage 2', 'Stage 3'];

function renderRecipe() {
  return renderApp(RECIPE_PATH, { recipes: [RECIPE] });
}

function listStageMarkers() {
  return screen.getAllByLabelText(/^Stage \d/).map((marker) => marker.props.accessibilityLabel);
}

function startStage(name: string) {
  return pressTimerButton(new RegExp(`^Start stage timer: ${name}`));
}

async function finishStage(device: TestDevice, name: string) {
  await startStage(name);
  await suspendAppForMinutes(device, 120);
  await press('Not now');
}

describe('a stage button', () => {
  test('turns into a countdown', async () => {
    await renderRecipe();

    await press('Start stage timer: Proof, 60 min');

    const button = screen.getByRole('button', {
      name: 'Pause stage timer: Proof. Done at 1:00 PM',
    });
    expect(button).toHaveTextContent('1:00:00');
  });

  test('pauses and resumes its timer', async () => {
    const device = await renderRecipe();
    await startStage('Bake');

    await pressTimerButton(/^Pause stage timer: Bake/);
    await suspendAppForMinutes(device, 20);
    await press(/^Resume stage timer: Bake/);
    await suspendAppForMinutes(device, 5);

    expect(screen.getByRole('timer')).toHaveTextContent('40:00');
  });

  test('leaves one running timer after a double tap', async () => {
    const device = await renderRecipe();

    await press(/stage timer: Proof/);
    await press(/stage timer: Proof/);

    expect(listNotifications(device)).toHaveLength(1);
  });

  test('times a 72-hour stage across restarts', async () => {
    const recipe = { ...RECIPE, stages: [buildStage('Retard', 72 * 60)] };
    const device = await renderApp(RECIPE_PATH, { recipes: [recipe] });
    await startStage('Retard');
    expect(screen.getByRole('timer')).toHaveTextContent('72:00:00');

    device.services.clock.advance((72 * 60 - 1) * MS_PER_MINUTE);
    await restartApp(device, '/timers');
    expect(screen.getByRole('timer')).toHaveTextContent('1:00');

    await suspendAppForMinutes(device, 1);
    expect(screen.getByRole('timer')).toHaveTextContent('Done');
  });
});

describe('the position', () => {
  test('marks finished and current stages, also after a restart', async () => {
    const device = await renderRecipe();
    await startStage('Proof');

    await restartApp(device, RECIPE_PATH);

    expect(listStageMarkers()).toEqual(['Stage 1, finished', 'Stage 2, current', 'Stage 3']);
  });

  test('shows on the Timers tab with the next stage', async () => {
    const device = await renderRecipe();
    await startStage('Proof');

    await restartApp(device, '/timers');

    expect(screen.getByText('Country Loaf · 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Next: Bake')).toBeOnTheScreen();
  });

  test('links from the Timers tab to the recipe', async () => {
    const device = await renderRecipe();
    await startStage('Proof');
    await restartApp(device, '/timers');

    await press(/Open recipe$/);

    expect(screen).toHavePathname(RECIPE_PATH);
  });

  test('lets two stages overlap', async () => {
    await renderRecipe();

    await startStage('Proof');
    await startStage('Bake');

    expect(listStageMarkers()).toEqual([
      'Stage 1, finished',
      'Stage 2, current',
      'Stage 3, current',
    ]);
  });

  test('follows its stages through a rename and a reorder', async () => {
    const device = await renderRecipe();
    await startStage('Proof');
    const stages = [{ ...PROOF, name: 'Final rise' }, BAKE, MIX];

    await writeRecipes(device.database, [{ ...RECIPE, stages }]);
    await restartApp(device, RECIPE_PATH);

    expect(listStageMarkers()).toEqual(['Stage 1, current', 'Stage 2', 'Stage 3, finished']);
  });

  test('is cleared by starting the recipe over', async () => {
    const device = await renderRecipe();
    await startStage('Proof');

    await press('Start recipe over');

    expect(listStageMarkers()).toEqual(NO_POSITION);
    expect(listNotifications(device)).toEqual([]);
  });

  test('is restored by Undo', async () => {
    await renderRecipe();
    await startStage('Proof');
    await press('Start recipe over');

    await press('Undo');

    expect(listStageMarkers()).toContain('Stage 2, current');
  });

  test('is cleared by dismissing the done timer', async () => {
    const device = await renderRecipe();
    await finishStage(device, 'Proof');
    await restartApp(device, '/timers');

    await press('Dismiss Proof');
    await restartApp(device, RECIPE_PATH);

    expect(listStageMarkers()).toEqual(NO_POSITION);
  });

  test('is cleared by logging the bake', async () => {
    const device = await renderRecipe();
    await finishStage(device, 'Bake');
    await restartApp(device, '/timers');

    await press('Log a bake');
    await press(/^4 /, 'radio');
    await press('Save bake');

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
    expect(listNotifications(device)).toEqual([]);
  });

  test('is kept when a bake is logged while a stage is still running', async () => {
    const device = await renderRecipe();
    await startStage('Proof');

    await press('Log a bake');
    await press(/^4 /, 'radio');
    await press('Save bake');
    await restartApp(device, RECIPE_PATH);

    expect(listStageMarkers()).toContain('Stage 2, current');
  });
});

describe('the next step', () => {
  test('replaces the finished stage with the next one', async () => {
    const device = await renderRecipe();
    await finishStage(device, 'Mix');

    await press('Start Proof · 60 min');

    expect(listStageMarkers()).toEqual(['Stage 1, finished', 'Stage 2, current', 'Stage 3']);
    expect(listNotifications(device).map(({ title }) => title)).toEqual(['Time’s up: Proof']);
  });

  test('is not offered when a later stage has started', async () => {
    const device = await renderRecipe();
    await startStage('Mix');
    await startStage('Proof');

    await suspendAppForMinutes(device, 10);

    expect(screen.getByText('Time’s up: Mix')).toBeOnTheScreen();
    expect(screen.queryByText('Start Proof · 60 min')).not.toBeOnTheScreen();
  });

  test('uses the minutes of the bake that the baker started from', async () => {
    const bake = buildBake(RECIPE, { minutes: { Proof: 90 } });
    const options = { recipes: [RECIPE], bakes: [bake] };
    const device = await renderApp(`${RECIPE_PATH}?sourceBakeId=${bake.id}`, options);
    await finishStage(device, 'Mix');
    await restartApp(device, '/timers');

    await press('Start Proof · 90 min');

    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00');
  });

  test('logs from the bake that the baker started from, even after reopening the recipe', async () => {
    const bake = buildBake(RECIPE);
    const options = { recipes: [RECIPE], bakes: [bake] };
    const device = await renderApp(`${RECIPE_PATH}?sourceBakeId=${bake.id}`, options);
    await finishStage(device, 'Proof');
    await restartApp(device, RECIPE_PATH);
    await finishStage(device, 'Bake');
    await restartApp(device, '/timers');

    await press('Log a bake');

    expect(screen).toHaveSearchParams({ recipeId: RECIPE.id, sourceBakeId: bake.id });
  });
});

describe('a deleted recipe', () => {
  async function deleteRecipeDuringStage(stageName: string) {
    const device = await renderRecipe();
    await startStage(stageName);
    await device.database.query('DELETE FROM recipes');
    await restartApp(device, '/timers');
    await suspendAppForMinutes(device, 60);
  }

  test('leaves a timer that finishes and offers its next stage', async () => {
    await deleteRecipeDuringStage('Proof');

    await press('Start Bake · 45 min');

    expect(screen.getByRole('timer')).toHaveTextContent('45:00');
  });

  test('logs the bake with no recipe', async () => {
    await deleteRecipeDuringStage('Bake');

    await press('Log a bake');

    expect(screen).toHavePathnameWithParams('/bakes/new');
  });
});

test('a recipe with no stages offers to add some', async () => {
  await renderApp(RECIPE_PATH, { recipes: [{ ...RECIPE, stages: [] }] });

  await press(/^Add stages/);

  expect(screen).toHavePathname(`${RECIPE_PATH}/edit`);
});
