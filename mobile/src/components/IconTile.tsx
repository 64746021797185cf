import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tint?: ThemeTintName; size?: number };

export const IconTile = memo(function IconTile({
  icon,
  tint = 'primary',
  size = 40,
}: IconTileProps): ReactElement {
  const { container, content } = useTheme().tints[tint];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: container }]}>
      <Icon icon={icon} size={size / 2} color={content} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
