import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/AppProviders';
import { startApp } from '@/state/startApp';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

/** Starts the whole app at `initialUrl` on a new device. */
export async function renderApp(initialUrl: string, options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  await launchApp(device, initialUrl);
  return device;
}

export async function launchApp(device: TestDevice, initialUrl: string) {
  const startup = startApp(device.services);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders startup={startup}>{children}</AppProviders>,
  });
  await flushUpdates();
}

/** Kills the app, then starts it again on the same device. */
export async function restartApp(device: TestDevice, initialUrl = '/') {
  screen.unmount();
  await launchApp(device, initialUrl);
}

/** Advances the fake timers and waits for the queries and renders that follow. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

// Each round lets one level of dependent queries resolve and render.
const FLUSH_ROUND_COUNT = 5;

export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) await advanceTime(1);
}

/** Presses the last match, which is the one in a sheet or dialog when one is open. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
