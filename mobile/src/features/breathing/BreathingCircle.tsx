import Wind from 'lucide-react-native/icons/wind';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Phase } from '../../domain/breathing/patterns';
import { MILLISECONDS_PER_SECOND } from '../../domain/time/seconds';
import { useTheme } from '../../theme/ThemeProvider';
import { ANIMATION_DURATION_MS, radius } from '../../theme/tokens';

const MAX_SIZE = 320;
const SIZE_TO_WIDTH_RATIO = 0.8;
const SIZE_TO_HEIGHT_RATIO = 0.55;
/** The height that the header and footer take from the window. */
const RESERVED_HEIGHT = 300;
const REDUCED_MOTION_EXPANSION = 0.6;

/** From 0 after an exhale to 1 after an inhale. It is constant under reduced motion. */
function useExpansion(phase: Phase | null): SharedValue<number> {
  const { isReducedMotion } = useTheme();
  const expansion = useSharedValue(isReducedMotion ? REDUCED_MOTION_EXPANSION : 0);
  const targetExpansion = phase?.id === 'inhale' || phase?.id === 'hold' ? 1 : 0;
  const durationMs = phase
    ? phase.durationSeconds * MILLISECONDS_PER_SECOND
    : ANIMATION_DURATION_MS;

  useEffect(() => {
    expansion.set(
      isReducedMotion
        ? REDUCED_MOTION_EXPANSION
        : withTiming(targetExpansion, {
            duration: durationMs,
            easing: Easing.inOut(Easing.sin),
            reduceMotion: ReduceMotion.Never,
          }),
    );
  }, [expansion, targetExpansion, durationMs, isReducedMotion]);

  return expansion;
}

type DiscProps = {
  expansion: SharedValue<number>;
  size: number;
  minScale: number;
  color: string;
  opacity?: number;
};

function Disc({ expansion, size, minScale, color, opacity }: DiscProps): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [minScale, 1]) }],
  }));
  return (
    <Animated.View
      testID="breathing-disc"
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: color, opacity },
        scaleStyle,
      ]}
    />
  );
}

/** Decorative: the cue below it states the phase. The dashed ring marks a full inhale. */
export function BreathingCircle({ phase }: { phase: Phase | null }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const expansion = useExpansion(phase);
  const size = Math.min(
    width * SIZE_TO_WIDTH_RATIO,
    (height - RESERVED_HEIGHT) * SIZE_TO_HEIGHT_RATIO,
    MAX_SIZE,
  );

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx="50%"
          cy="50%"
          r={size / 2 - 1}
          fill="none"
          stroke={colors.outline}
          strokeDasharray="3 3"
        />
      </Svg>
      <Disc
        expansion={expansion}
        size={size * 0.98}
        minScale={0.66}
        color={colors.primaryContainer}
      />
      <Disc
        expansion={expansion}
        size={size * 0.75}
        minScale={0.7}
        color={colors.primary}
        opacity={0.18}
      />
      <Disc expansion={expansion} size={size * 0.54} minScale={0.75} color={colors.primary} />
      <View>
        {phase ? (
          <AppText variant="display" color={colors.onPrimary}>
            {phase.remainingSeconds}
          </AppText>
        ) : (
          <Icon icon={Wind} size={40} color={colors.onPrimary} strokeWidth={1.5} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: radius.pill },
});
