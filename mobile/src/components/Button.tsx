import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ThemeColors } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Ring } from './Ring';
import { Spinner } from './Spinner';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Replaces `label` for a screen reader, where the label needs its context. */
  spokenLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(
  variant: ButtonVariant,
  colors: ThemeColors,
): { backgroundColor: string; borderColor: string; color: string } {
  switch (variant) {
    case 'primary':
      return {
        backgroundColor: colors.primary,
        borderColor: colors.primary,
        color: colors.onPrimary,
      };
    case 'tonal':
      return {
        backgroundColor: colors.primaryContainer,
        borderColor: colors.primary,
        color: colors.primary,
      };
    case 'outline':
      return { backgroundColor: 'transparent', borderColor: colors.outline, color: colors.text };
    case 'text':
      return { backgroundColor: 'transparent', borderColor: 'transparent', color: colors.primary };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  spokenLabel,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { color, ...containerColors } = getButtonColors(variant, useTheme().colors);

  return (
    <AppPressable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        variant === 'text' && styles.text,
        containerColors,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <Ring />}
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} strokeWidth={2} />
      )}
      <AppText
        variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
