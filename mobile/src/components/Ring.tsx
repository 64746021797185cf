import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';

const RING_OFFSET = 4;

/** The thin outline around a filled control. Render it as a child of that control. */
export function Ring({ innerRadius = radius.pill }: { innerRadius?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.ring,
        { borderColor: colors.primary, borderRadius: innerRadius + RING_OFFSET },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 1,
    opacity: 0.45,
    pointerEvents: 'none',
  },
});
