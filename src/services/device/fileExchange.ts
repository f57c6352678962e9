import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../fileExchange';

const JSON_MIME_TYPE = 'application/json';
// Mail and cloud storage apps on Android often report a JSON file as one of the other two types.
const PICKABLE_MIME_TYPES = [JSON_MIME_TYPE, 'text/plain', 'application/octet-stream'];

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'export');
}

async function deleteSharedFile(): Promise<void> {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export const deviceFileExchange: FileExchange = {
  deleteSharedFile,

  async shareFile(fileName, textChunks) {
    await deleteSharedFile();
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true });
    // Appending limits each native string copy to the size of one chunk.
    for (const chunk of textChunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({
      type: PICKABLE_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      // An Android document provider may omit asset.size.
      byteCount: file.size,
      readBytes: () => file.bytes(),
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
