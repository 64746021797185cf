import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';

export type ProgressProps = {
  /** From 0 to 1. */
  progress: number;
  color?: string;
  trackColor?: string;
};

/** Decorative: the text beside it states the value. */
export function ProgressBar({ progress, color, trackColor }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.bar, { backgroundColor: trackColor ?? colors.surfaceVariant }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${clamp(progress, 0, 1) * 100}%`, backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
