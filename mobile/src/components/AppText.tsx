import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_HEADING_FONT_SCALES, MaxFontScaleContext } from '../theme/fontScale';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TypographyVariant } from '../theme/tokens';

export type AppTextProps = TextProps & {
  variant?: TypographyVariant;
  /** Captions, labels and overlines default to the secondary text color. */
  color?: string;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isSecondary = variant === 'caption' || variant === 'label' || variant === 'overline';

  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_HEADING_FONT_SCALES[variant] ?? Infinity, maxFontScale)}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        styles[variant],
        { color: color ?? (isSecondary ? colors.textSecondary : colors.text), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography });
