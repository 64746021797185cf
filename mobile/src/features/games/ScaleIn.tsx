import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimingConfig } from '../../theme/useTimingConfig';

type ScaleInProps = Pick<ViewProps, 'style' | 'children'> & { initialScale?: number };

/** Scales its children up to full size when it mounts. Under reduced motion it is static. */
export function ScaleIn({ initialScale = 0.7, style, children }: ScaleInProps): ReactElement {
  const timingConfig = useTimingConfig();
  const scale = useSharedValue(useTheme().isReducedMotion ? 1 : initialScale);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, timingConfig));
  }, [scale, timingConfig]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
