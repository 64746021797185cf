import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';

const BOX_SIZE = 24;

/** The box alone, for a row or card that is itself the labelled checkbox. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  // expo-checkbox always draws a white tick, which needs a dark fill.
  const fillColor = isDark ? colors.primaryContainer : colors.primary;
  return (
    <View
      aria-hidden
      style={[
        styles.box,
        isChecked
          ? { backgroundColor: fillColor, borderColor: colors.primary }
          : { borderColor: colors.outline },
      ]}
    >
      {isChecked && <ExpoCheckbox value color={fillColor} style={styles.tick} />}
    </View>
  );
}

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      haptic={isChecked ? 'selection' : 'success'}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckboxMark isChecked={isChecked} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The target overlaps its neighbours' padding, so that the box aligns with the content edge.
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: (BOX_SIZE - MIN_TOUCH_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: 1.25,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tick: { width: 17, height: 17 },
});
