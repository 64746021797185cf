import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { useTimingConfig } from '../../theme/useTimingConfig';
import { ListRow, type ListRowProps } from '../ListRow';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A list row that is a switch over its whole width. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const timingConfig = useTimingConfig();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timingConfig) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn
              ? { backgroundColor: colors.primary, borderColor: colors.primary }
              : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onPrimary : colors.outline },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: radius.pill, padding: 3, paddingRight: THUMB_TRAVEL + 3 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
