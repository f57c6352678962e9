import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { act } from 'expo-router/testing-library';

import { enterText, flushUpdates, press } from './renderApp';
import type { TestDevice } from './testDevice';

/** Starts on the Upgrade screen. */
export async function buyPro(email = 'baker@example.com') {
  await press('Get Pro for $14.99');
  await enterText('E-mail address', email);
  await press('Confirm and pay $14.99');
}

/** Ends Pro on the server, as a refund does. */
export async function revokePro(device: TestDevice) {
  act(() => device.services.accountClient.setEntitlement({ ...PRO_ENTITLEMENT, isPro: false }));
  await flushUpdates();
}
