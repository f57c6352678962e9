import { create } from 'zustand';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface NoticeState {
  notice: Notice | null;
  /** Increases with each notice, so that a replacement restarts the timeout. */
  sequenceNumber: number;
}

export const useNoticeStore = create<NoticeState>(() => ({ notice: null, sequenceNumber: 0 }));

/** Shows a snackbar, replacing the current one. It stays across navigation. */
export function showNotice(notice: Notice): void {
  useNoticeStore.setState((state) => ({ notice, sequenceNumber: state.sequenceNumber + 1 }));
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}
