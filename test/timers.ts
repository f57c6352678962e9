import { MS_PER_MINUTE } from '@/lib/timer';

import { changeAppState } from './appState';
import { advanceTime, press } from './renderApp';
import type { TestDevice } from './testDevice';

/** Long enough that the next tap is not the second half of a double tap. */
const TAP_INTERVAL_MS = 500;

/** Presses a timer's button as a separate tap. */
export async function pressTimerButton(name: string | RegExp) {
  await press(name);
  await advanceTime(TAP_INTERVAL_MS);
}

export async function startQuickTimer(minutes: number) {
  await pressTimerButton(`Start a ${minutes}-minute timer`);
}

/** Passes `minutes` with JavaScript suspended, then returns the app to the foreground. */
export async function suspendAppForMinutes(device: TestDevice, minutes: number) {
  device.services.clock.advance(minutes * MS_PER_MINUTE);
  await changeAppState('active');
}

export function listNotifications(device: TestDevice) {
  return device.services.notificationScheduler.listNotifications();
}
