import { requireNativeModule } from 'expo';
import { deviceKeepAwake } from './keepAwake';

const { activate, deactivate } = requireNativeModule('ExpoKeepAwake');

it('releases one lock without affecting another', async () => {
  const activeTags = new Set();
  activate.mockImplementation(async (tag) => activeTags.add(tag));
  deactivate.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseLock = deviceKeepAwake.acquireLock();
  deviceKeepAwake.acquireLock();

  releaseLock();
  await jest.runAllTimersAsync();

  expect(activeTags.size).toBe(1);
});
