import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import type { GuideId } from '../../domain/meditation/guides';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { GUIDE_STYLES, type LandscapeName } from './guideStyles';

/** The upper edges of a far and a near layer, from left to right in a 160 × 100 view box. */
const LANDSCAPE_EDGES: Record<LandscapeName, string[]> = {
  hills: ['M0 70Q35 50 80 72T160 62', 'M0 90Q50 72 95 85T160 80'],
  mountains: ['M0 72L24 50L56 78L84 66L104 74L134 44L160 68', 'M0 90L38 74L78 90L122 72L160 88'],
  sea: ['M0 72q20-8 40 0t40 0t40 0t40 0', 'M0 85q20 8 40 0t40 0t40 0t40 0'],
  clouds: [
    'M0 66a20 20 0 0 1 34 6a18 18 0 0 1 28 8a28 28 0 0 1 40-2a16 16 0 0 1 26-10a20 20 0 0 1 32-8',
    'M0 88a26 26 0 0 1 40 4a30 30 0 0 1 44 0a24 24 0 0 1 38-2a26 26 0 0 1 38-6',
  ],
};

type GuideCoverProps = {
  guideId: GuideId;
  iconSize: number;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The guide's icon on a disc above a landscape, in the guide's tint. */
export function GuideCover({ guideId, iconSize, style, children }: GuideCoverProps): ReactElement {
  const { colors, tints } = useTheme();
  const { icon, tint, landscape } = GUIDE_STYLES[guideId];
  const { container, content } = tints[tint];

  return (
    <View style={[styles.cover, { backgroundColor: container }, style]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 160 100"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {LANDSCAPE_EDGES[landscape].map((edge) => (
          <Path key={edge} d={`${edge}V100H0z`} fill={content} fillOpacity={0.16} />
        ))}
      </Svg>
      <View
        style={[
          styles.disc,
          { backgroundColor: colors.surface, padding: iconSize / 2, marginBottom: iconSize },
        ]}
      >
        <Icon icon={icon} size={iconSize} color={content} strokeWidth={1.5} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: { borderRadius: radius.pill },
});
