import type { ReactElement, ReactNode } from 'react';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../../theme/fontScale';

/** Limits the font scale of content that does not scroll. */
export function PinnedContent({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
