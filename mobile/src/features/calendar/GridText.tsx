import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { MAX_GRID_FONT_SCALE } from './calendarLayout';

type GridTextProps = AppTextProps & { isCondensed?: boolean; isStruckThrough?: boolean };

/** One line of text in a cell whose size does not depend on its content. */
export function GridText({
  isCondensed,
  isStruckThrough,
  style,
  ...textProps
}: GridTextProps): ReactElement {
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        isCondensed && styles.condensed,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  condensed: { fontSize: 10, letterSpacing: -0.2 },
  struckThrough: { textDecorationLine: 'line-through' },
});
