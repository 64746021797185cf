import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

/** Lets the native view mount with its new label before it receives focus. */
const FOCUS_DELAY_MS = 150;

type AnnouncedHeadingProps = { label: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Takes the screen reader's focus whenever `label` changes. The label is spoken, and the next swipe
 * reaches the control that follows the heading.
 */
export function AnnouncedHeading({ label, style, children }: AnnouncedHeadingProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (!isScreenReaderEnabled) return;
    const timeout = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isScreenReaderEnabled, label]);

  return (
    <View ref={viewRef} accessible role="heading" aria-label={label} style={style}>
      {children}
    </View>
  );
}
