import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { Ring } from './Ring';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const containerColors = {
    surface: { backgroundColor: colors.surface, borderColor: colors.divider },
    primary: { backgroundColor: colors.primary, borderColor: colors.primary },
    plain: { borderColor: 'transparent' },
  }[variant];

  return (
    <AppPressable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, containerColors, isDisabled && styles.disabled]}
    >
      {variant === 'primary' && <Ring />}
      <Icon
        icon={icon}
        color={variant === 'primary' ? colors.onPrimary : colors.text}
        strokeWidth={2}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
