import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type BadgeProps = { label: string; tint?: ThemeTintName; icon?: LucideIcon };

export const Badge = memo(function Badge({
  label,
  tint = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { container, content } = useTheme().tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      {icon && <Icon icon={icon} size={14} color={content} strokeWidth={2} />}
      <AppText variant="labelStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 26,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
