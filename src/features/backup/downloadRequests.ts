import { create } from 'zustand';

interface DownloadRequestState {
  /** One entry for each mounted view of a photo whose file is missing, oldest first. */
  requests: { photoId: string }[];
}

export const downloadRequestStore = create<DownloadRequestState>(() => ({ requests: [] }));

/** Asks the backup worker for a photo's file. Returns the function that withdraws the request. */
export function requestPhotoDownload(photoId: string): () => void {
  const request = { photoId };
  downloadRequestStore.setState(({ requests }) => ({ requests: [...requests, request] }));
  return () =>
    downloadRequestStore.setState(({ requests }) => ({
      requests: requests.filter((other) => other !== request),
    }));
}

export function completeDownloadRequests(photoId: string): void {
  downloadRequestStore.setState(({ requests }) => ({
    requests: requests.filter((request) => request.photoId !== photoId),
  }));
}
