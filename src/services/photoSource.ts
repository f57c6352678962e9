export type LibrarySelection = { status: 'denied' } | { status: 'selected'; uris: string[] };

export interface PhotoSource {
  /** Prompts on first use. Resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  /** Opens the photo library. `uris` is empty when the baker cancels. */
  pickFromLibrary(selectionLimit: number): Promise<LibrarySelection>;
  /** Returns the photos that were picked while Android had destroyed the app's activity. */
  readPendingSelection(): Promise<string[]>;
}
