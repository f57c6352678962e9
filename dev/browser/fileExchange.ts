import type { FileExchange } from '@/services/fileExchange';

let downloadUrl: string | null = null;

async function deleteSharedFile(): Promise<void> {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.json,application/json';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFileExchange: FileExchange = {
  deleteSharedFile,

  async shareFile(fileName, textChunks) {
    await deleteSharedFile();
    downloadUrl = URL.createObjectURL(new Blob(textChunks, { type: 'application/json' }));
    const link = document.createElement('a');
    link.href = downloadUrl;
    link.download = fileName;
    link.click();
  },

  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => undefined,
    };
  },
};
