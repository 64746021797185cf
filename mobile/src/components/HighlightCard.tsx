import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

type HighlightCardProps = { overline?: string; children: ReactNode; style?: StyleProp<ViewStyle> };

/** The card with the folded corner. It holds the one thing that matters, at most once a screen. */
export function HighlightCard({ overline, children, style }: HighlightCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.highlightContainer }, style]}>
      <Svg aria-hidden width={31} height={31} style={styles.corner}>
        <Path d="M0 0h31v31L0 1z" fill={colors.background} />
        <Path d="M0 1l30 30H10A10 10 0 0 1 0 21z" fill={colors.highlightCorner} />
      </Svg>
      {overline !== undefined && (
        <AppText variant="overline" role="heading" style={styles.overline}>
          {overline}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.xs },
  corner: { position: 'absolute', top: -1, right: -1 },
  overline: { marginRight: spacing.xl },
});
