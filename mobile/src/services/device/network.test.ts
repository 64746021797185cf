import { addNetworkStateListener } from 'expo-network';
import { createDeviceNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  { isConnected: true, expectedCallCount: 1 },
  { isConnected: false, expectedCallCount: 0 },
])(
  'notifies $expectedCallCount times when isConnected becomes $isConnected',
  ({ isConnected, expectedCallCount }) => {
    const listener = jest.fn();
    createDeviceNetwork('https://api.dogear.test').subscribeToReconnect(listener);
    const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

    emitNetworkState({ isConnected });

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);
