import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './ThemeProvider';
import { fontFamilies } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
});

export function buildPaperTheme({ colors, isDark, isReducedMotion }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts,
    animation: { scale: isReducedMotion ? 0 : 1 },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      error: colors.text,
    },
  };
}
