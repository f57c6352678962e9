import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { buyPro } from '@test/proSteps';
import { renderApp, restartApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test('an address that the server does not confirm is not offered for restoring', async () => {
  const device = await renderApp('/upgrade');
  jest
    .spyOn(device.services.accountClient, 'registerPurchase')
    .mockResolvedValue({ ...PRO_ENTITLEMENT, email: '' });

  await buyPro('taken@example.com');
  await restartApp(device, '/profile');

  expect(screen.getByText('Restores with your store account')).toBeOnTheScreen();
});
