import { runInThisContext } from 'node:vm';

import { advanceTime, enterText, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { createTestDevice } from '@test/testDevice';
import {
  listNotifications,
  pressTimerButton,
  startQuickTimer,
  suspendAppForMinutes,
} from '@test/timers';
import { screen } from 'expo-router/testing-library';

import { MS_PER_MINUTE } from '@/lib/timer';

function listCountdowns() {
  return screen.queryAllByRole('timer').map((countdown) => countdown.props.children);
}

async function startCustomTimer({ name = '', hours = '', minutes = '' }) {
  await press('Custom timer');
  await enterText('Name', name);
  await enterText('Length, hours', hours);
  await enterText('Length, minutes', minutes);
  await pressTimerButton('Start timer');
}

async function startTenTimers() {
  for (let count = 0; count < 10; count += 1) await startQuickTimer(10);
}

test('acceptance 5: a 5-minute timer notifies after 5 minutes and shows done on return', async () => {
  const device = await renderApp('/timers');
  const { clock } = device.services;
  const tapTime = clock.getNow();
  await startQuickTimer(5);

  screen.unmount();
  clock.advance(5 * MS_PER_MINUTE);
  await launchApp(device, '/timers');

  const [notification] = listNotifications(device);
  expect(notification.title).toBe('Time’s up: 5 min timer');
  expect((notification.deliverAt - tapTime) / MS_PER_MINUTE).toBeCloseTo(5, 1);
  expect(listCountdowns()).toEqual(['Done']);
});

describe('time left', () => {
  test('with no timers, the screen says how to start one', async () => {
    await renderApp('/timers');

    expect(screen.getByText('No timers running')).toBeOnTheScreen();
  });

  test('the countdown ticks each second', async () => {
    await renderApp('/timers');
    await startQuickTimer(5);

    await advanceTime(2000);

    expect(listCountdowns()).toEqual(['4:58']);
  });

  test('starting 10 minutes and leaving the app for 4 leaves 6:00', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(10);

    await suspendAppForMinutes(device, 4);

    expect(listCountdowns()).toEqual(['6:00']);
  });

  test('the soonest timer comes first', async () => {
    await renderApp('/timers');

    for (const minutes of [30, 5, 15]) await startQuickTimer(minutes);

    expect(listCountdowns()).toEqual(['4:59', '15:00', '29:59']);
  });

  test.each([
    ['4', 'Done at 4:00 PM'],
    ['13', 'Done tomorrow at 1:00 AM'],
    ['48', 'Done 12 Jan at 12:00 PM'],
  ])('a timer of %s hours from noon says "%s"', async (hours, expectedText) => {
    await renderApp('/timers');

    await startCustomTimer({ hours });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('"tomorrow" is dropped after midnight', async () => {
    const device = await renderApp('/timers');
    await startCustomTimer({ hours: '13' });

    await suspendAppForMinutes(device, 12.5 * 60);

    expect(screen.getByText('Done at 1:00 AM')).toBeOnTheScreen();
  });
});

describe('a time-zone change', () => {
  // Only the real process object resets the engine's time zone; Jest gives tests a copy.
  const { env } = runInThisContext('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  afterEach(() => void (env.TZ = originalTimeZone));

  test('moves the end time of day and keeps the time left', async () => {
    env.TZ = 'Asia/Tokyo';
    const device = await renderApp('/timers');
    const { clock } = device.services;
    clock.advance(Date.UTC(2027, 0, 10, 3) - clock.getNow());
    await startQuickTimer(30);
    expect(screen.getByText('Done at 12:30 PM')).toBeOnTheScreen();

    env.TZ = 'America/Denver';
    await suspendAppForMinutes(device, 10);

    expect(screen.getByText('Done at 8:30 PM')).toBeOnTheScreen();
    expect(listCountdowns()).toEqual(['20:00']);
  });
});

describe('pause and cancel', () => {
  test('a paused timer keeps its time through a restart', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(10);
    await suspendAppForMinutes(device, 3);
    await press('Pause 10 min timer');

    device.services.clock.advance(60 * MS_PER_MINUTE);
    await restartApp(device, '/timers');

    expect(screen.getByText('1 paused')).toBeOnTheScreen();
    expect(listCountdowns()).toEqual(['7:00']);
  });

  test('Undo restores a cancelled timer with no time lost', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(30);
    await suspendAppForMinutes(device, 12);
    await press('Cancel 30 min timer');
    expect(listCountdowns()).toEqual([]);

    await advanceTime(3000);
    await press('Undo');

    expect(listCountdowns()).toEqual(['17:57']);
  });

  test('a done timer stays until it is dismissed', async () => {
    const device = await renderApp('/timers');
    await startQuickTimer(5);
    await suspendAppForMinutes(device, 24 * 60);
    expect(screen.getByText('Finished yesterday at 12:05 PM')).toBeOnTheScreen();

    await press('Dismiss 5 min timer');

    expect(listCountdowns()).toEqual([]);
  });
});

describe('double taps', () => {
  test('a double tap on a quick timer starts one timer', async () => {
    await renderApp('/timers');

    await press('Start a 5-minute timer');
    await press('Start a 5-minute timer');

    expect(listCountdowns()).toEqual(['5:00']);
  });

  test.each(['Pause', 'Cancel'])(
    'a double tap on %s spares the timer that moves up',
    async (actionName) => {
      await renderApp('/timers');
      await startQuickTimer(5);
      await startQuickTimer(30);

      await press(`${actionName} 5 min timer`);
      await press(`${actionName} 30 min timer`);

      expect(screen.getByRole('button', { name: 'Pause 30 min timer' })).toBeOnTheScreen();
    },
  );
});

describe('the limit', () => {
  test('the eleventh timer is refused with a message', async () => {
    const device = await renderApp('/timers');
    await startTenTimers();

    await startQuickTimer(5);

    expect(screen.getByText(/You can have 10 timers at once/)).toBeOnTheScreen();
    expect(listCountdowns()).toHaveLength(10);
    expect(listNotifications(device)).toHaveLength(10);
  });

  test('done timers do not count', async () => {
    const device = await renderApp('/timers');
    await startTenTimers();
    await suspendAppForMinutes(device, 10);

    await startQuickTimer(5);

    expect(screen.getByText('10 done · 1 running')).toBeOnTheScreen();
  });
});

describe('a custom timer', () => {
  test('takes a name, hours and minutes', async () => {
    await renderApp('/timers');

    await startCustomTimer({ name: 'Levain', hours: '2', minutes: '15' });

    expect(screen.getByText('Levain')).toBeOnTheScreen();
    expect(listCountdowns()).toEqual(['2:15:00']);
  });

  test('is named after its length when the name is blank', async () => {
    await renderApp('/timers');

    await startCustomTimer({ name: ' ', minutes: '45' });

    expect(screen.getByText('45 min timer')).toBeOnTheScreen();
  });

  test.each([
    [{}, 'Enter hours and minutes as numbers.'],
    [{ minutes: 'abc' }, 'Enter hours and minutes as numbers.'],
    [{ minutes: '0' }, 'Use 1 min to 72 hours.'],
    [{ hours: '72', minutes: '1' }, 'Use 1 min to 72 hours.'],
    [{ name: 'x'.repeat(81), minutes: '1' }, 'Keep this to 80 characters.'],
  ])('%j is refused at the field', async (values, expectedMessage) => {
    await renderApp('/timers');

    await startCustomTimer(values);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps its input when the write fails', async () => {
    const device = await renderApp('/timers');
    device.connection.failStatements(isWriteStatement);

    await startCustomTimer({ name: 'Levain', hours: '2' });

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Levain');
  });
});

test('a write that fails part-way keeps the existing timers', async () => {
  const device = await renderApp('/timers');
  await startQuickTimer(30);
  device.connection.failStatements((sql) => sql.startsWith('INSERT INTO timers'));

  await press('Start a 5-minute timer');
  await restartApp(device, '/timers');

  expect(listCountdowns()).toEqual(['30:00']);
});

test('a failed load can be retried', async () => {
  const device = await createTestDevice();
  device.connection.failStatements((sql) => sql.includes('FROM timers'));
  await launchApp(device, '/timers');

  device.connection.failStatements(null);
  await press('Try again');

  expect(screen.getByText('No timers running')).toBeOnTheScreen();
});
