import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tint?: ThemeTintName; size?: number; isLocked?: boolean };

export const IconTile = memo(function IconTile({
  icon,
  tint = 'primary',
  size = 40,
  isLocked,
}: IconTileProps): ReactElement {
  const { colors, tints } = useTheme();
  const { container, content } = tints[tint];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: container }]}>
      <Icon icon={icon} size={size / 2} color={content} />
      {isLocked && (
        <View style={[styles.lock, { backgroundColor: colors.surface }]}>
          <Icon icon={Lock} size={12} strokeWidth={2.25} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  lock: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
