import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

type IconProps = { icon: LucideIcon; size?: number; color?: string; strokeWidth?: number };

/** Decorative: the text or control beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color,
  strokeWidth = 1.75,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors.textSecondary} strokeWidth={strokeWidth} />
    </View>
  );
});
