import { CANNED_REPLIES } from '@dev/fakes/advisorClient';
import {
  bake,
  getSendButton,
  openAdvisor,
  QUESTION,
  sendQuestion,
  waitForReply,
} from '@test/advisor';
import {
  advanceTime,
  enterText,
  flushUpdates,
  launchApp,
  press,
  restartApp,
} from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import { createTestDevice, START_TIME } from '@test/testDevice';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { insertAdvisorMessages } from '@/db/advisorMessages';
import { deleteBake } from '@/db/bakes';
import type { AdvisorMessage } from '@/lib/advisor';

import { DRAFT_DEBOUNCE_MS } from './useQuestionDraft';

describe('asking', () => {
  test('a free baker is sent to Upgrade', async () => {
    await openAdvisor({ isPro: false });
    expect(screen).toHavePathname('/upgrade');
  });

  test('a suggestion fills the composer', async () => {
    await openAdvisor();
    await press('Why do my cookies spread?');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why do my cookies spread?');
  });

  test('the thinking indicator shows until the reply arrives', async () => {
    await openAdvisor();
    await sendQuestion();
    expect(screen.getByText('Thinking it over…')).toBeOnTheScreen();
    await waitForReply();
    expect(screen.getByText(CANNED_REPLIES.general)).toBeOnTheScreen();
    expect(screen.queryByText('Thinking it over…')).not.toBeOnTheScreen();
  });

  test('a blank question cannot be sent', async () => {
    await openAdvisor();
    await enterText('Your question', '  \n');
    expect(getSendButton()).toBeDisabled();
  });

  test('a question over 2,000 characters cannot be sent', async () => {
    await openAdvisor();
    await enterText('Your question', 'a'.repeat(2001));
    expect(screen.getByText('Keep this to 2,000 characters.')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('a double tap on Send asks once', async () => {
    await openAdvisor();
    await enterText('Your question', QUESTION);
    fireEvent.press(getSendButton());
    fireEvent.press(getSendButton());
    await waitForReply();
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  });

  test('an unsent question persists after a restart', async () => {
    const device = await openAdvisor();
    await enterText('Your question', QUESTION);
    await advanceTime(DRAFT_DEBOUNCE_MS);
    await restartApp(device, '/advisor');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
  });

  test('a question that cannot be stored stays in the composer', async () => {
    const device = await openAdvisor();
    device.connection.failStatements(isWriteStatement);
    await sendQuestion();
    expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
  });
});

describe('history', () => {
  test('persists after a restart', async () => {
    const device = await openAdvisor();
    await sendQuestion();
    await waitForReply();
    await restartApp(device, '/advisor');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(CANNED_REPLIES.general)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('keeps a reply that arrives after the baker left the screen', async () => {
    await openAdvisor();
    await sendQuestion();
    await press('Back');
    await waitForReply();
    act(() => router.push('/advisor'));
    expect(await screen.findByText(CANNED_REPLIES.general)).toBeOnTheScreen();
  });

  test('shows the thinking indicator on a return before the reply', async () => {
    await openAdvisor();
    await sendQuestion();
    await press('Back');
    act(() => router.push('/advisor'));
    await flushUpdates();
    expect(screen.getByText('Thinking it over…')).toBeOnTheScreen();
  });

  test('loads older questions a page at a time', async () => {
    const device = await createTestDevice({ isPro: true });
    const questions = Array.from({ length: 20 }, (_, index): AdvisorMessage => {
      const createdAt = new Date(START_TIME - index * 1000).toISOString();
      return {
        id: `${index}`,
        role: 'user',
        text: QUESTION,
        bakeId: null,
        questionId: null,
        createdAt,
      };
    });
    await insertAdvisorMessages(device.database, questions);
    await launchApp(device, '/advisor');
    expect(screen.getByTestId('advisor-history').props.data).toHaveLength(15);
    fireEvent(screen.getByTestId('advisor-history'), 'endReached');
    await flushUpdates();
    expect(screen.getByTestId('advisor-history').props.data).toHaveLength(20);
  });
});

describe('linked bake', () => {
  test('Ask the advisor on Bake detail sends that bake', async () => {
    const device = await openAdvisor({}, `/bakes/${bake.id}`);
    await press(/Ask the advisor/);
    await sendQuestion();
    expect(device.services.advisorClient.requests).toMatchObject([
      { question: QUESTION, bake: { notes: bake.notes, modifications: ['Water: 350 g → 380 g'] } },
    ]);
  });

  test('linking a bake says what is sent', async () => {
    await openAdvisor();
    await press('Link a bake');
    await press('Country Loaf · 9 Jan, 3 of 5 stars');
    expect(screen.getByText(/recipe, changes, notes and rating. Never photos/)).toBeOnTheScreen();
  });

  test('the picker explains an empty log', async () => {
    await openAdvisor({ bakes: [] });
    await press('Link a bake');
    expect(screen.getByText('No bakes yet')).toBeOnTheScreen();
  });

  test('an unlinked bake is not sent', async () => {
    const device = await openAdvisor({}, `/advisor?bakeId=${bake.id}`);
    await press('Unlink bake');
    await sendQuestion();
    expect(device.services.advisorClient.requests).toEqual([{ question: QUESTION }]);
  });

  test('a link to a deleted bake says so', async () => {
    await openAdvisor({ bakes: [] }, `/advisor?bakeId=${bake.id}`);
    expect(screen.getByText('That bake has been deleted, so it isn’t linked.')).toBeOnTheScreen();
  });

  test('a question is kept after its bake is deleted', async () => {
    const device = await openAdvisor({}, `/advisor?bakeId=${bake.id}`);
    await sendQuestion();
    await waitForReply();
    await deleteBake(device.database, bake.id);
    await restartApp(device, '/advisor');
    expect(screen.getByText('Deleted bake')).toBeOnTheScreen();
    expect(screen.getByText(CANNED_REPLIES.linkedBake)).toBeOnTheScreen();
  });
});
