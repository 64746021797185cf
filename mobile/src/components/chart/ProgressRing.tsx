import clamp from 'lodash/clamp';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useTheme } from '../../theme/ThemeProvider';
import type { ProgressProps } from './ProgressBar';

type ProgressRingProps = ProgressProps & { size: number; thickness: number; children?: ReactNode };

/** Decorative: its children or the text beside it state the value. */
export function ProgressRing({
  progress,
  size,
  thickness,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Circle
          animated={false}
          progress={clamp(progress, 0, 1)}
          size={size}
          thickness={thickness}
          borderWidth={0}
          strokeCap={progress > 0 ? 'round' : 'butt'}
          fill="none"
          color={color ?? colors.primary}
          unfilledColor={trackColor ?? colors.surfaceVariant}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
