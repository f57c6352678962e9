import { buildRecipe } from '@dev/sample/builders';
import { advanceTime, flushUpdates, press, renderApp, restartApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import type { TestDeviceOptions } from '@test/testDevice';
import { startQuickTimer, suspendAppForMinutes } from '@test/timers';
import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { MS_PER_MINUTE } from '@/lib/timer';
import { AppText } from '@/ui/AppText';

jest.mock('expo-haptics');
jest.mock('@/ui/AppText', () => ({ AppText: jest.fn(jest.requireActual('@/ui/AppText').AppText) }));

const ALERT_TITLE = 'Time’s up: 5 min timer';

async function startTimersAndOpenLog(minutesList: number[], options?: TestDeviceOptions) {
  const device = await renderApp('/timers', options);
  for (const minutes of minutesList) await startQuickTimer(minutes);
  await press('Log', 'tab');
  return device;
}

/** Returns the text of every AppText that renders during the next second. */
async function listTextsRenderedByTick() {
  const appText = jest.mocked(AppText);
  appText.mockClear();
  await advanceTime(1000);
  return appText.mock.calls.map(([props]) => props.children);
}

beforeEach(() => jest.clearAllMocks());

describe('the in-app alert', () => {
  test('shows on another tab when permission is denied', async () => {
    const device = await startTimersAndOpenLog([5], { settings: { notifications: 'denied' } });
    device.services.clock.advance(5 * MS_PER_MINUTE - 3000);
    await advanceTime(2000);
    expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();

    await advanceTime(1000);
    await flushUpdates();

    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  test('offers the next stage over a stack screen', async () => {
    const recipe = buildRecipe();
    const device = await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe] });
    await press(/^Start stage timer: Proof/);
    await suspendAppForMinutes(device, 60);
    expect(screen.getByText('Country Loaf is ready for the next stage: Bake.')).toBeOnTheScreen();

    await press('Start Bake · 45 min');

    expect(screen.getByRole('button', { name: /^Pause stage timer: Bake/ })).toBeOnTheScreen();
  });

  test('plays one haptic and is announced to screen readers', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);

    await suspendAppForMinutes(device, 5);

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(ALERT_TITLE);
  });

  test('shows at launch for a timer that finished while the app was closed', async () => {
    const device = await startTimersAndOpenLog([5]);

    device.services.clock.advance(60 * MS_PER_MINUTE);
    await restartApp(device);

    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  test('does not return after "Not now", and the timer stays done', async () => {
    const device = await startTimersAndOpenLog([5]);
    await suspendAppForMinutes(device, 5);

    await press('Not now');
    await restartApp(device);

    expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('Done');
  });

  test('can dismiss the timer', async () => {
    const device = await startTimersAndOpenLog([5]);
    await suspendAppForMinutes(device, 5);

    await press('Dismiss timer');

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  test('closes when the database cannot be written', async () => {
    const device = await startTimersAndOpenLog([5]);
    device.connection.failStatements(isWriteStatement);
    await suspendAppForMinutes(device, 5);
    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();

    await press('Not now');

    expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();
  });

  test('combines several finished timers', async () => {
    const device = await startTimersAndOpenLog([5, 10]);

    await suspendAppForMinutes(device, 10);

    expect(screen.getByText('2 timers are done')).toBeOnTheScreen();
  });
});

describe('the strip', () => {
  test('shows the soonest timer and a count of the others', async () => {
    await startTimersAndOpenLog([30, 10]);

    const strip = screen.getByRole('button', { name: /Open Timers$/ });
    expect(strip).toHaveTextContent('10 min timer+110:00');
  });

  test('opens the Timers tab, where it is hidden', async () => {
    await startTimersAndOpenLog([10]);

    await press(/Open Timers$/);

    expect(screen).toHavePathname('/timers');
    expect(screen.queryByRole('button', { name: /Open Timers$/ })).not.toBeOnTheScreen();
  });
});

describe('a tick re-renders only the countdown', () => {
  test('on the Timers tab', async () => {
    await renderApp('/timers');
    await startQuickTimer(5);

    expect(await listTextsRenderedByTick()).toEqual(['4:59']);
  });

  test('on Recipe detail', async () => {
    const recipe = buildRecipe();
    await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe] });
    await press(/^Start stage timer: Proof/);

    // The stage button, and the strip of the tabs that stay mounted below this screen.
    expect(await listTextsRenderedByTick()).toEqual(['59:59', '59:59']);
  });

  test('in the strip', async () => {
    const device = await startTimersAndOpenLog([5]);
    await restartApp(device, '/log');

    expect(await listTextsRenderedByTick()).toEqual(['4:59']);
  });
});
