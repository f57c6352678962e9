import { buyPro } from '@test/proSteps';
import { enterText, press, renderApp } from '@test/renderApp';
import { screen, within } from 'expo-router/testing-library';

import { TROUBLE_ENTRIES } from '@/data/troubleshooting';

const lockedEntry = TROUBLE_ENTRIES[6];
const lockedLabel = `${lockedEntry.title}. Locked, needs Pro`;

test('a free entry shows its causes and fixes', async () => {
  await renderApp('/troubleshooting');
  await press(/^Flat cookies/);
  expect(screen.getByText('The tray was greased or still hot.')).toBeOnTheScreen();
  expect(screen.getByText('Use baking paper on a cool tray.')).toBeOnTheScreen();
});

test('a search finds an entry by symptom', async () => {
  await renderApp('/troubleshooting');
  await enterText('Search by symptom', 'cake sank');
  expect(screen.getByText('Sunken cake')).toBeOnTheScreen();
  expect(screen.queryByText('Flat cookies')).not.toBeOnTheScreen();
});

test('acceptance 8: the 7th entry shows a lock and opens Upgrade', async () => {
  await renderApp('/troubleshooting');
  expect(within(screen.getByLabelText(lockedLabel)).getByText('Pro')).toBeOnTheScreen();
  await press(lockedLabel);
  expect(screen).toHavePathname('/upgrade');
});

test('a search lists a locked entry by its title and lock only', async () => {
  await renderApp('/troubleshooting');
  await enterText('Search by symptom', 'doughy');
  const card = screen.getByRole('button', { name: 'Gummy crumb. Locked, needs Pro' });
  expect(card).toHaveTextContent('Gummy crumbPro');
});

test('a link to a locked entry opens Upgrade and shows none of it', async () => {
  await renderApp(`/troubleshooting/${lockedEntry.id}`);
  expect(screen).toHavePathname('/upgrade');
  const symptoms = screen.queryByText(lockedEntry.symptoms, { includeHiddenElements: true });
  expect(symptoms).not.toBeOnTheScreen();
});

test('a purchase continues to the locked entry', async () => {
  await renderApp('/troubleshooting');
  await press(lockedLabel);
  await buyPro();
  expect(screen.getByText(lockedEntry.fixes[0])).toBeOnTheScreen();
});

test('closing Upgrade returns to the list', async () => {
  await renderApp('/troubleshooting');
  await press(lockedLabel);
  await press('Close');
  expect(screen).toHavePathname('/troubleshooting');
});

test('an unknown entry is not found', async () => {
  await renderApp('/troubleshooting/unknown');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
