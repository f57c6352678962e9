import { readFileSync } from 'node:fs';

import { EXPORT_V1_TEXT, readJournal } from '@test/journalFile';
import { renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

// It holds the records of export-v1.json, a 30-minute timer, settings and a recipe draft.
const databaseFile = readFileSync('test/fixtures/database-v1.sqlite');

test('every record of a version 1 database is read back', async () => {
  const expected = JSON.parse(EXPORT_V1_TEXT);
  const { database } = await createTestDevice({ databaseFile });

  const journal = await readJournal(database);

  for (const name of ['recipes', 'bakes', 'advisorMessages']) {
    expect(journal[name]).toHaveLength(expected[name].length);
    expect(journal[name]).toEqual(expect.arrayContaining(expected[name]));
  }
});

test('its timer is still running', async () => {
  await renderApp('/timers', { databaseFile });

  expect(screen.getByText('1 running')).toBeOnTheScreen();
});

test('its settings apply', async () => {
  await renderApp('/profile', { databaseFile });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('its draft is restored', async () => {
  await renderApp('/recipes/new', { databaseFile });

  expect(screen.getByDisplayValue('Focaccia')).toBeOnTheScreen();
});
