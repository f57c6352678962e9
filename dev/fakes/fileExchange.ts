import type { FileExchange, PickedFile } from '@/services/fileExchange';

export interface FakeFileExchange extends FileExchange {
  sharedFile: { name: string; text: string } | null;
  /** What the picker returns. Null cancels it. */
  fileToPick: PickedFile | null;
}

export function createPickedFile(name: string, text: string): PickedFile {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.length, readBytes: async () => bytes, release: () => undefined };
}

export function createFakeFileExchange(): FakeFileExchange {
  const fileExchange: FakeFileExchange = {
    sharedFile: null,
    fileToPick: null,
    async shareFile(name, textChunks) {
      fileExchange.sharedFile = { name, text: textChunks.join('') };
    },
    pickFile: async () => fileExchange.fileToPick,
    async deleteSharedFile() {
      fileExchange.sharedFile = null;
    },
  };
  return fileExchange;
}
