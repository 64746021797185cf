import clamp from 'lodash/clamp';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import type { TypographyVariant } from './tokens';

export const MAX_FONT_SCALE = 2;

/** The limit in headers, banners and footers, which must leave room for the content that scrolls. */
export const MAX_PINNED_FONT_SCALE = 1.5;

/** Headings grow less than body text, and stay larger than it. */
export const MAX_HEADING_FONT_SCALES: Partial<Record<TypographyVariant, number>> = {
  display: 1.3,
  hero: 1.3,
  headline: 1.3,
  title: 1.6,
};

const MAX_REGULAR_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The factor by which body text is enlarged, for a dimension that has to grow with it. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  return clamp(useWindowDimensions().fontScale, 1, Math.min(maxScale, inheritedMaxScale));
}

export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
