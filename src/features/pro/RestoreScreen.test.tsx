import { RESTORE_CODE } from '@dev/fakes/accountClient';
import { revokePro } from '@test/proSteps';
import { enterText, press, renderApp, restartApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api/errors';

const RESTORED_TEXT = 'Welcome back. Pro is restored.';

async function requestCode(email = 'baker@example.com') {
  await enterText('E-mail address', email);
  await press('Send me a code');
}

async function enterCode(code: string) {
  await enterText('6-digit code', code);
  await press('Restore Pro');
}

describe('the address', () => {
  test('is checked before it is sent', async () => {
    await renderApp('/restore');
    await requestCode('baker');
    expect(screen.getByText('Enter an address like you@example.com.')).toBeOnTheScreen();
  });

  test('is trimmed and lower-cased', async () => {
    const device = await renderApp('/restore');
    const requestRestoreCode = jest.spyOn(device.services.accountClient, 'requestRestoreCode');
    await requestCode(' Baker@Example.com ');
    expect(requestRestoreCode).toHaveBeenCalledWith('baker@example.com');
  });

  test('can be corrected from the code step', async () => {
    await renderApp('/restore');
    await requestCode('bakre@example.com');
    await press('Use another address');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('bakre@example.com');
  });

  test('an unreachable server is reported', async () => {
    await renderApp('/restore', { settings: { account: 'unreachable' } });
    await requestCode();
    expect(screen.getByText(/server can’t be reached/)).toBeOnTheScreen();
  });

  test.each([
    [20, 'a minute'],
    [1500, '25 minutes'],
    [30_000, '9 hours'],
  ])('a rate limit of %i s says to wait %s', async (seconds, expectedWait) => {
    const device = await renderApp('/restore');
    jest
      .spyOn(device.services.accountClient, 'requestRestoreCode')
      .mockRejectedValue(new ApiError('rate_limited', seconds));
    await requestCode();
    expect(screen.getByText(`Too many requests. Try again in ${expectedWait}.`)).toBeOnTheScreen();
  });

  test('offline, sending is disabled with a message', async () => {
    await renderApp('/restore', { settings: { network: 'offline' } });
    expect(screen.getByText('Restoring needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
  });
});

describe('the code', () => {
  test('restores Pro persistently', async () => {
    const device = await renderApp('/restore');
    await requestCode();
    await enterCode(RESTORE_CODE);
    await restartApp(device, '/profile');
    expect(screen.getByText('Restores with baker@example.com')).toBeOnTheScreen();
  });

  test.each(['123 456', ' 123-456\n'])('can be pasted as %j', async (pastedCode) => {
    await renderApp('/restore');
    await requestCode();
    await enterCode(pastedCode);
    expect(screen.getByText(RESTORED_TEXT)).toBeOnTheScreen();
  });

  test('can be entered without asking for another', async () => {
    await renderApp('/restore', { settings: { account: 'rate-limited' } });
    await enterText('E-mail address', 'baker@example.com');
    await press('I already have a code');
    await enterCode(RESTORE_CODE);
    expect(screen.getByText(RESTORED_TEXT)).toBeOnTheScreen();
  });

  test('uses no attempt when it is incomplete', async () => {
    const device = await renderApp('/restore');
    const confirmRestoreCode = jest.spyOn(device.services.accountClient, 'confirmRestoreCode');
    await requestCode();
    await enterCode('12345');
    expect(screen.getByText('Enter the 6 digits from the e-mail.')).toBeOnTheScreen();
    expect(confirmRestoreCode).not.toHaveBeenCalled();
  });

  test('a wrong code says so', async () => {
    await renderApp('/restore');
    await requestCode();
    await enterCode('000000');
    expect(screen.getByText(/That code doesn’t match/)).toBeOnTheScreen();
  });

  test('editing a wrong code clears its error', async () => {
    await renderApp('/restore');
    await requestCode();
    await enterCode('000000');
    await enterText('6-digit code', '00000');
    expect(screen.queryByText(/That code doesn’t match/)).not.toBeOnTheScreen();
  });

  test('an expired code says so', async () => {
    await renderApp('/restore', { settings: { account: 'expired' } });
    await requestCode();
    await enterCode(RESTORE_CODE);
    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  test('too many tries asks for a new code', async () => {
    await renderApp('/restore');
    await requestCode();
    for (let attempt = 0; attempt < 6; attempt += 1) await enterCode('000000');
    expect(screen.getByText(/Too many tries with that code/)).toBeOnTheScreen();
  });

  test('resending clears the old code and its error', async () => {
    await renderApp('/restore');
    await requestCode();
    await enterCode('000000');
    await press('Send a new code');
    expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.queryByText(/That code doesn’t match/)).not.toBeOnTheScreen();
  });

  test('going offline keeps the typed code', async () => {
    const device = await renderApp('/restore');
    await requestCode();
    await enterText('6-digit code', RESTORE_CODE);
    act(() => device.services.networkMonitor.setOnline(false));
    expect(screen.getByRole('button', { name: 'Restore Pro' })).toBeDisabled();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(RESTORE_CODE);
  });

  test('a refunded purchase is not restored', async () => {
    const device = await renderApp('/restore');
    await revokePro(device);
    await requestCode();
    await enterCode(RESTORE_CODE);
    expect(screen.getByText(/no longer active, so Pro wasn’t restored/)).toBeOnTheScreen();
  });

  test('restoring from Upgrade continues to what the baker was doing', async () => {
    await renderApp('/advisor');
    await press('Restore purchase');
    await requestCode();
    await enterCode(RESTORE_CODE);
    expect(screen).toHavePathname('/advisor');
  });
});

describe('the store’s restore', () => {
  test('unlocks an earlier purchase', async () => {
    const device = await renderApp('/restore');
    await device.services.billing.purchase();
    await press('Restore from the store');
    expect(screen.getByText(RESTORED_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['success', /This store account hasn’t bought Pro/],
    ['cancelled', /Restore cancelled/],
    ['refused', /The store refused the request/],
    ['unavailable', /The store can’t be reached/],
  ] as const)(
    'with no purchase, the store’s answer "%s" is explained',
    async (billing, expectedText) => {
      await renderApp('/restore', { settings: { billing } });
      await press('Restore from the store');
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

test('a Pro baker has nothing to restore', async () => {
  await renderApp('/restore', { isPro: true });
  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});
