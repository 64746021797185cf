import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';

type ExamCellProps = {
  text: string;
  spokenLabel: string;
  icon?: LucideIcon;
  /** Without a tint, the cell is the outline of a blank row. */
  tint?: ThemeTintName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ExamCell({
  text,
  spokenLabel,
  icon,
  tint,
  onPress,
  style,
}: ExamCellProps): ReactElement {
  const { colors, tints } = useTheme();
  const tintColors = tint && tints[tint];
  return (
    <AppPressable
      label={spokenLabel}
      onPress={onPress}
      style={[
        styles.cell,
        {
          backgroundColor: tintColors?.container,
          borderColor: tintColors?.container ?? colors.divider,
        },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={tintColors?.content} />}
      <AppText variant={tint ? 'captionStrong' : 'caption'} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
