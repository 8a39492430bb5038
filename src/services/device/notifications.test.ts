import type { LocalNotification, Notifications } from '../notifications';

const mockLibrary = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => pendingRequests.clear()),
  cancelScheduledNotificationAsync: jest.fn(async (id) => pendingRequests.delete(id)),
  clearLastNotificationResponse: jest.fn(() => (lastResponse = null)),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
  getLastNotificationResponse: () => lastResponse,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(async (request) =>
    pendingRequests.set(request.identifier, request),
  ),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
};
const mockStartActivity = jest.fn();
const pendingRequests = new Map();
let lastResponse: object | null = null;

jest.mock('expo-notifications', () => mockLibrary);
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.linnet' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: mockStartActivity,
}));

beforeEach(() => pendingRequests.clear());

function loadService(platform: object = { OS: 'ios' }): Notifications {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: platform }));
  return jest.requireActual('./notifications').notifications;
}

function buildNotification(id: string, fireAt = Date.now() + 60_000): LocalNotification {
  const data = { path: '/' };
  return { id, fireAt, channel: 'doses', title: 'Title', body: 'Body', hasTakenAction: true, data };
}

function buildResponse(actionIdentifier: string) {
  return { actionIdentifier, notification: { request: { content: { data: { path: '/' } } } } };
}

it('schedules a date trigger on the notification’s channel', async () => {
  const notification = buildNotification('first');

  await loadService().replaceScheduled([notification]);

  expect(pendingRequests.get('first')).toMatchObject({
    content: { title: 'Title', body: 'Body', data: { path: '/' }, sound: true },
    trigger: { type: 'date', date: notification.fireAt, channelId: 'doses' },
  });
});

it('gives a dose an action that opens the app', async () => {
  await loadService().replaceScheduled([buildNotification('first')]);

  const [categoryId, actions] = mockLibrary.setNotificationCategoryAsync.mock.lastCall;
  expect(pendingRequests.get('first').content.categoryIdentifier).toBe(categoryId);
  expect(actions).toMatchObject([{ identifier: 'taken', options: { opensAppToForeground: true } }]);
});

it('delays a trigger that iOS would round down into the past', async () => {
  const now = Date.now();

  await loadService().replaceScheduled([buildNotification('first', now + 1)]);

  expect(pendingRequests.get('first').trigger.date).toBeGreaterThan(now + 1_000);
});

it('keeps only the later of two concurrent plans', async () => {
  const service = loadService();

  await Promise.all([
    service.replaceScheduled([buildNotification('first'), buildNotification('second')]),
    service.replaceScheduled([buildNotification('second'), buildNotification('third')]),
  ]);

  expect([...pendingRequests.keys()]).toEqual(['second', 'third']);
});

it('leaves nothing pending when cancelAll is called during scheduling', async () => {
  const service = loadService();

  await Promise.all([service.replaceScheduled([buildNotification('first')]), service.cancelAll()]);

  expect(pendingRequests.size).toBe(0);
});

it('dismisses only obsolete notifications', async () => {
  const delivered = ['old', 'new'].map((identifier) => ({ request: { identifier } }));
  mockLibrary.getPresentedNotificationsAsync.mockResolvedValue(delivered);

  await loadService().dismissDelivered((id) => id === 'old');

  expect(mockLibrary.dismissNotificationAsync.mock.calls).toEqual([['old']]);
});

it('reports the response that launched the app once', () => {
  lastResponse = buildResponse('taken');
  const service = loadService();
  const listener = jest.fn();

  service.subscribeToResponses(listener);
  service.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'taken', data: { path: '/' } }]]);
});

it('reports the default action as open', () => {
  const listener = jest.fn();
  loadService().subscribeToResponses(listener);
  const [sendResponse] = mockLibrary.addNotificationResponseReceivedListener.mock.lastCall;

  sendResponse(buildResponse('expo.modules.notifications.actions.DEFAULT'));

  expect(listener).toHaveBeenCalledWith({ action: 'open', data: { path: '/' } });
});

it('reports a permission that only the phone’s settings can grant', async () => {
  expect(await loadService().getPermission()).toEqual({ isGranted: false, canRequest: false });
});

it('creates Android channels before asking for permission', async () => {
  await loadService({ OS: 'android', Version: 34 }).requestPermission();

  expect(mockLibrary.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mockLibrary.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

it('opens the app’s exact alarm setting on Android 14', async () => {
  await loadService({ OS: 'android', Version: 34 }).openExactAlarmSettings!();

  expect(mockStartActivity).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:org.example.linnet',
  });
});

it.each([{ OS: 'ios' }, { OS: 'android', Version: 33 }])(
  'has no exact alarm step on %j',
  (platform) => {
    expect(loadService(platform).openExactAlarmSettings).toBeNull();
  },
);
