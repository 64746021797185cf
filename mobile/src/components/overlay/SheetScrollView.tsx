import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

type SheetScrollViewProps = { bottomInset: number; children: ReactNode };

/**
 * The body of a sheet. The keyboard shrinks it after a field has taken the focus, and iOS does not
 * scroll that field back into view.
 */
export function SheetScrollView({ bottomInset, children }: SheetScrollViewProps): ReactElement {
  const { isReducedMotion } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    function scrollToFocusedInput(): void {
      if (!contentRef.current) return;
      // The callback does not run for a field outside this sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + spacing.xl - viewport.current.height);
          if (y > viewport.current.offsetY)
            scrollViewRef.current?.scrollTo({ y, animated: !isReducedMotion });
        },
      );
    }

    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [isReducedMotion]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offsetY = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs, gap: spacing.md },
});
