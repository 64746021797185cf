import { useContext } from 'react';
import { BottomInsetContext } from '../../components/layout/ScreenScrollView';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

/** Text in a grid cell stops growing here. The month's list and spoken labels hold the full text. */
export const MAX_GRID_FONT_SCALE = 1.4;

/** With its gap to the tab bar. */
export const TODAY_BUTTON_HEIGHT = MIN_TOUCH_SIZE + spacing.sm;

/** The padding that lets a view scroll clear of the tab bar and the floating Today button. */
export function useBottomPadding(): number {
  return useContext(BottomInsetContext) + TODAY_BUTTON_HEIGHT + spacing.md;
}
