import { AppState } from 'react-native';
import { createDeviceClock } from './clock';

let emitAppState;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-03-10T10:20:45Z'));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    emitAppState = listener;
    return { remove: jest.fn() };
  });
});

afterEach(() => jest.clearAllTimers());

function recordTicks() {
  const clock = createDeviceClock();
  const tickTimes = [];
  clock.subscribe(() => tickTimes.push(clock.getNow().toISOString().slice(11, 19)));
  return tickTimes;
}

it('notifies at the start of each minute', () => {
  const tickTimes = recordTicks();

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['10:21:00', '10:22:00']);
});

it('notifies on return to the foreground and realigns with the minute', () => {
  const tickTimes = recordTicks();

  emitAppState('background');
  jest.setSystemTime(new Date('2027-03-11T08:00:10Z'));
  emitAppState('active');
  jest.advanceTimersByTime(60_000);

  expect(tickTimes).toEqual(['08:00:10', '08:01:00']);
});

it('keeps notifying a subscriber after another unsubscribes', () => {
  const { subscribe } = createDeviceClock();
  const listener = jest.fn();
  const unsubscribe = subscribe(jest.fn());
  subscribe(listener);

  unsubscribe();
  jest.advanceTimersByTime(15_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops its timer when the last subscriber unsubscribes', () => {
  const unsubscribe = createDeviceClock().subscribe(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
