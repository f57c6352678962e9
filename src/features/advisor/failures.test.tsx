import { CANNED_REPLIES } from '@dev/fakes/advisorClient';
import { PRO_ENTITLEMENT } from '@dev/fakes/entitlement';
import { getSendButton, openAdvisor, QUESTION, sendQuestion, waitForReply } from '@test/advisor';
import {
  advanceTime,
  enterText,
  flushUpdates,
  launchApp,
  press,
  restartApp,
} from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { createTestDevice } from '@test/testDevice';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api/errors';
import { saveEntitlement } from '@/state/entitlement';

const UNREGISTERED_ENTITLEMENT = { ...PRO_ENTITLEMENT, customerId: '' };

describe('without the server', () => {
  test('acceptance 9: offline, send is disabled with the connection message', async () => {
    await openAdvisor({ settings: { network: 'offline' } });
    await enterText('Your question', QUESTION);
    expect(screen.getByText('Advisor needs a connection')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('coming online enables send', async () => {
    const device = await openAdvisor({ settings: { network: 'offline' } });
    await enterText('Your question', QUESTION);
    act(() => device.services.networkMonitor.setOnline(true));
    await flushUpdates();
    expect(getSendButton()).toBeEnabled();
  });

  test('an unregistered purchase is explained', async () => {
    const device = await createTestDevice({ settings: { account: 'unreachable' } });
    const pendingPurchase = { receipt: 'dev-receipt:1', email: '' };
    await saveEntitlement(device.services.secureStore, UNREGISTERED_ENTITLEMENT, pendingPurchase);
    await launchApp(device, '/advisor');
    expect(screen.getByText(/purchase hasn’t reached our server yet/)).toBeOnTheScreen();
  });

  test('Pro with no server session is offered a restore', async () => {
    const device = await createTestDevice();
    await saveEntitlement(device.services.secureStore, UNREGISTERED_ENTITLEMENT);
    await launchApp(device, '/advisor');
    await press('Restore purchase');
    expect(screen).toHavePathname('/restore');
  });
});

describe('failures', () => {
  test('a 429 shows the daily limit and when it resets', async () => {
    await openAdvisor({ settings: { advisor: 'limit' } });
    await sendQuestion();
    expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
    expect(screen.getByText('You can ask again from 3:00 PM.')).toBeOnTheScreen();
  });

  test('after 20 seconds the question stays with Retry', async () => {
    await openAdvisor({ settings: { advisor: 'timeout' } });
    await sendQuestion();
    await advanceTime(20_000);
    expect(screen.getByText('The advisor took too long to answer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test.each([
    ['advisor_failed', 'The advisor couldn’t answer this time.'],
    ['advisor_unavailable', 'The advisor isn’t available at the moment.'],
    ['unreachable', 'The advisor couldn’t be reached.'],
    ['pro_required', /couldn’t confirm your Pro purchase/],
  ] as const)('%s is explained', async (code, expectedMessage) => {
    const device = await openAdvisor();
    jest.spyOn(device.services.advisorClient, 'askQuestion').mockRejectedValue(new ApiError(code));
    await sendQuestion();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a double tap on Retry gives one question and one reply', async () => {
    const device = await openAdvisor({ settings: { advisor: 'error' } });
    await sendQuestion();
    device.settings.advisor = 'reply';
    const retryButton = screen.getByRole('button', { name: 'Retry' });
    fireEvent.press(retryButton);
    fireEvent.press(retryButton);
    await flushUpdates();
    await waitForReply();
    expect(device.services.advisorClient.requests).toHaveLength(2);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.getAllByText(CANNED_REPLIES.general)).toHaveLength(1);
  });

  test.each(['error', 'timeout'] as const)(
    'a question left unanswered (%s) can be retried after a restart',
    async (advisor) => {
      const device = await openAdvisor({ settings: { advisor } });
      await sendQuestion();
      device.settings.advisor = 'reply';
      await restartApp(device, '/advisor');
      await press('Retry');
      await waitForReply();
      expect(screen.getByText(CANNED_REPLIES.general)).toBeOnTheScreen();
    },
  );

  test('a reply that cannot be stored is explained', async () => {
    const device = await openAdvisor();
    await sendQuestion();
    device.connection.failStatements(isWriteStatement);
    await waitForReply();
    expect(screen.getByText(/The answer couldn’t be saved/)).toBeOnTheScreen();
  });
});
