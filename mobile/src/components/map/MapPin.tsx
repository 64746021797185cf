import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_SIZE } from '../../services/map';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type MapPinProps = {
  icon: LucideIcon;
  label: string;
  /** Follows the label, and is never truncated. */
  suffix?: string;
  isFilled: boolean;
};

/** A labelled marker whose tip is at its bottom center. */
export function MapPin({ icon, label, suffix, isFilled }: MapPinProps): ReactElement {
  const { colors } = useTheme();
  const color = isFilled ? colors.onPrimary : colors.text;
  const borderColor = isFilled ? colors.primary : colors.outline;
  const backgroundColor = isFilled ? colors.primary : colors.surface;
  const textProps = { variant: 'captionStrong', color, maxFontSizeMultiplier: 1.3 } as const;

  return (
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.body, { backgroundColor, borderColor }]}>
        <Icon icon={icon} size={14} color={color} strokeWidth={2} />
        <AppText {...textProps} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {suffix !== undefined && <AppText {...textProps}>{suffix}</AppText>}
      </View>
      <View style={[styles.tip, { backgroundColor, borderColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { height: MARKER_SIZE.height, alignItems: 'center', justifyContent: 'flex-end' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 30,
    maxWidth: MARKER_SIZE.width,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  tip: {
    width: 8,
    height: 8,
    marginTop: -4.5,
    marginBottom: 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
});
