import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import type { KeepAwake } from '../keepAwake';

export const deviceKeepAwake: KeepAwake = {
  acquireLock: () => {
    const tag = uniqueId('keepAwake');
    // Both calls reject on Android when no activity exists, and then no screen needs the lock.
    const activation = activateKeepAwakeAsync(tag).catch(noop);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
  },
};
