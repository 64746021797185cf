import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TypographyVariant } from '../theme/tokens';

const LARGE_FONT_SIZE = 28;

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
  const isSecondary = variant === 'caption' || variant === 'label' || variant === 'overline';

  return (
    <Text
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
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
