import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceNetworkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

function subscribeWithState(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const listener = jest.fn();
  return { listener, unsubscribe: deviceNetworkMonitor.subscribe(listener) };
}

test.each([
  [{}, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
])('the state %j is online: %s', async (state, expected) => {
  const { listener } = subscribeWithState(state);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('the initial state does not overwrite a newer event', async () => {
  const { listener } = subscribeWithState({ isConnected: true });

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('the listener is not called after unsubscribing', async () => {
  const { listener, unsubscribe } = subscribeWithState({ isConnected: true });

  unsubscribe();
  await Promise.resolve();

  expect(listener).not.toHaveBeenCalled();
});
