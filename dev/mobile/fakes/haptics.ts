import type { HapticEffect, Haptics } from '../../../mobile/src/services/haptics';

export type FakeHaptics = Haptics & { playedEffects: HapticEffect[] };

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => void playedEffects.push(effect) };
}
