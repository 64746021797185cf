import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const CHIP_HEIGHT = 40;

type ChipProps = {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  icon?: LucideIcon;
  tint?: ThemeTintName;
  /** Leave undefined for a chip that is an action. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
};

export function Chip({
  label,
  spokenLabel,
  onPress,
  icon,
  tint = 'primary',
  isSelected,
  selectionRole = 'radio',
}: ChipProps): ReactElement {
  const { colors, tints } = useTheme();
  const { container, content } = tints[tint];
  const visibleIcon = isSelected ? Check : icon;

  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      label={spokenLabel ?? label}
      haptic="selection"
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: container, borderColor: content }
          : { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {visibleIcon && <Icon icon={visibleIcon} size={16} color={content} strokeWidth={2} />}
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? content : colors.text}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
