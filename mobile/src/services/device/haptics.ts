import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import type { HapticEffect, Haptics } from '../haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  // Feedback is optional, so a device without a vibrator is not an error.
  playEffect: (effect) => void EFFECTS[effect]().catch(noop),
};
