import type { LayoutChangeEvent } from 'react-native';

/** Returns an `onLayout` handler. It skips the height of 0 that a view reports while its screen is hidden. */
export function createHeightHandler(
  onHeightChange: ((height: number) => void) | undefined,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.height > 0) onHeightChange?.(layout.height);
  };
}
