import { speak } from 'expo-speech';
import { createDeviceSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSentence() {
  const { speakSentence, stop } = createDeviceSpeech();
  const onResolved = jest.fn();
  void speakSentence('Breathe in slowly.', 'en').then(onResolved);
  return { stop, onResolved, callbacks: speak.mock.lastCall[1] };
}

it('stays pending while the sentence is spoken', async () => {
  const { onResolved } = startSentence();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onResolved).not.toHaveBeenCalled();
});

it.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async (callbackName) => {
  const { onResolved, callbacks } = startSentence();

  callbacks[callbackName]();
  await jest.advanceTimersByTimeAsync(0);

  expect(onResolved).toHaveBeenCalled();
});

it('resolves after a timeout when the engine emits no event', async () => {
  const { onResolved } = startSentence();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onResolved).toHaveBeenCalled();
});

it('resolves on stop when the engine emits no event', async () => {
  const { onResolved, stop } = startSentence();

  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(onResolved).toHaveBeenCalled();
});
