import { FAKE_REPLY_DELAY_MS } from '@dev/fakes/advisorClient';
import { buildBake, buildRecipe } from '@dev/sample/builders';
import { screen } from 'expo-router/testing-library';

import { advanceTime, enterText, flushUpdates, press, renderApp } from './renderApp';
import type { TestDeviceOptions } from './testDevice';

export const QUESTION = 'Why is my loaf flat?';
const recipe = buildRecipe();
export const bake = buildBake(recipe, { grams: { Water: 380 }, notes: 'Spread on the peel.' });

export function openAdvisor(options: TestDeviceOptions = {}, url = '/advisor') {
  return renderApp(url, { isPro: true, recipes: [recipe], bakes: [bake], ...options });
}

export async function sendQuestion() {
  await enterText('Your question', QUESTION);
  await press('Send');
}

export async function waitForReply() {
  await advanceTime(FAKE_REPLY_DELAY_MS);
  await flushUpdates();
}

export function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}
