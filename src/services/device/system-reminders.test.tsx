import { Platform } from 'react-native';

import { createDeviceReminders, subscribeToReminderUrls } from './system-reminders';

let mockState;

jest.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  setNotificationHandler: (handler) => (mockState.handler = handler),
  setNotificationChannelAsync: async (id) => mockState.channelIds.add(id),
  getPermissionsAsync: async () => mockState.permission,
  // Android shows no prompt until a channel exists.
  async requestPermissionsAsync() {
    const canPrompt = require('react-native').Platform.OS === 'ios' || mockState.channelIds.size > 0;
    return canPrompt ? { status: 'granted', granted: true } : mockState.permission;
  },
  getAllScheduledNotificationsAsync: async () => [...mockState.requests.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockState.requests.delete(identifier),
  async scheduleNotificationAsync(request) {
    const { channelId } = request.trigger;
    if (channelId && !mockState.channelIds.has(channelId)) throw new Error(`unknown channelId=${channelId}`);
    mockState.requests.set(request.identifier, request);
  },
  getLastNotificationResponse: () => mockState.lastResponse,
  clearLastNotificationResponse: () => (mockState.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockState.listener = listener;
    return { remove: () => (mockState.listener = null) };
  },
}));

const URL = 'weibian://passage/shijing-001';
const createReminder = (date) => ({
  date,
  time: new Date(`${date}T08:30`),
  title: '關雎',
  body: '',
  url: URL,
});
const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  mockState = {
    permission: { status: 'denied', granted: false, canAskAgain: true },
    channelIds: new Set(),
    requests: new Map(),
    lastResponse: null,
  };
});

test.each([
  [
    'iOS before the first request',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'Android 13 before the first request',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'Android with notifications switched off',
    { status: 'denied', granted: true, canAskAgain: true },
    'denied',
  ],
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('permission: %s', async (_, response, expectedPermission) => {
  mockState.permission = response;

  expect(await createDeviceReminders().getPermission()).toBe(expectedPermission);
});

test('the first request reaches the system prompt', async () => {
  expect(await createDeviceReminders().requestPermission('Daily reminder')).toBe('granted');
});

test('the trigger is a calendar date on iOS and an instant with a channel on Android', async () => {
  await createDeviceReminders().setSchedule([createReminder('2027-03-28')], 'Daily reminder');

  expect(mockState.requests.get('reminder-2027-03-28').trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 3, day: 28, hour: 8, minute: 30, repeats: false },
      android: { type: 'date', date: new Date('2027-03-28T08:30'), channelId: 'daily-reminder' },
    }),
  );
});

test('of two overlapping schedules only the later remains', async () => {
  const reminders = createDeviceReminders();

  await Promise.all([
    reminders.setSchedule(['2027-01-11', '2027-01-12'].map(createReminder), 'Daily reminder'),
    reminders.setSchedule(['2027-01-12', '2027-01-13'].map(createReminder), 'Daily reminder'),
  ]);

  expect([...mockState.requests.keys()]).toEqual(['reminder-2027-01-12', 'reminder-2027-01-13']);
});

test('a reminder is shown while the app is open', async () => {
  createDeviceReminders();

  expect(await mockState.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported once', () => {
  mockState.lastResponse = createResponse({ url: URL });
  const listener = jest.fn();

  subscribeToReminderUrls(listener)();
  subscribeToReminderUrls(listener);

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('a later tap is reported if it has a link', () => {
  const listener = jest.fn();
  subscribeToReminderUrls(listener);

  mockState.listener(createResponse({}));
  mockState.listener(createResponse({ url: URL }));

  expect(listener.mock.calls).toEqual([[URL]]);
});
