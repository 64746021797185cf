export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
