import { requireNativeModule } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';

// jest-expo has no mocks of the Android-only native modules, which expo-notifications reads on import.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => {} },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});
const { createDevicePush } = jest.requireActual('./push');

const { setNotificationChannelAsync } = requireNativeModule('ExpoNotificationChannelManager');
const { getPermissionsAsync, requestPermissionsAsync } = requireNativeModule(
  'ExpoNotificationPermissionsModule',
);
const { handleNotificationAsync } = requireNativeModule('ExpoNotificationsHandlerModule');
const { getLastNotificationResponse, clearLastNotificationResponse } = requireNativeModule(
  'ExpoNotificationsEmitter',
);
const {
  scheduleNotificationAsync,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
} = requireNativeModule('ExpoNotificationScheduler');

const requestsById = new Map();
const reminder = {
  id: 'deadline_1',
  title: 'Genetics',
  body: 'Tomorrow at 09:00',
  triggerAt: new Date('2027-03-11T17:00:00Z'),
  payload: { deadlineId: '1' },
};

/** Android returns `data` as a JSON string. */
function toNativeContent({ data, ...content }) {
  const dataString = JSON.stringify(data);
  return {
    ...content,
    ...Platform.select({ android: { dataString }, ios: { data: JSON.parse(dataString) } }),
  };
}

function buildResponse(date = 1) {
  const content = toNativeContent({
    data: { triggerAt: reminder.triggerAt, payload: reminder.payload },
  });
  return { notification: { date, request: { identifier: reminder.id, content } } };
}

function emitResponse(response) {
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-03-10T10:20:00Z'));
  requestsById.clear();
  scheduleNotificationAsync.mockImplementation(async (identifier, content, trigger) =>
    requestsById.set(identifier, { identifier, content: toNativeContent(content), trigger }),
  );
  cancelScheduledNotificationAsync.mockImplementation(async (id) => requestsById.delete(id));
  getAllScheduledNotificationsAsync.mockImplementation(async () => [...requestsById.values()]);
  getLastNotificationResponse.mockReturnValue(null);
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
});

afterEach(() => DeviceEventEmitter.removeAllListeners('onDidReceiveNotificationResponse'));

it('reads the notification permission', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createDevicePush().getPermission()).toBe('undetermined');
});

describe('register', () => {
  it('creates a channel before it requests the permission, on Android only', async () => {
    let channelCount;
    requestPermissionsAsync.mockImplementation(async () => {
      channelCount = setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await createDevicePush().register();

    expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  it('returns denied even when the system would ask again', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await createDevicePush().register()).toBe('denied');
  });
});

describe('schedule', () => {
  it('uses a date trigger', async () => {
    await createDevicePush().schedule(reminder);

    expect(requestsById.get(reminder.id).trigger).toEqual({
      type: 'date',
      timestamp: reminder.triggerAt.getTime(),
      channelId: 'reminders',
    });
  });

  it('ignores a reminder whose triggerAt is not in the future', async () => {
    await createDevicePush().schedule({ ...reminder, triggerAt: new Date() });

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('stores a reminder so that listPending returns it unchanged', async () => {
    const { schedule, listPending } = createDevicePush();

    await schedule(reminder);

    expect(await listPending()).toEqual([reminder]);
  });
});

it('cancels a pending reminder', async () => {
  const { schedule, cancel, listPending } = createDevicePush();
  await schedule(reminder);

  await cancel(reminder.id);

  expect(await listPending()).toEqual([]);
});

it('shows a banner for a notification in the foreground', async () => {
  createDevicePush();

  DeviceEventEmitter.emit('onHandleNotification', { id: reminder.id, ...buildResponse() });
  await jest.runAllTimersAsync();

  expect(handleNotificationAsync).toHaveBeenCalledWith(
    reminder.id,
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

describe('subscribeToTaps', () => {
  it('delivers the launching tap to the first subscriber only', () => {
    getLastNotificationResponse.mockReturnValue(buildResponse());
    const listeners = [jest.fn(), jest.fn()];

    listeners.forEach(createDevicePush().subscribeToTaps);

    expect(listeners[0]).toHaveBeenCalledWith(reminder.payload);
    expect(listeners[1]).not.toHaveBeenCalled();
  });

  it('delivers the launching tap once when it also arrives as an event', () => {
    getLastNotificationResponse.mockReturnValue(buildResponse());
    const listener = jest.fn();
    createDevicePush().subscribeToTaps(listener);

    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a tap on a later notification with the same id', () => {
    const listener = jest.fn();
    createDevicePush().subscribeToTaps(listener);

    emitResponse(buildResponse(1));
    emitResponse(buildResponse(2));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
