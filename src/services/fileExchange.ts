export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. The baker's own file stays. */
  release(): void;
}

/** Moves JSON files into and out of the app. */
export interface FileExchange {
  /** Offers a UTF-8 file of the joined `textChunks`. Also resolves when the baker cancels. */
  shareFile(fileName: string, textChunks: string[]): Promise<void>;
  /** Resolves to null when the baker cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the temporary copy that `shareFile` leaves for the receiving app to read. */
  deleteSharedFile(): Promise<void>;
}
