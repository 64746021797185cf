import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';
import { useTheme } from './ThemeProvider';
import { ANIMATION_DURATION_MS } from './tokens';

const STANDARD_TIMING: WithTimingConfig = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const INSTANT_TIMING: WithTimingConfig = { duration: 0, reduceMotion: ReduceMotion.Always };

/** The `withTiming` configuration of every transition. Under reduced motion it jumps to the end. */
export function useTimingConfig(): WithTimingConfig {
  return useTheme().isReducedMotion ? INSTANT_TIMING : STANDARD_TIMING;
}
