import mapValues from 'lodash/mapValues';
import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { buildPaperTheme } from './buildPaperTheme';
import { palettes, type ColorScheme, type ThemeColors, type ThemeName } from './palettes';
import { tints, type Tint, type TintName } from './tints';
import { useSystemReducedMotion } from './useSystemReducedMotion';

/** A subject color, or one of the theme's own container and content pairs. */
export type ThemeTintName = TintName | 'primary' | 'neutral';

export type Theme = {
  colors: ThemeColors;
  tints: Record<ThemeTintName, Tint>;
  isDark: boolean;
  isReducedMotion: boolean;
};

function buildTheme(
  themeName: ThemeName,
  colorScheme: ColorScheme,
  isReducedMotion: boolean,
): Theme {
  const colors = palettes[themeName][colorScheme];
  return {
    colors,
    tints: {
      ...mapValues(tints, (tint) => tint[colorScheme]),
      primary: { container: colors.primaryContainer, content: colors.primary },
      neutral: { container: colors.surfaceVariant, content: colors.textSecondary },
    },
    isDark: colorScheme === 'dark',
    isReducedMotion,
  };
}

const ThemeContext = createContext<Theme>(buildTheme('paper', 'light', false));

type ThemeProviderProps = { themeName: ThemeName; colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({
  themeName,
  colorScheme,
  children,
}: ThemeProviderProps): ReactElement {
  const isReducedMotion = useSystemReducedMotion();
  const theme = useMemo(
    () => buildTheme(themeName, colorScheme, isReducedMotion),
    [themeName, colorScheme, isReducedMotion],
  );
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

/** While `isDeferred`, a theme change reaches the children in a later, interruptible render. */
export function DeferredThemeProvider({
  isDeferred,
  children,
}: {
  isDeferred: boolean;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  return <ThemeContext value={isDeferred ? deferredTheme : theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
