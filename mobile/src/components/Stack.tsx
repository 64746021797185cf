import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../theme/tokens';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
