export interface NotificationPermission {
  isGranted: boolean;
  /** False when only the system Settings can grant the permission. */
  canAskAgain: boolean;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  deliverAt: number;
}

/** Local notifications, which the system delivers even when the app is not running. */
export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is not granted and the system allows a prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Returns the ids of the pending notifications and of those still in the notification list. */
  listIds(): Promise<string[]>;
  /** Removes the notification, whether pending or delivered. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
