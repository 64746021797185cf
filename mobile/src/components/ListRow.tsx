import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../theme/fontScale';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { joinSpoken } from './joinText';

/** A longer title needs more than two lines beside a badge, so the badge joins the subtitle. */
const MAX_TITLE_LENGTH_BESIDE_BADGE = 26;
const MIN_TEXT_WIDTH = 108;

export type ListRowProps = Pick<AppPressableProps, 'role' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Secondary text at the end, before the chevron. */
  value?: string;
  badge?: BadgeProps;
  /** Non-interactive content at the end, in place of the chevron. */
  trailing?: ReactNode;
  /** A control of its own, such as a checkbox, before or after the pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Defaults to the title, subtitle, value and badge. */
  spokenLabel?: string;
  isStruckThrough?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  badge,
  trailing,
  leadingControl,
  trailingControl,
  spokenLabel,
  isStruckThrough,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const hasChevron = onPress !== undefined && !badge && !trailing && !trailingControl;
  const hasFullWidthTitle = badge !== undefined && title.length > MAX_TITLE_LENGTH_BESIDE_BADGE;

  const titleText = (
    <AppText
      variant="bodyStrong"
      numberOfLines={Math.round(3 * fontScale)}
      color={isStruckThrough ? colors.textSecondary : undefined}
      style={[isStruckThrough && styles.struckThrough, hasFullWidthTitle && styles.fullWidth]}
    >
      {title}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        {hasFullWidthTitle && titleText}
        <View
          style={[styles.text, !hasFullWidthTitle && { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          {!hasFullWidthTitle && titleText}
          {subtitle ? (
            <AppText variant="caption" numberOfLines={Math.round(4 * fontScale)}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText color={colors.textSecondary}>{value}</AppText> : null}
        {badge && <Badge {...badge} />}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <AppPressable
          {...accessibilityProps}
          label={spokenLabel ?? joinSpoken(title, subtitle, value, badge?.label)}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </AppPressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  // The value or badge wraps below the text when less than the text's basis would remain beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  fullWidth: { width: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
