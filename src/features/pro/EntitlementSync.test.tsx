import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { changeAppState } from '@test/appState';
import { buyPro, revokePro } from '@test/proSteps';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  press,
  renderApp,
  restartApp,
} from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { act, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api/errors';

const UPGRADE_URL = '/upgrade?next=/profile';
const PRO_TEXT = 'You have Pro';
const ENDED_TEXT = 'Pro has ended';
const PENDING_TEXT = /start once Crumbnote’s server can be reached/;
const REVOKED_ENTITLEMENT = { ...PRO_ENTITLEMENT, isPro: false };

async function reopenApp() {
  await changeAppState('background');
  await changeAppState('active');
}

async function reconnectNetwork(device: TestDevice) {
  act(() => device.services.networkMonitor.setOnline(false));
  act(() => device.services.networkMonitor.setOnline(true));
  await flushUpdates();
}

test('a baker who never bought causes no account request', async () => {
  const device = await createTestDevice();
  const methodNames = ['registerPurchase', 'getEntitlement', 'watchEntitlement'] as const;
  const spies = methodNames.map((name) => jest.spyOn(device.services.accountClient, name));
  await launchApp(device, '/profile');
  await reopenApp();
  await reconnectNetwork(device);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('registering a purchase', () => {
  async function buyProWithServerDown() {
    const device = await renderApp(UPGRADE_URL, { settings: { account: 'unreachable' } });
    await buyPro();
    return device;
  }

  test('sends the receipt and the address once', async () => {
    const device = await renderApp(UPGRADE_URL);
    const registerPurchase = jest.spyOn(device.services.accountClient, 'registerPurchase');
    await buyPro('ada@example.com');
    await restartApp(device);
    expect(registerPurchase.mock.calls).toEqual([
      [{ receipt: expect.stringMatching(/^dev-receipt:./), email: 'ada@example.com' }],
    ]);
  });

  test('with the server down, Pro is unlocked and Profile says what is waiting', async () => {
    await buyProWithServerDown();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  test.each<[string, (device: TestDevice) => Promise<void>]>([
    ['on launch', (device) => restartApp(device, '/profile')],
    ['on foreground', reopenApp],
    ['when back online', reconnectNetwork],
    ['after a delay', () => advanceTime(1000)],
  ])('is tried again %s', async (_, triggerRetry) => {
    const device = await buyProWithServerDown();
    device.settings.account = 'success';
    await triggerRetry(device);
    expect(screen.getByText('Delete server account')).toBeOnTheScreen();
  });

  test('a receipt that the server rejects ends Pro, with a message', async () => {
    const device = await renderApp(UPGRADE_URL);
    jest
      .spyOn(device.services.accountClient, 'registerPurchase')
      .mockRejectedValue(new ApiError('invalid_receipt'));
    await buyPro();
    expect(screen.getByText(/The store didn’t confirm your purchase/)).toBeOnTheScreen();
    expect(screen.queryByText(PRO_TEXT)).not.toBeOnTheScreen();
  });

  test('a server that cannot verify receipts leaves Pro on', async () => {
    const device = await renderApp(UPGRADE_URL);
    jest
      .spyOn(device.services.accountClient, 'registerPurchase')
      .mockRejectedValue(new ApiError('purchases_unavailable'));
    await buyPro();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('a revocation reaches the open app', async () => {
    const device = await renderApp('/profile', { isPro: true });
    await revokePro(device);
    expect(screen.getByText(ENDED_TEXT)).toBeOnTheScreen();
  });

  test('Pro that is granted again reaches the open app', async () => {
    const device = await renderApp('/profile', { isPro: true });
    await revokePro(device);
    act(() => device.services.accountClient.setEntitlement(PRO_ENTITLEMENT));
    await flushUpdates();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });

  test('the connection is closed in the background', async () => {
    const device = await renderApp('/profile', { isPro: true });
    expect(device.services.accountClient.listeners.size).toBe(1);
    await changeAppState('background');
    expect(device.services.accountClient.listeners.size).toBe(0);
  });

  test('a change made in the background is fetched on foreground', async () => {
    const device = await renderApp('/profile', { isPro: true });
    await changeAppState('background');
    await revokePro(device);
    await changeAppState('active');
    expect(screen.getByText(ENDED_TEXT)).toBeOnTheScreen();
  });

  test.each([
    'unreachable',
    'timeout',
    'server_error',
    'not_authenticated',
    'account_deleted',
  ] as const)('the error %s does not end Pro', async (code) => {
    const device = await renderApp('/profile', { isPro: true });
    jest
      .spyOn(device.services.accountClient, 'getEntitlement')
      .mockRejectedValue(new ApiError(code));
    await reopenApp();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });

  test('an expired session offers Restore purchase', async () => {
    const device = await renderApp('/profile', { isPro: true });
    jest
      .spyOn(device.services.accountClient, 'getEntitlement')
      .mockRejectedValue(new ApiError('not_authenticated'));
    await reopenApp();
    expect(screen.getByRole('button', { name: /^Restore purchase/ })).toBeOnTheScreen();
  });

  test('a live update from before a new purchase does not undo it', async () => {
    const device = await renderApp('/profile', {
      isPro: true,
      settings: { account: 'unreachable' },
    });
    await revokePro(device);
    const [listener] = device.services.accountClient.listeners;
    await press('Upgrade');
    await buyPro();
    act(() => listener.onEntitlement(REVOKED_ENTITLEMENT));
    await flushUpdates();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });

  test('a slow answer from before a new purchase does not undo it', async () => {
    const device = await renderApp('/profile', { isPro: true });
    await revokePro(device);
    let sendAnswer = () => undefined;
    jest
      .spyOn(device.services.accountClient, 'getEntitlement')
      .mockReturnValueOnce(
        new Promise((resolve) => (sendAnswer = () => void resolve(REVOKED_ENTITLEMENT))),
      );
    await reopenApp();
    await press('Upgrade');
    await buyPro();
    sendAnswer();
    await flushUpdates();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });
});

describe('a failing secure store', () => {
  function failSecureStore(device: TestDevice, methodName: 'readItem' | 'writeItem') {
    return jest
      .spyOn(device.services.secureStore, methodName)
      .mockRejectedValue(new Error('Keystore failure'));
  }

  test('a failed read still opens the app, and Profile says so', async () => {
    const device = await createTestDevice({ isPro: true });
    failSecureStore(device, 'readItem');
    await launchApp(device, '/profile');
    expect(screen.getByText(/couldn’t check whether you have Pro/)).toBeOnTheScreen();
  });

  test.each(['{"entitlement":', '{"entitlement":{"isPro":"yes"}}'])(
    'the damaged record %s is a failed read',
    async (recordJson) => {
      const device = await createTestDevice();
      await device.services.secureStore.writeItem('entitlement', recordJson);
      await launchApp(device, '/profile');
      expect(screen.getByText(/couldn’t check whether you have Pro/)).toBeOnTheScreen();
    },
  );

  test('a failed read is tried again on foreground', async () => {
    const device = await createTestDevice({ isPro: true });
    const readItem = failSecureStore(device, 'readItem');
    await launchApp(device, '/profile');
    readItem.mockRestore();
    await reopenApp();
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });

  test('a purchase that cannot be stored unlocks with a warning', async () => {
    const device = await renderApp('/advisor');
    failSecureStore(device, 'writeItem');
    await buyPro();
    expect(screen).toHavePathname('/advisor');
    expect(screen.getByText(/Pro status couldn’t be saved/)).toBeOnTheScreen();
  });

  test('Try again stores the purchase', async () => {
    const device = await renderApp(UPGRADE_URL);
    const writeItem = failSecureStore(device, 'writeItem');
    await buyPro();
    writeItem.mockRestore();
    await press('Try again');
    await restartApp(device, '/profile');
    expect(screen.getByText(PRO_TEXT)).toBeOnTheScreen();
  });
});
