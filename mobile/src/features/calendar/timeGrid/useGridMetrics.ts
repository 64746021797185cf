import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useFontScale } from '../../../theme/fontScale';
import { spacing } from '../../../theme/tokens';
import { MAX_GRID_FONT_SCALE } from '../calendarLayout';

export const GRID_END_PADDING = spacing.sm + spacing.xxs;

/** The space around a block or chip, half of the gap between two of them. */
export const CELL_MARGIN = 1;

const GUTTER_WIDTH_24_HOUR = 36;
const GUTTER_WIDTH_12_HOUR = 46;

type GridMetrics = { gutterWidth: number; columnWidth: number; fontScale: number };

/** Derived from the window, so that a grid has its final widths in its first frame. */
export function useGridMetrics(columnCount: number): GridMetrics {
  const { width } = useWindowDimensions();
  const { uses24HourClock } = useFormatter();
  const fontScale = useFontScale(MAX_GRID_FONT_SCALE);
  const gutterWidth = (uses24HourClock ? GUTTER_WIDTH_24_HOUR : GUTTER_WIDTH_12_HOUR) * fontScale;
  const columnWidth = (width - gutterWidth - GRID_END_PADDING) / columnCount;
  return { gutterWidth, columnWidth, fontScale };
}
