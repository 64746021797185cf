import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { MAX_GRID_FONT_SCALE } from './calendarLayout';

type GridTextProps = AppTextProps & { isStruckThrough?: boolean };

/** One line of text in a cell whose size does not depend on its content. */
export function GridText({ isStruckThrough, style, ...textProps }: GridTextProps): ReactElement {
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...textProps}
      style={[styles.text, isStruckThrough && styles.struckThrough, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
