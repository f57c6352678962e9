import { buyPro } from '@test/proSteps';
import { enterText, flushUpdates, launchApp, press, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { fireEvent, screen } from 'expo-router/testing-library';

import { unavailableBilling } from '@/services/billing';

const createPendingPromise = () => new Promise<never>(() => undefined);

describe('the offer', () => {
  test.each([
    ['recipes', /free journal holds 10 recipes/],
    ['bakes', /free journal holds 20 bakes/],
    ['troubleshooting', /This fix is in the full guide/],
    ['altitude', /altitude calculator comes with Pro/],
    ['statistics', /Charts of your ratings/],
    ['advisor', /baking advisor comes with Pro/],
    ['unknown', /Room for a lifetime of recipes/],
  ])('explains the reason "%s"', async (reason, expectedText) => {
    await renderApp(`/upgrade?reason=${reason}`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the store’s own price', async () => {
    const device = await createTestDevice();
    device.services.billing.getOffer = async () => ({
      status: 'success',
      value: { priceText: '12,99 €' },
    });
    await launchApp(device, '/upgrade');
    expect(screen.getByRole('button', { name: 'Get Pro for 12,99 €' })).toBeEnabled();
  });

  test('waits for the price', async () => {
    const device = await createTestDevice();
    device.services.billing.getOffer = createPendingPromise;
    await launchApp(device, '/upgrade');
    expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
  });

  test('a build with no store adapter sells nothing', async () => {
    const device = await createTestDevice();
    device.services.billing = unavailableBilling;
    await launchApp(device, '/upgrade');
    expect(screen.getByText(/Pro can’t be bought right now/)).toBeOnTheScreen();
    expect(screen.queryByText(/Get Pro/)).not.toBeOnTheScreen();
  });

  test('Try again loads the price once the store is back', async () => {
    const device = await renderApp('/upgrade', { settings: { billing: 'unavailable' } });
    device.settings.billing = 'success';
    await press('Try again');
    expect(screen.getByText('Get Pro for $14.99')).toBeOnTheScreen();
  });

  test('a Pro baker is offered nothing', async () => {
    await renderApp('/upgrade', { isPro: true });
    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/Get Pro/)).not.toBeOnTheScreen();
  });
});

describe('the payment sheet', () => {
  test('an invalid address is reported before the store is called', async () => {
    const device = await renderApp('/upgrade');
    const purchase = jest.spyOn(device.services.billing, 'purchase');
    await buyPro('baker@');
    expect(screen.getByText('Enter an address like you@example.com.')).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });

  test('the address is kept when the sheet is closed', async () => {
    await renderApp('/upgrade');
    await press(/^Get Pro for/);
    await enterText('E-mail address', 'baker@example.com');
    await press('Close');
    await press(/^Get Pro for/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('baker@example.com');
  });

  test('waits for the store', async () => {
    const device = await renderApp('/upgrade');
    device.services.billing.purchase = createPendingPromise;
    await buyPro();
    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
  });

  test('a double tap starts one purchase', async () => {
    const device = await renderApp('/upgrade');
    const purchase = jest.spyOn(device.services.billing, 'purchase');
    await press(/^Get Pro for/);
    await enterText('E-mail address', 'baker@example.com');
    const confirmButton = screen.getByRole('button', { name: /^Confirm and pay/ });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await flushUpdates();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancelled', /You haven’t been charged/],
    ['refused', /The store refused the payment/],
    ['unavailable', /The store can’t be reached/],
  ] as const)(
    'a purchase that is %s says so and unlocks nothing',
    async (failure, expectedText) => {
      const device = await renderApp('/upgrade');
      device.settings.billing = failure;
      await buyPro();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      await restartApp(device, '/advisor');
      expect(screen).toHavePathname('/upgrade');
    },
  );

  test('a store adapter that throws is shown as unavailable', async () => {
    const device = await renderApp('/upgrade');
    jest.spyOn(device.services.billing, 'purchase').mockRejectedValue(new Error('Disconnected'));
    await buyPro();
    expect(screen.getByText(/The store can’t be reached/)).toBeOnTheScreen();
  });

  test('a refused payment can be tried again', async () => {
    const device = await renderApp('/upgrade', { settings: { billing: 'refused' } });
    await buyPro();
    device.settings.billing = 'success';
    await press(/^Confirm and pay/);
    expect(screen.getByText('Pro is unlocked. Happy baking!')).toBeOnTheScreen();
  });
});

describe('after a purchase', () => {
  test('the baker continues to what they were doing', async () => {
    await renderApp('/advisor');
    await buyPro();
    expect(screen).toHavePathname('/advisor');
  });

  test('without a next screen, Upgrade goes back', async () => {
    await renderApp('/profile');
    await press('Upgrade');
    await buyPro();
    expect(screen).toHavePathname('/profile');
  });

  test('a next screen outside the app is ignored', async () => {
    await renderApp(`/upgrade?next=${encodeURIComponent('https://shop.example')}`);
    await buyPro();
    expect(screen).toHavePathname('/');
  });

  test('Pro persists after a restart with the server down', async () => {
    const device = await renderApp('/upgrade', { settings: { account: 'unreachable' } });
    await buyPro();
    await restartApp(device, '/advisor');
    expect(screen).toHavePathname('/advisor');
  });
});
