import { setImmediate as flushPromises } from 'node:timers/promises';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deviceKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('releases one lock without affecting another', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseLock = deviceKeepAwake.acquireLock();
  deviceKeepAwake.acquireLock();

  releaseLock();
  await flushPromises();

  expect(activeTags.size).toBe(1);
});
