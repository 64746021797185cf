import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { Ring } from '../Ring';

type RoundToggleProps = {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Replaces the primary and surface fills. */
  backgroundColor?: string;
  children: ReactNode;
};

/** A round option that is filled and ringed while selected. */
export function RoundToggle({
  isSelected,
  backgroundColor,
  children,
  ...pressableProps
}: RoundToggleProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = backgroundColor ?? (isSelected ? colors.primary : colors.surface);
  return (
    <AppPressable
      {...pressableProps}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={spacing.xs}
      style={[
        styles.toggle,
        { backgroundColor: fillColor, borderColor: isSelected ? fillColor : colors.divider },
      ]}
    >
      {isSelected && <Ring />}
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
