import { createPickedFile } from '@dev/fakes/fileExchange';
import { buildBake, buildRecipe } from '@dev/sample/builders';
import { buildFileText, EXPORT_V1_TEXT } from '@test/journalFile';
import { press, renderApp } from '@test/renderApp';
import { isWriteStatement } from '@test/sqlConnection';
import type { TestDevice } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

import { countRecords } from '@/db/totals';
import type { PickedFile } from '@/services/fileExchange';

const recipe = buildRecipe();

async function pickFile(device: TestDevice, text: string, overrides: Partial<PickedFile> = {}) {
  device.services.fileExchange.fileToPick = {
    ...createPickedFile('journal.json', text),
    ...overrides,
  };
  await press(/^Import journal/);
}

test('the preview counts new, updated and unchanged records', async () => {
  const unchangedRecipe = buildRecipe();
  const device = await renderApp('/profile', { recipes: [recipe, unchangedRecipe] });
  const newerRecipe = { ...recipe, updatedAt: '2027-01-01T00:00:00.000Z' };
  await pickFile(device, buildFileText({ recipes: [buildRecipe(), newerRecipe, unchangedRecipe] }));
  expect(screen.getByLabelText('Recipes: 1 new, 1 to update, 1 already here')).toBeOnTheScreen();
});

test('closing the preview imports nothing', async () => {
  const device = await renderApp('/profile');
  await pickFile(device, EXPORT_V1_TEXT);
  await press('Close');
  expect(await countRecords(device.database)).toEqual({ recipes: 0, bakes: 0 });
});

test('imported recipes show on the Recipes tab that was already open', async () => {
  const device = await renderApp('/');
  await press('Profile', 'tab');
  await pickFile(device, EXPORT_V1_TEXT);
  await press('Import');
  expect(screen.getByText('Journal imported.')).toBeOnTheScreen();
  await press('Recipes', 'tab');
  expect(screen.getByText('Rugbrød')).toBeOnTheScreen();
});

test('an import does not open the database again', async () => {
  const device = await renderApp('/profile');
  const openSqlConnection = jest.spyOn(device.services, 'openSqlConnection');
  await pickFile(device, EXPORT_V1_TEXT);
  await press('Import');
  expect(openSqlConnection).not.toHaveBeenCalled();
});

test('free limits drop no record', async () => {
  const device = await renderApp('/profile');
  const recipes = Array.from({ length: 11 }, () => buildRecipe());
  const bakes = Array.from({ length: 21 }, () => buildBake(recipes[0]));
  await pickFile(device, buildFileText({ recipes, bakes }));
  await press('Import');
  expect(await countRecords(device.database)).toEqual({ recipes: 11, bakes: 21 });
});

test('a file that was imported before has nothing to add', async () => {
  const device = await renderApp('/profile');
  await pickFile(device, EXPORT_V1_TEXT);
  await press('Import');
  await pickFile(device, EXPORT_V1_TEXT);
  expect(screen.getByText('Your journal already has everything in this file.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).not.toBeOnTheScreen();
});

test('cancelling the picker opens no sheet', async () => {
  await renderApp('/profile');
  await press(/^Import journal/);
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test('a failed picker is reported', async () => {
  const { services } = await renderApp('/profile');
  jest.spyOn(services.fileExchange, 'pickFile').mockRejectedValue(new Error('No provider'));
  await press(/^Import journal/);
  expect(screen.getByText(/That file couldn’t be opened/)).toBeOnTheScreen();
});

test('the sheet shows progress while the file is read', async () => {
  const device = await renderApp('/profile');
  await pickFile(device, '', { readBytes: () => new Promise(() => undefined) });
  expect(screen.getByText('Checking the file…')).toBeOnTheScreen();
});

test.each([
  ['has no records', buildFileText(), /has no records in it/],
  ['is empty', '', /This file is empty/],
  ['is from another app', '{"notes": []}', /This isn’t a Crumbnote export\./],
  ['is truncated', EXPORT_V1_TEXT.slice(0, 900), /cut off or damaged/],
  ['has a newer version', buildFileText({ version: 2 }), /from a newer version of Crumbnote/],
  [
    'has an invalid rating',
    EXPORT_V1_TEXT.replace('"rating": 3', '"rating": 9'),
    'Bake 2, “Rugbrød”, can’t be imported: rating (9) is out of range.',
  ],
  [
    'has an ingredient with no name',
    EXPORT_V1_TEXT.replace('"name": "Butter"', '"name": ""'),
    'Recipe 2, “Éclairs”, can’t be imported: ingredients › 1 › name is missing or empty.',
  ],
  [
    'has a null record',
    buildFileText({ bakes: [null] }),
    'Bake 1 can’t be imported: its content isn’t a value that Crumbnote can read.',
  ],
])('the message names the cause when the file %s', async (_, text, message) => {
  await pickFile(await renderApp('/profile'), text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a file over 100 MB is rejected before it is read', async () => {
  const readBytes = jest.fn();
  await pickFile(await renderApp('/profile'), '', { byteCount: 100_000_001, readBytes });
  expect(screen.getByText(/This file is over 100 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('an unreadable file is reported', async () => {
  const readBytes = jest.fn().mockRejectedValue(new Error('EIO'));
  await pickFile(await renderApp('/profile'), '', { readBytes });
  expect(screen.getByText(/This file couldn’t be read/)).toBeOnTheScreen();
});

test('the picker’s copy of a rejected file is released', async () => {
  const release = jest.fn();
  await pickFile(await renderApp('/profile'), 'not JSON', { release });
  expect(release).toHaveBeenCalledTimes(1);
});

test('another file can be chosen after a rejected one', async () => {
  const device = await renderApp('/profile');
  await pickFile(device, 'not JSON');
  device.services.fileExchange.fileToPick = createPickedFile('second.json', EXPORT_V1_TEXT);
  await press('Choose another file');
  expect(screen.getByLabelText('Bakes: 3 new')).toBeOnTheScreen();
});

test('a failed save is reported and can be retried', async () => {
  const device = await renderApp('/profile');
  await pickFile(device, EXPORT_V1_TEXT);
  device.connection.failStatements(isWriteStatement);
  await press('Import');
  expect(screen.getByText(/The import couldn’t be saved/)).toBeOnTheScreen();

  device.connection.failStatements(null);
  await press('Import');
  expect(await countRecords(device.database)).toEqual({ recipes: 2, bakes: 3 });
});
