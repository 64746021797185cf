import type { KeepAwake } from '../../../mobile/src/services/keepAwake';

export type FakeKeepAwake = KeepAwake & { isActive(): boolean };

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireLock: () => {
      const lock = Symbol('keepAwake');
      locks.add(lock);
      return () => void locks.delete(lock);
    },
    isActive: () => locks.size > 0,
  };
}
