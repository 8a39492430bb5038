export interface NotificationPermission {
  isGranted: boolean;
  /** False once only the phone's settings can grant it. */
  canRequest: boolean;
}

export interface LocalNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** On Android, the user sets the sound of each channel separately. */
  channel: 'doses' | 'appointments' | 'trackers';
  title: string;
  body: string;
  hasTakenAction: boolean;
  /** JSON that comes back in the response. */
  data: Record<string, unknown>;
}

export interface NotificationResponse {
  action: 'open' | 'taken';
  data: unknown;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Null on a phone that needs no separate permission to deliver on time. */
  openExactAlarmSettings: (() => Promise<unknown>) | null;
  /** Schedules notifications, and cancels every other pending one. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Removes delivered notifications from the phone's list. */
  dismissDelivered(isObsolete: (id: string) => boolean): Promise<void>;
  /** Removes every pending and delivered notification, as signing out requires. */
  cancelAll(): Promise<void>;
  /** Reports each response once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
