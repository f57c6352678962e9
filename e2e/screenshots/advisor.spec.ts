import { test, type Page } from '@playwright/test';

import { findField, findText, openApp, press } from '../support/app';
import { captureScreen, enlargeText } from '../support/capture';

const ADVISOR_URL = '/advisor?journal=sample&pro=on&server=fake';

async function askQuestion(page: Page, question: string) {
  await findField(page, 'Your question').fill(question);
  await press(page, 'Send');
}

test('first use, the picker and a conversation', async ({ page }) => {
  await openApp(page, ADVISOR_URL);
  await captureScreen(page, 'advisor-first-use');
  await askQuestion(page, 'How do I tell when dough is proofed?');
  await findText(page, /^Go by the dough/).waitFor();
  await press(page, 'Link a bake');
  await captureScreen(page, 'advisor-picker');
  await page
    .getByRole('button', { name: /^Country Sourdough/ })
    .first()
    .click();
  await askQuestion(page, 'It spread on the peel. What should I change next time?');
  await findText(page, /^The extra water/).waitFor();
  await captureScreen(page, 'advisor-conversation');
  await enlargeText(page);
  await captureScreen(page, 'advisor-large-text');
});

test('thinking, a timeout and a long question', async ({ page }) => {
  await openApp(page, `${ADVISOR_URL}&advisor=timeout`);
  await askQuestion(page, 'Why do my cookies spread?');
  await findText(page, 'Thinking it over…').waitFor();
  await captureScreen(page, 'advisor-thinking');
  await findText(page, /took too long/).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'advisor-timeout');
  await findField(page, 'Your question').fill('My loaf came out flat again. '.repeat(70));
  await captureScreen(page, 'advisor-too-long');
});

test('daily limit', async ({ page }) => {
  await openApp(page, `${ADVISOR_URL}&advisor=limit`);
  await askQuestion(page, 'Why do my cookies spread?');
  await findText(page, 'Daily limit reached').waitFor();
  await captureScreen(page, 'advisor-limit');
});

test('offline', async ({ page }) => {
  await openApp(page, `${ADVISOR_URL}&network=offline`);
  await findText(page, 'Advisor needs a connection').waitFor();
  await captureScreen(page, 'advisor-offline');
});

test('a deleted bake and an empty picker', async ({ page }) => {
  await openApp(page, '/advisor?bakeId=deleted&pro=on&server=fake');
  await captureScreen(page, 'advisor-deleted-bake');
  await press(page, 'Link a bake');
  await captureScreen(page, 'advisor-picker-empty');
});
