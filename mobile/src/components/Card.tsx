import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';

/** A tinted card is filled with the tint's container color and has no hairline. */
type TintProps = { tint?: ThemeTintName };

function useCardStyle(tint?: ThemeTintName): StyleProp<ViewStyle> {
  const { colors, tints } = useTheme();
  const tintColor = tint && tints[tint].container;
  return [
    styles.card,
    { backgroundColor: tintColor ?? colors.surface, borderColor: tintColor ?? colors.divider },
  ];
}

export function Card({ tint, style, ...viewProps }: ViewProps & TintProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(tint), style]} />;
}

export function PressableCard({
  tint,
  style,
  ...pressableProps
}: AppPressableProps & TintProps): ReactElement {
  return <AppPressable {...pressableProps} style={[useCardStyle(tint), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
});
