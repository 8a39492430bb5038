import type {
  LocalNotification,
  NotificationResponse,
  Notifications,
} from '@/services/notifications';

class FakeNotifications implements Notifications {
  permission = { isGranted: false, canRequest: true };
  /** The user's answer to the permission prompt. */
  grantsRequest = true;
  scheduled: LocalNotification[] = [];
  deliveredIds: string[] = [];
  openExactAlarmSettings: Notifications['openExactAlarmSettings'] = null;
  private launchResponse: NotificationResponse | null = null;
  private listener: ((response: NotificationResponse) => void) | null = null;

  getPermission = async () => this.permission;

  requestPermission = jest.fn(async () => {
    this.permission = { ...this.permission, isGranted: this.grantsRequest };
    return this.permission;
  });

  replaceScheduled = jest.fn(async (notifications: LocalNotification[]) => {
    this.scheduled = notifications;
  });

  cancelAll = jest.fn(async () => {
    this.scheduled = [];
  });

  async dismissDelivered(isObsolete: (id: string) => boolean) {
    this.deliveredIds = this.deliveredIds.filter((id) => !isObsolete(id));
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void) {
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  /** Presses a notification. Before the app is rendered, this is the press that launches it. */
  sendResponse(response: NotificationResponse) {
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }
}

export function createFakeNotifications() {
  return new FakeNotifications();
}
