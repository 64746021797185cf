import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  // The thumb is lighter than the track in both color schemes, so that it reads as raised.
  const trackColor = isDark ? colors.surface : colors.surfaceVariant;
  const thumbColor = isDark ? colors.divider : colors.surface;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: trackColor, borderColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View
                style={[styles.thumb, { backgroundColor: thumbColor, borderColor: colors.divider }]}
              />
            )}
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.pill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    // The touch target includes the border of the track.
    marginVertical: -1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  thumb: { position: 'absolute', inset: 3, borderWidth: 1, borderRadius: radius.pill },
});
