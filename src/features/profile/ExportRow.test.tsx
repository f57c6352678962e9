import { buildRecipe } from '@dev/sample/builders';
import { press, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

// Lowers the import limit to 5,000 bytes.
jest.mock('@/lib/journalFile/format', () => ({
  ...jest.requireActual('@/lib/journalFile/format'),
  BYTES_PER_MEGABYTE: 50,
}));

// Over the limit in UTF-8 bytes, and under it in characters.
const LONG_NOTES = '麦'.repeat(2000);

async function exportRecipe(notes: string) {
  const { services } = await renderApp('/profile', { recipes: [buildRecipe({ notes })] });
  await press(/^Export journal/);
  return services.fileExchange;
}

test('a file within the import limit is shared with no question', async () => {
  const fileExchange = await exportRecipe('');
  expect(fileExchange.sharedFile).not.toBeNull();
});

test('a file over the import limit shows a warning before it is shared', async () => {
  const fileExchange = await exportRecipe(LONG_NOTES);
  expect(screen.getByText('This export is too large to import')).toBeOnTheScreen();
  expect(fileExchange.sharedFile).toBeNull();
});

test('a file over the import limit can still be shared', async () => {
  const fileExchange = await exportRecipe(LONG_NOTES);
  await press('Export anyway');
  expect(fileExchange.sharedFile.text).toContain(LONG_NOTES);
});
