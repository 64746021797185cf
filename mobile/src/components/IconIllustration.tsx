import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { Icon } from './Icon';

const SIZE = 136;

/** A feature's icon on a dog-eared page. */
export function IconIllustration({
  icon,
  tint = 'primary',
}: {
  icon: LucideIcon;
  tint?: ThemeTintName;
}): ReactElement {
  const { colors, tints } = useTheme();
  const { container, content } = tints[tint];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={68} cy={68} r={64} fill={colors.surfaceVariant} />
        <Circle cx={116} cy={26} r={15} fill={colors.highlightCorner} />
        <G stroke={content} strokeWidth={1.5} strokeLinejoin="round">
          <Rect
            transform="rotate(-9 58 72)"
            x={24}
            y={30}
            width={68}
            height={84}
            rx={9}
            fill={container}
          />
          <Path
            d="M43 24h39l20 20v59a9 9 0 0 1-9 9H43a9 9 0 0 1-9-9V33a9 9 0 0 1 9-9z"
            fill={colors.surface}
          />
          <Path d="M82 24l20 20H89a7 7 0 0 1-7-7z" fill={colors.highlightCorner} />
        </G>
        <Path d="M50 98h36" stroke={colors.divider} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <Icon icon={icon} size={34} color={content} strokeWidth={1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
