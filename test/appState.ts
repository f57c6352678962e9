import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './renderApp';

/** Tells each subscribed listener of React Native's AppState mock that the state changed. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
  await flushUpdates();
}
