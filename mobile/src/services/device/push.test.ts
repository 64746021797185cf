import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDevicePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminder = {
  id: 'deadline_1',
  title: 'Genetics',
  body: 'Tomorrow at 09:00',
  triggerAt: new Date('2027-03-11T17:00:00Z'),
  payload: { deadlineId: '1' },
};

function buildResponse(date = 1) {
  const content = {
    data: { triggerAt: reminder.triggerAt.toISOString(), payload: reminder.payload },
  };
  return { notification: { date, request: { identifier: reminder.id, content } } };
}

function emitResponse(response) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-10T10:20:00Z') });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('register', () => {
  it('creates the Android channel before it requests the permission', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await createDevicePush().register();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it('returns denied even when the system would ask again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await createDevicePush().register()).toBe('denied');
  });
});

describe('schedule', () => {
  it('uses a date trigger', async () => {
    await createDevicePush().schedule(reminder);

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toMatchObject({ type: 'date', date: reminder.triggerAt });
  });

  it('ignores a reminder whose triggerAt is not in the future', async () => {
    await createDevicePush().schedule({ ...reminder, triggerAt: new Date() });

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('stores a reminder so that listPending returns it unchanged', async () => {
    const { schedule, listPending } = createDevicePush();

    await schedule(reminder);
    const [{ identifier, content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
      JSON.parse(JSON.stringify([{ identifier, content }])),
    );

    expect(await listPending()).toEqual([reminder]);
  });
});

describe('subscribeToTaps', () => {
  it('delivers the launching tap to the first subscriber only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    const listeners = [jest.fn(), jest.fn()];

    listeners.forEach(createDevicePush().subscribeToTaps);

    expect(listeners[0]).toHaveBeenCalledWith(reminder.payload);
    expect(listeners[1]).not.toHaveBeenCalled();
  });

  it('delivers the launching tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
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
