import type { ColorScheme } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

/** Tiles exist in light and dark only, so the map does not follow the theme's hue. */
export function useMapColorScheme(): ColorScheme {
  return useTheme().isDark ? 'dark' : 'light';
}
