import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileExchange } from './fileExchange';

// jest-expo supplies expo-file-system's own in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string, textChunks: string[]) {
  await deviceFileExchange.shareFile(fileName, textChunks);
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

function mockPickedCopy(text: string) {
  const copy = new File(Paths.cache, 'picked-copy.json');
  copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'journal.json', uri: copy.uri, lastModified: 0 }],
  });
  return copy;
}

test('a shared file holds its chunks in order', async () => {
  const file = await shareFile('journal.json', ['{"name":', '"Rugbrød"}']);
  expect(await file.text()).toBe('{"name":"Rugbrød"}');
});

test('a file is shared as JSON under its name', async () => {
  await shareFile('journal.json', ['{}']);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/journal\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('sharing the same name again replaces the content', async () => {
  await shareFile('journal.json', ['first']);
  const file = await shareFile('journal.json', ['second']);
  expect(await file.text()).toBe('second');
});

test('deleteSharedFile removes the temporary copy', async () => {
  const file = await shareFile('journal.json', ['{}']);
  await deviceFileExchange.deleteSharedFile();
  expect(file.exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFileExchange.pickFile()).toBeNull();
});

test('a picked file has a byte count when the provider reports none', async () => {
  mockPickedCopy('"ø"');
  expect(await deviceFileExchange.pickFile()).toMatchObject({ name: 'journal.json', byteCount: 4 });
});

test('a picked file gives its bytes', async () => {
  mockPickedCopy('{}');
  const pickedFile = await deviceFileExchange.pickFile();
  expect([...(await pickedFile.readBytes())]).toEqual([0x7b, 0x7d]);
});

test('releasing a picked file deletes the picker’s copy', async () => {
  const copy = mockPickedCopy('{}');
  (await deviceFileExchange.pickFile()).release();
  expect(copy.exists).toBe(false);
});
