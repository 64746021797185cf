import { requireNativeModule } from 'expo';

// jest-expo's default mock replaces `addListener`. An empty module keeps the real event emitter.
globalThis.expo.modules.ExpoNetwork = {};
const { createDeviceNetwork } = jest.requireActual('./network');
const { subscribeToReconnect } = createDeviceNetwork('https://api.dogear.test');

function emitNetworkState(isConnected: boolean) {
  requireNativeModule('ExpoNetwork').emit('onNetworkStateChanged', { isConnected });
}

it.each([
  [1, true],
  [0, false],
])('notifies %i times when isConnected becomes %s', (expectedCallCount, isConnected) => {
  const listener = jest.fn();
  subscribeToReconnect(listener);

  emitNetworkState(isConnected);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('does not notify after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToReconnect(listener);

  unsubscribe();
  emitNetworkState(true);

  expect(listener).not.toHaveBeenCalled();
});
