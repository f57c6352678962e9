import { buildRecipe } from '@dev/sample/builders';
import { enterText, flushUpdates, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import type { TestDevice } from '@test/testDevice';
import {
  listNotifications,
  pressTimerButton,
  startQuickTimer,
  suspendAppForMinutes,
} from '@test/timers';
import { act, screen } from 'expo-router/testing-library';

import { MS_PER_MINUTE } from '@/lib/timer';

const DENIED_MESSAGE = 'Notifications are off, so alerts are only shown in the app.';
const FAILED_MESSAGE = /timer alerts couldn’t be updated/;

function failCalls(device: TestDevice, methodName: 'schedule' | 'cancel') {
  return jest
    .spyOn(device.services.notificationScheduler, methodName)
    .mockRejectedValue(new Error(`${methodName} failed`));
}

async function tapNotification(device: TestDevice, label: string) {
  const { id } = listNotifications(device).find(({ title }) => title.includes(label));
  act(() => device.services.notificationScheduler.tapNotification(id));
  await flushUpdates();
}

describe('scheduling', () => {
  test.each(['Pause', 'Cancel'])('%s cancels the notification', async (actionName) => {
    const device = await renderApp('/timers');
    await startQuickTimer(10);
    expect(listNotifications(device)).toHaveLength(1);

    await press(`${actionName} 10 min timer`);

    expect(listNotifications(device)).toEqual([]);
  });

  test('Resume schedules the notification for the time that is left', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(10);
    await suspendAppForMinutes(device, 4);
    await pressTimerButton('Pause 10 min timer');
    await suspendAppForMinutes(device, 30);

    await press('Resume 10 min timer');

    const delayMs = listNotifications(device)[0].deliverAt - device.services.clock.getNow();
    expect(delayMs / MS_PER_MINUTE).toBeCloseTo(6, 1);
  });

  test('Undo schedules the same notification again', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(10);
    const expectedNotifications = listNotifications(device);
    await press('Cancel 10 min timer');

    await press('Undo');

    expect(listNotifications(device)).toEqual(expectedNotifications);
  });
});

describe('reconciliation', () => {
  test('launch schedules a notification that the system lost', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(10);
    const expectedNotifications = listNotifications(device);
    await device.services.notificationScheduler.cancelAll();

    await restartApp(device);

    expect(listNotifications(device)).toEqual(expectedNotifications);
  });

  test('a return to the foreground cancels a notification that has no timer', async () => {
    const device = await renderApp('/timers');
    const orphan = { id: 'orphan', title: 'Proof', body: '', deliverAt: Infinity };
    await device.services.notificationScheduler.schedule(orphan);

    await suspendAppForMinutes(device, 1);

    expect(listNotifications(device)).toEqual([]);
  });
});

describe('failures', () => {
  test('a failed start is shown and schedules nothing', async () => {
    const device = await renderApp('/timers');
    device.connection.failStatements(isWriteStatement);

    await startQuickTimer(5);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(listNotifications(device)).toEqual([]);
  });

  test('a failed pause leaves the timer running with its notification', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    device.connection.failStatements(isWriteStatement);

    await press('Pause 5 min timer');

    expect(screen.getByText('1 running')).toBeOnTheScreen();
    expect(listNotifications(device)).toHaveLength(1);
  });

  test('a failed schedule call is shown and the timer runs', async () => {
    const device = await renderApp('/timers');
    failCalls(device, 'schedule');

    await startQuickTimer(5);

    expect(screen.getByText(/will only alert in the app/)).toBeOnTheScreen();
    expect(screen.getByText('1 running')).toBeOnTheScreen();
  });

  test('Try again finishes a failed cancel call', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    const cancel = failCalls(device, 'cancel');
    await press('Cancel 5 min timer');
    expect(screen.getByText(FAILED_MESSAGE)).toBeOnTheScreen();

    cancel.mockRestore();
    await press('Try again');

    expect(listNotifications(device)).toEqual([]);
    expect(screen.queryByText(FAILED_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested at the first timer and not at launch', async () => {
    const device = await renderApp('/timers');
    const requestPermission = jest.spyOn(
      device.services.notificationScheduler,
      'requestPermission',
    );
    await restartApp(device, '/timers');
    expect(requestPermission).not.toHaveBeenCalled();

    await startQuickTimer(5);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('no banner shows before the first prompt', async () => {
    const device = await renderApp('/timers');
    jest
      .spyOn(device.services.notificationScheduler, 'getPermission')
      .mockResolvedValue({ isGranted: false, canAskAgain: true });

    await restartApp(device, '/timers');

    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
  });

  test('when denied, the timer runs under a banner that opens Settings', async () => {
    const device = await renderApp('/timers', { settings: { notifications: 'denied' } });
    await startQuickTimer(5);

    await press('Open Settings');

    expect(screen.getByText('1 running')).toBeOnTheScreen();
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(device.services.openSystemSettings).toHaveBeenCalled();
  });

  test('when denied, starting a stage shows the banner on the recipe', async () => {
    const recipe = buildRecipe();
    await renderApp(`/recipes/${recipe.id}`, {
      recipes: [recipe],
      settings: { notifications: 'denied' },
    });

    await press(/^Start stage timer: Proof/);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('granting it in Settings schedules the running timers and hides the banner', async () => {
    const device = await renderApp('/timers', { settings: { notifications: 'denied' } });
    await startQuickTimer(5);

    device.settings.notifications = 'granted';
    await suspendAppForMinutes(device, 1);

    expect(listNotifications(device)).toHaveLength(1);
    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  test('opens Timers from a stack screen', async () => {
    const recipe = buildRecipe();
    const device = await renderApp(`/recipes/${recipe.id}`, { recipes: [recipe] });
    await press(/^Start stage timer: Proof/);
    await suspendAppForMinutes(device, 60);

    await tapNotification(device, 'Proof');

    expect(screen).toHavePathname('/timers');
    expect(screen.getByRole('button', { name: 'Dismiss Proof' })).toBeOnTheScreen();
    expect(
      screen.getAllByRole('tab', { name: 'Timers', includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  test('asks before it closes an editor with unsaved input', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    await restartApp(device, '/bakes/new');
    await enterText('Notes', 'Tight crumb');
    await suspendAppForMinutes(device, 5);

    await tapNotification(device, '5 min timer');
    await press('Keep editing');
    await press('Not now');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Tight crumb');
  });

  test('opens Timers from another tab', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    await press('Log', 'tab');
    await suspendAppForMinutes(device, 5);

    await tapNotification(device, '5 min timer');

    expect(screen).toHavePathname('/timers');
  });

  test('puts the tapped timer first', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    await startQuickTimer(10);
    await suspendAppForMinutes(device, 10);

    await tapNotification(device, '10 min timer');

    const [firstButton] = screen.getAllByRole('button', { name: /^Dismiss/ });
    expect(firstButton).toHaveAccessibleName('Dismiss 10 min timer');
  });

  test('opens the timer on a cold start', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    screen.unmount();
    device.services.clock.advance(5 * MS_PER_MINUTE);

    device.services.notificationScheduler.tapNotification(listNotifications(device)[0].id);
    await launchApp(device, '/');

    expect(screen).toHavePathname('/timers');
    expect(screen.getByText('Finished at 12:05 PM')).toBeOnTheScreen();
  });
});
